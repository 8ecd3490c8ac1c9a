import { idParamsSchema, messageSchema, newMessageSchema, readMarkSchema } from "@townmend/core";
import { callerOf } from "../http/access";
import { NO_CONTENT, type Api } from "../http/api";
import type { Parts } from "../parts";
import { markSeen, sendMessage } from "./service";

export function messageRoutes(api: Api, parts: Parts): void {
  api.post(
    "/reports/:id/messages",
    {
      config: { access: "signedIn" },
      schema: {
        summary: "Write in a report's thread; the same id again gives the same message",
        params: idParamsSchema,
        body: newMessageSchema,
        response: { 200: messageSchema, 201: messageSchema },
      },
    },
    async (request, reply) => {
      const { isNew, message } = await sendMessage(
        parts,
        callerOf(request),
        request.params.id,
        request.body,
      );
      return reply.code(isNew ? 201 : 200).send(message);
    },
  );

  api.post(
    "/reports/:id/read",
    {
      config: { access: "signedIn", evenIfBlocked: true },
      schema: {
        summary: "Mark a report as seen; from staff, dismiss “Awaiting reply”",
        params: idParamsSchema,
        body: readMarkSchema.nullish(),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await markSeen(parts.store, callerOf(request), request.params.id, request.body ?? {});
      return reply.code(204).send();
    },
  );
}
