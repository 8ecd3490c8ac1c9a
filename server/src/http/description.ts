import { STATUS_CODES } from "node:http";
import swagger, { type SwaggerTransform } from "@fastify/swagger";
import { errorReplySchema } from "@townmend/core";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";
import manifest from "../../package.json" with { type: "json" };
import type { Api } from "./api";

/** The calls are grouped by who may make them. */
const GROUPS = { anyone: "Anyone", signedIn: "Signed in", citizen: "Citizens", staff: "Staff" };

const describeRoute: SwaggerTransform = (input) => {
  if (input.schema.hide) return input;
  const access = input.route.config?.access ?? "signedIn";
  const response = { ...(input.schema.response as object), default: errorReplySchema };
  const { url, schema } = jsonSchemaTransform({ ...input, schema: { ...input.schema, response } });

  const replies = Object.entries(schema.response as Record<string, object>).map(
    ([status, reply]) =>
      [status, { description: STATUS_CODES[status] ?? "Refused", ...reply }] as const,
  );
  return {
    url,
    schema: {
      ...schema,
      tags: [GROUPS[access]],
      security: access === "anyone" ? [] : [{ session: [] }],
      response: Object.fromEntries(replies),
    },
  };
};

/** Serves the OpenAPI description, made from the schemas of the routes added after this. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Townmend", version: manifest.version },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
    transform: describeRoute,
  });

  api.get(
    "/openapi.json",
    {
      config: { access: "anyone" },
      schema: { summary: "This description", response: { 200: z.unknown() } },
    },
    () => api.swagger(),
  );
}
