import cors from "@fastify/cors";
import { MINUTE_MS, type MapSettings } from "@townmend/core";
import Fastify, { type FastifyServerOptions } from "fastify";
import { validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import { accountRoutes } from "./accounts/routes";
import { categoryRoutes } from "./categories/routes";
import { dashboardRoutes } from "./dashboard/routes";
import { flowRoutes } from "./flow/routes";
import { gameRoutes } from "./game/routes";
import { guardRoutes } from "./http/access";
import type { Api } from "./http/api";
import { describeApi } from "./http/description";
import { drainOnClose } from "./http/drain";
import { sendConnectionError, sendError } from "./http/errors";
import { allowEmptyJsonBodies } from "./http/json-bodies";
import { serializerCompiler } from "./http/replies";
import { sendSecurityHeaders } from "./http/security-headers";
import { serveWebApp } from "./http/web-app";
import { mediaRoutes } from "./media/routes";
import { messageRoutes } from "./messages/routes";
import { municipalityRoutes } from "./municipalities/routes";
import type { Parts } from "./parts";
import { portalRoutes } from "./portal/routes";
import { queueRoutes } from "./queue/routes";
import { Refusal } from "./refusal";
import { reportRoutes } from "./reports/routes";

export interface ServerOptions extends Pick<FastifyServerOptions, "logger" | "trustProxy"> {
  publicUrl: string;
  /** The folder of the exported web app. Without it the server is the API alone. */
  webRoot?: string;
  tiles?: MapSettings["tiles"];
}

const MAX_JSON_BYTES = 64 * 1024;

const FEATURES = [
  accountRoutes,
  categoryRoutes,
  mediaRoutes,
  reportRoutes,
  flowRoutes,
  messageRoutes,
  gameRoutes,
  queueRoutes,
  portalRoutes,
  dashboardRoutes,
];

export async function buildServer(parts: Parts, options: ServerOptions): Promise<Api> {
  const { publicUrl, webRoot, tiles = null, logger, trustProxy } = options;
  const server = Fastify({
    logger,
    trustProxy,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 5 * MINUTE_MS,
    connectionTimeout: 2 * MINUTE_MS,
    // A request that arrives on an open connection during shutdown is still served.
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: sendConnectionError,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new Refusal("not_found", "There is nothing at this address.");
  });
  allowEmptyJsonBodies(server);
  drainOnClose(server);

  // Any origin may call: a session is a bearer token, which browsers never attach by themselves.
  await server.register(cors, {
    methods: ["GET", "POST", "PATCH", "DELETE"],
    exposedHeaders: ["retry-after"],
    maxAge: 7200,
  });
  await sendSecurityHeaders(server, publicUrl, tiles?.url);
  await describeApi(server);
  if (webRoot) await serveWebApp(server, webRoot);

  await server.register(async (api: Api) => {
    guardRoutes(api, parts);
    api.get(
      "/health",
      {
        config: { access: "anyone" },
        schema: {
          summary: "Whether the database answers",
          response: { 200: z.object({ ok: z.boolean() }) },
        },
      },
      () => parts.store.ping().then(() => ({ ok: true })),
    );
    municipalityRoutes(api, parts, { tiles });
    for (const addRoutes of FEATURES) addRoutes(api, parts);
  });
  return server;
}
