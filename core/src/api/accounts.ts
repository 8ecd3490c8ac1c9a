import { z } from "zod";
import { SIGN_IN, TEXT_LIMITS } from "../limits";
import { textSchema } from "../text";
import { idSchema, instantSchema } from "./common";
import { municipalityRefSchema } from "./municipalities";

export const DEFAULT_DISPLAY_NAME = "Citizen";

export const roleSchema = z.enum(["citizen", "staff"]);
export type Role = z.infer<typeof roleSchema>;

/** Spaces around an address and its letter case make no second account. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, "Use at most 254 characters.")
  .pipe(z.email("Enter an e-mail address such as name@example.org."));

const signInCodeSchema = z
  .string()
  .max(64)
  .overwrite((code) => code.replace(/\s/g, ""))
  .min(1, `Enter the ${SIGN_IN.codeDigits} digits from the e-mail.`);

export const displayNameSchema = textSchema(TEXT_LIMITS.displayName);

export const codeRequestSchema = z.object({ email: emailSchema });

export const credentialsSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  municipalityId: idSchema.nullable(),
  municipality: municipalityRefSchema.nullable(),
  score: z.int(),
  level: z.int(),
  pushToken: z.string().nullable(),
  notificationsOn: z.boolean(),
  unreadMessages: z.int(),
  unreadUpdates: z.int().describe("Status changes and handovers not seen yet"),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const userChangesSchema = z
  .object({
    displayName: displayNameSchema,
    notificationsOn: z.boolean(),
    pushToken: textSchema(TEXT_LIMITS.pushToken).nullable(),
  })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;
