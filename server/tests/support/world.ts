import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before } from "node:test";
import { buildServer } from "../../src/build-server";
import { diskPhotoStore } from "../../src/media/disk-photo-store";
import { population } from "./population";
import { openPostgres } from "./postgres-backend";

/** The real server on loopback, with a mailbox and a clock that moves only when told to. */
export async function openWorld(openBackend = openPostgres) {
  const backend = await openBackend();
  const mediaDir = await mkdtemp(join(tmpdir(), "townmend-"));
  const mails = [];
  let now = Date.parse("2027-03-10T12:00:00Z");
  const parts = {
    store: backend.store,
    photos: diskPhotoStore(mediaDir),
    mailer: { send: async (mail) => void mails.push(mail) },
    clock: () => new Date(now),
  };
  const server = await buildServer(parts, {
    publicUrl: "http://localhost",
    trustProxy: "127.0.0.1",
  });
  const origin = await server.listen({ host: "127.0.0.1", port: 0 });

  return {
    ...backend,
    ...population(backend, origin, parts.clock),
    parts,
    server,
    origin,
    mails,
    advance: (ms) => void (now += ms),
    filesOf: async (photoKey) =>
      (await readdir(mediaDir, { recursive: true })).filter((name) => name.includes(photoKey)),
    async close() {
      await server.close();
      await backend.close();
      await rm(mediaDir, { recursive: true });
    },
  };
}

/** One world for the tests of the enclosing `describe`. */
export function sharedWorld(openBackend) {
  const world = {};
  before(async () => Object.assign(world, await openWorld(openBackend)));
  after(() => world.close());
  return world;
}
