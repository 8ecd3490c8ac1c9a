import { randomUUID } from "node:crypto";
import {
  calendarDay,
  NOT_COVERED_MESSAGE,
  OTHER_CATEGORY_ID,
  QUOTAS,
  toPublicSteps,
  type CreatedReport,
  type NewReport,
} from "@townmend/core";
import { lockCaller } from "../accounts/service";
import { requireOfferedCategory } from "../categories/service";
import type { Account, SubmissionRow } from "../database/tables";
import { settleAccount } from "../game/engine";
import { describePlace } from "../municipalities/service";
import type { Parts } from "../parts";
import { Refusal, requireQuota } from "../refusal";
import type { Records } from "../store";
import { readReport } from "./read";
import { countLookalikes, recentSubmissions } from "./recent";

interface Outcome {
  isNew: boolean;
  possibleDuplicate: boolean;
}

/** The id was used before. If this is the same report again, it gets the answer it got then. */
async function recognise(
  records: Records,
  account: Account,
  earlier: SubmissionRow,
): Promise<Outcome> {
  const report = await records.reports.file(earlier.reportId);
  if (report?.userId !== account.id) {
    throw new Refusal("conflict", "That id belongs to a deleted report or to someone else's.");
  }
  const recent = await recentSubmissions(records, account.id, new Date(earlier.at));
  const upToItself = recent.filter(({ at }) => at <= earlier.at);
  return { isNew: false, possibleDuplicate: countLookalikes(upToItself, report) > 1 };
}

async function submit(
  records: Records,
  account: Account,
  input: NewReport,
  now: Date,
): Promise<Outcome> {
  const { id, lat, lng, suggestion } = input;
  const recent = await recentSubmissions(records, account.id, now);
  requireQuota(
    QUOTAS.reports,
    recent.map(({ at }) => at),
    now,
    `You can send ${QUOTAS.reports.count} reports in 24 hours.`,
  );

  const { municipality, address, locality, countryCode } = await describePlace(records, {
    lat,
    lng,
  });
  if (!municipality || !countryCode) throw new Refusal("not_covered", NOT_COVERED_MESSAGE);

  const categoryId = input.categoryId ?? OTHER_CATEGORY_ID;
  await requireOfferedCategory(records, categoryId, municipality.id);

  const photo = await records.media.take(input.photoKey, account.id);
  if (!photo)
    throw new Refusal("photo_missing", "The photo is not on the server. Upload it again.");

  const sighting = { categoryId, lat, lng, submittedAt: now.toISOString() };
  await records.reports.add({
    ...sighting,
    id,
    userId: account.id,
    municipalityId: municipality.id,
    note: input.note || null,
    photoKey: photo.key,
    photoWidth: photo.width,
    photoHeight: photo.height,
    accuracyM: input.accuracyM,
    latSteps: toPublicSteps(lat),
    lngSteps: toPublicSteps(lng),
    address,
    locality: locality ?? municipality.name,
    countryCode,
    timezone: input.timezone,
    deviceModel: input.deviceModel,
    capturedAt: new Date(input.capturedAt).toISOString(),
    submittedOn: calendarDay(now, input.timezone),
    hiddenByCitizen: !input.isPublic,
  });
  if (suggestion) {
    await records.categories.addSuggestion({
      ...suggestion,
      id: randomUUID(),
      userId: account.id,
      reportId: id,
      state: "pending",
      createdAt: sighting.submittedAt,
    });
  }
  await settleAccount(records, account);
  return { isNew: true, possibleDuplicate: countLookalikes(recent, sighting) > 0 };
}

export function createReport(
  { store, clock }: Parts,
  caller: Account,
  input: NewReport,
): Promise<{ isNew: boolean; report: CreatedReport }> {
  return store.transaction(async (records) => {
    // The lock puts one citizen's submissions in line, which keeps repeats and the limit exact.
    const account = await lockCaller(records, caller);
    const earlier = await records.reports.findSubmission(input.id);
    const { isNew, possibleDuplicate } = earlier
      ? await recognise(records, account, earlier)
      : await submit(records, account, input, clock());
    const report = await readReport(records, account, input.id);
    return {
      isNew,
      report: { ...report, warnings: possibleDuplicate ? ["possible_duplicate"] : [] },
    };
  });
}
