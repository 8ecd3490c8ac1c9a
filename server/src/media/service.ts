import { randomUUID } from "node:crypto";
import { PHOTO, QUOTAS, type PhotoSize, type UploadedPhoto } from "@townmend/core";
import { lockCaller } from "../accounts/service";
import type { Account } from "../database/tables";
import type { Parts } from "../parts";
import { Refusal, requireQuota, unavailable } from "../refusal";
import { sideOf } from "../reports/sides";
import type { Records } from "../store";
import { preparePhoto } from "./prepare-photo";

const SIZES: PhotoSize[] = ["full", "thumb"];
const SWEEP_BATCH = 500;

const fileName = (key: string, size: PhotoSize): string => `${key}-${size}.jpg`;

const noSuchPhoto = (): Refusal => new Refusal("not_found", "There is no such photo.");

function raiseOutage(cause: unknown): never {
  throw unavailable("Photo storage", cause);
}

export async function requireUploadQuota(
  { media }: Records,
  owner: Account,
  now: Date,
): Promise<void> {
  const uploadedAt = (await media.looseOf(owner.id)).map((photo) => photo.uploadedAt);
  requireQuota(QUOTAS.uploads, uploadedAt, now, "Too many photos were sent without a report.");
}

export async function storePhoto(
  { store, photos, clock }: Parts,
  owner: Account,
  path: string,
): Promise<UploadedPhoto> {
  const { width, height, files } = await preparePhoto(path);
  const photo = { key: randomUUID(), width, height, uploadedAt: clock().toISOString() };
  // The row comes first, so the sweep finds whatever a failure below leaves behind.
  await store.transaction(async (records) => {
    await requireUploadQuota(records, await lockCaller(records, owner), clock());
    await records.media.addLoose({ ...photo, ownerId: owner.id });
  });

  const writes = SIZES.map((size) => photos.write(fileName(photo.key, size), files[size]));
  const failure = (await Promise.allSettled(writes)).find((write) => write.status === "rejected");
  if (failure) {
    // Left to the sweep at once, so that an outage uses up none of the day's uploads.
    await store.transaction(async ({ media }) => {
      if (await media.take(photo.key, owner.id)) await media.addLoose({ ...photo, ownerId: null });
    });
    raiseOutage(failure.reason);
  }
  return { photoKey: photo.key, width, height };
}

/** `viewer` is asked only for a photo that is not public. */
export async function requireVisiblePhoto(
  { store }: Parts,
  key: string,
  viewer: () => Promise<Account | undefined>,
): Promise<void> {
  const report = await store.media.reportHolding(key);
  if (report?.isPublic) return;

  const account = await viewer();
  if (!account) throw noSuchPhoto();
  const allowed = report
    ? sideOf(account, report)
    : (await store.media.looseOf(account.id)).some((photo) => photo.key === key);
  if (!allowed) throw noSuchPhoto();
}

export async function readPhoto({ photos }: Parts, key: string, size: PhotoSize): Promise<Buffer> {
  const jpeg = await photos.read(fileName(key, size)).catch(raiseOutage);
  if (!jpeg) throw noSuchPhoto();
  return jpeg;
}

/** Removes the files of uploads never used and of deleted reports. */
export async function sweepPhotos({ store, photos, clock }: Parts): Promise<void> {
  const expiry = new Date(clock().getTime() - PHOTO.unusedLifetimeMs);
  await store.media.disownUploadedBefore(expiry.toISOString());
  for (const key of await store.media.ownerlessKeys(SWEEP_BATCH)) {
    await Promise.all(SIZES.map((size) => photos.remove(fileName(key, size))));
    await store.media.forget(key);
  }
}
