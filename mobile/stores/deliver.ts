import type { CreatedReport } from "@townmend/core";
import { OUTBOX } from "@/constants/wording/outbox";
import { ApiError, hasCode, type Http } from "@/services/http";
import { uploadPhoto } from "@/services/media";
import { sendReport } from "@/services/reports";
import { chosenPhoto, type Draft } from "@/storage/draft";
import type { Drafts } from "./drafts";

export interface Courier {
  http: Http;
  drafts: Drafts;
  photoPart: (uri: string) => Promise<Blob>;
}

/** One attempt: uploads the photo unless the server has it, then creates the report. */
export async function deliver(
  { http, drafts, photoPart }: Courier,
  draft: Draft,
  controller: AbortController,
  onProgress: (fraction: number) => void,
): Promise<CreatedReport> {
  const { id, pin, category, suggestion, note, isPublic, timezone, deviceModel, capturedAt } =
    draft;
  if (!pin) throw new ApiError("invalid", OUTBOX.pinMissing);
  const report = {
    id,
    ...pin,
    categoryId: category?.id,
    suggestion,
    note,
    isPublic,
    timezone,
    deviceModel,
    capturedAt,
  };

  async function createReport(photoKey: string): Promise<CreatedReport> {
    try {
      return await sendReport(http, { ...report, photoKey }, controller.signal);
    } catch (error) {
      if (!hasCode(error, "invalid")) throw error;
      // The phone may have newer time zone data than the server, and the citizen cannot edit `timezone`.
      return sendReport(http, { ...report, photoKey, timezone: "UTC" }, controller.signal);
    }
  }

  async function uploadAndCreate(): Promise<CreatedReport> {
    const uri = await drafts.locatePhoto(chosenPhoto(draft));
    const photo = uri && (await photoPart(uri).catch(() => undefined));
    if (!photo) throw new ApiError("bad_photo", OUTBOX.photoLost);
    const { photoKey } = await uploadPhoto(http, photo, controller, onProgress);
    await drafts.change(id, { photoKey });
    return createReport(photoKey);
  }

  if (!draft.photoKey) return uploadAndCreate();
  return createReport(draft.photoKey).catch((error: unknown) => {
    if (!hasCode(error, "photo_missing")) throw error;
    return uploadAndCreate();
  });
}
