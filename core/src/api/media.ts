import { z } from "zod";

export const photoKeySchema = z.string().regex(/^[\w.-]{1,100}$/, "Use the key of an upload.");

export const uploadedPhotoSchema = z.object({
  photoKey: z.string(),
  width: z.int(),
  height: z.int(),
});
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;

export const photoQuerySchema = z.object({ size: z.enum(["full", "thumb"]).default("full") });
export type PhotoSize = z.infer<typeof photoQuerySchema>["size"];
