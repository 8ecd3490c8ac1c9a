import multipart from "@fastify/multipart";
import { photoKeySchema, photoQuerySchema, SECOND_MS, uploadedPhotoSchema } from "@townmend/core";
import { z } from "zod";
import { accountOfSession } from "../accounts/sessions";
import { bearerToken, callerOf } from "../http/access";
import { fileReply, type Api } from "../http/api";
import { repeatWhileListening } from "../http/jobs";
import type { Parts } from "../parts";
import { MULTIPART_LIMITS, receiveUpload } from "./receive-upload";
import {
  readPhoto,
  requireUploadQuota,
  requireVisiblePhoto,
  storePhoto,
  sweepPhotos,
} from "./service";
import { uploadSlots } from "./upload-slots";

export function mediaRoutes(api: Api, parts: Parts): void {
  repeatWhileListening(api, 10 * SECOND_MS, () => sweepPhotos(parts));

  api.register(async (uploads: Api) => {
    await uploads.register(multipart, { limits: MULTIPART_LIMITS });
    const inSlot = uploadSlots();
    uploads.post(
      "/media",
      {
        config: { access: "citizen" },
        schema: {
          summary: "Upload a photo for a report",
          consumes: ["multipart/form-data"],
          body: z.object({ photo: z.file().mime("image/jpeg") }),
          response: { 201: uploadedPhotoSchema },
        },
        // The schema above describes the body. It is a stream, which the handler checks.
        validatorCompiler: () => () => true,
      },
      async (request, reply) => {
        const owner = callerOf(request);
        await requireUploadQuota(parts.store, owner, parts.clock());
        const photo = await inSlot(owner.id, async () =>
          storePhoto(parts, owner, await receiveUpload(request)),
        );
        return reply.code(201).send(photo);
      },
    );
  });

  api.get(
    "/media/:photoKey",
    {
      config: { access: "anyone" },
      schema: {
        summary: "A photo: for anyone while its report is public, else for its owner and staff",
        params: z.object({ photoKey: photoKeySchema }),
        querystring: photoQuerySchema,
        response: { 200: fileReply("image/jpeg"), 304: z.undefined().describe("Unchanged") },
      },
    },
    async (request, reply) => {
      const { photoKey } = request.params;
      const { size } = request.query;
      await requireVisiblePhoto(parts, photoKey, () =>
        accountOfSession(parts, bearerToken(request)),
      );

      // A cache may keep the photo but must ask each time, so taking it down holds at once.
      const caching = { etag: `"${photoKey}-${size}"`, "cache-control": "private, no-cache" };
      if (request.headers["if-none-match"] === caching.etag)
        return reply.code(304).headers(caching).send();
      const jpeg = await readPhoto(parts, photoKey, size);
      return reply.code(200).headers(caching).type("image/jpeg").send(jpeg);
    },
  );
}
