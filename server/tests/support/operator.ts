import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before } from "node:test";
import { adminOn, inThisProcess } from "./admin";

/** The operator of a shared world: the command line, called from a folder of files, and its effects. */
export function sharedOperator(world) {
  const operator = {};
  let folder;
  before(async () => {
    folder = await mkdtemp(join(tmpdir(), "townmend-files-"));
    const citizen = await world.citizen();
    const place = (lng, lat) => citizen.get(`/geo/reverse?lng=${lng}&lat=${lat}`);
    Object.assign(operator, adminOn(world.url, folder, inThisProcess), {
      place,
      routed: async (lng, lat) => (await place(lng, lat)).municipality?.name,
      /** Saves text, bytes or JSON, and gives the relative path. */
      async file(name, content) {
        await writeFile(join(folder, name), content.type ? JSON.stringify(content) : content);
        return name;
      },
    });
  });
  after(() => rm(folder, { recursive: true }));
  return operator;
}
