import swagger from "@fastify/swagger";
import { errorReplySchema } from "@townmend/core";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import manifest from "../../package.json" with { type: "json" };
import type { Api } from "./api";

/** Serves the OpenAPI description, made from the schemas of the routes added after this. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Townmend", version: manifest.version },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
    transform: ({ schema, ...document }) =>
      jsonSchemaTransform({
        ...document,
        schema: {
          ...schema,
          security: document.route.config?.access === "anyone" ? [] : [{ session: [] }],
          response: { ...(schema.response as object), default: errorReplySchema },
        },
      }),
  });

  api.get(
    "/openapi.json",
    { config: { access: "anyone" }, schema: { summary: "This description" } },
    () => api.swagger(),
  );
}
