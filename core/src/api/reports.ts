import { z } from "zod";
import { isTimeZone } from "../calendar";
import { TEXT_LIMITS } from "../limits";
import { textSchema } from "../text";
import {
  categoryRefSchema,
  newSuggestionSchema,
  OTHER_CATEGORY_ID,
  suggestionSchema,
} from "./categories";
import {
  idSchema,
  instantSchema,
  latSchema,
  lngSchema,
  pageQuerySchema,
  pageSchema,
  pointQuerySchema,
  statusCountsSchema,
  statusFilterSchema,
  statusSchema,
} from "./common";
import { handoverSchema, statusEventSchema } from "./flow";
import { photoKeySchema } from "./media";
import { messageSchema } from "./messages";
import { municipalityRefSchema } from "./municipalities";
import { publicReportSchema } from "./portal";

export const reportNoteSchema = textSchema(TEXT_LIMITS.reportNote);

/** The app makes the id, so sending again makes no second report. */
export const newReportSchema = z
  .object({
    id: idSchema,
    photoKey: photoKeySchema,
    categoryId: idSchema.nullish(),
    suggestion: newSuggestionSchema.nullish(),
    note: reportNoteSchema.nullish(),
    lat: latSchema,
    lng: lngSchema,
    accuracyM: z.number().min(0).describe("0 for a pin placed by hand"),
    timezone: z.string().max(64).refine(isTimeZone, "Use a time zone such as Europe/Paris."),
    deviceModel: textSchema(TEXT_LIMITS.deviceModel),
    capturedAt: z.iso
      .datetime({ offset: true })
      .refine((at) => at >= "1970" && at < "3000", "Use a year from 1970 to 2999."),
    isPublic: z.boolean().default(true),
  })
  .refine(
    ({ categoryId, suggestion }) =>
      suggestion ? (categoryId ?? OTHER_CATEGORY_ID) === OTHER_CATEGORY_ID : Boolean(categoryId),
    { path: ["categoryId"], error: "Give either categoryId or suggestion." },
  );
export type NewReport = z.infer<typeof newReportSchema>;

/** What a row in the citizen's list and a row in the staff queue have in common. */
export const reportSummarySchema = z.object({
  id: idSchema,
  reference: z.string().describe("Digits that can be read out on the phone"),
  municipalityId: idSchema,
  categoryId: idSchema,
  category: categoryRefSchema,
  note: z.string().nullable(),
  photoKey: z.string(),
  lat: latSchema,
  lng: lngSchema,
  address: z.string(),
  status: statusSchema,
  isPublic: z.boolean(),
  submittedAt: instantSchema,
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

const ownReportSchema = reportSummarySchema.extend({
  unreadMessages: z.int(),
  unreadUpdates: z.int().describe("Status changes and handovers not seen yet"),
});
export type OwnReport = z.infer<typeof ownReportSchema>;

export const ownReportsQuerySchema = pageQuerySchema.extend({ status: statusFilterSchema });
export type OwnReportsQuery = z.infer<typeof ownReportsQuerySchema>;

export const ownReportsSchema = pageSchema(ownReportSchema).extend({ counts: statusCountsSchema });
export type OwnReports = z.infer<typeof ownReportsSchema>;

export const reportSchema = ownReportSchema.extend({
  userId: idSchema.nullable(),
  reporterName: z.string().nullable().describe("Null once the account is deleted"),
  municipality: municipalityRefSchema,
  photoWidth: z.int(),
  photoHeight: z.int(),
  accuracyM: z.number(),
  locality: z.string(),
  countryCode: z.string(),
  timezone: z.string(),
  deviceModel: z.string(),
  capturedAt: instantSchema,
  hiddenByCitizen: z.boolean(),
  hiddenByStaff: z.boolean(),
  awaitingReply: z.boolean(),
  statusEvents: z.array(statusEventSchema),
  handovers: z.array(handoverSchema),
  messages: z.array(messageSchema),
  suggestion: suggestionSchema.nullable(),
});
export type Report = z.infer<typeof reportSchema>;

export const createdReportSchema = reportSchema.extend({
  warnings: z.array(z.enum(["possible_duplicate"])),
});
export type CreatedReport = z.infer<typeof createdReportSchema>;

export const reportChangesSchema = z
  .object({ categoryId: idSchema, isPublic: z.boolean() })
  .partial();
export type ReportChanges = z.infer<typeof reportChangesSchema>;

export const nearbyQuerySchema = pointQuerySchema.extend({ categoryId: idSchema });
export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;

export const nearbySchema = z.object({
  possibleDuplicate: z.boolean(),
  items: z.array(publicReportSchema),
});
export type Nearby = z.infer<typeof nearbySchema>;
