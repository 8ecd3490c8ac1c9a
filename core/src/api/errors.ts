import { z } from "zod";

const errorCodeSchema = z.enum([
  "invalid",
  "unauthorized",
  "forbidden",
  "not_found",
  "conflict",
  "too_large",
  "not_covered",
  "category_unavailable",
  "photo_missing",
  "bad_photo",
  "rate_limited",
  "internal",
  "unavailable",
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const HTTP_STATUS: Readonly<Record<ErrorCode, number>> = {
  invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  not_covered: 422,
  category_unavailable: 422,
  photo_missing: 422,
  bad_photo: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

export const errorReplySchema = z.object({ code: errorCodeSchema, message: z.string() });
export type ErrorReply = z.infer<typeof errorReplySchema>;
