import fastifyStatic from "@fastify/static";
import type { Api } from "./api";

const BASE = "/app/";

/** The bundler puts a hash of the content in the name of every file in these folders. */
const HASHED_FILE = /^(_expo|assets)\//;

/** Serves the exported web app from `root`, and leads the short addresses to its portal. */
export async function serveWebApp(api: Api, root: string): Promise<void> {
  await api.register(fastifyStatic, { root, serve: false, preCompressed: true });
  const schema = { hide: true };

  for (const path of ["/", "/portal", "/portal/", "/app"]) {
    api.get(path, { schema }, (request, reply) =>
      reply.redirect(request.url.replace(/^[^?]*/, `${BASE}portal`)),
    );
  }

  api.get<{ Params: { "*": string } }>(`${BASE}*`, { schema }, (request, reply) => {
    const path = request.params["*"];
    if (HASHED_FILE.test(path)) return reply.sendFile(path, { maxAge: "1y", immutable: true });
    return reply.sendFile(path.includes(".") ? path : "index.html");
  });
}
