import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";

/** The Fastify instance that features add their routes to. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const NO_CONTENT = { 204: z.undefined().describe("Done") };

/** Describes a reply that is a file and not JSON. */
export function fileReply(mediaType: string): {
  content: Record<string, { schema: z.ZodUnknown }>;
} {
  return { content: { [mediaType]: { schema: z.unknown() } } };
}
