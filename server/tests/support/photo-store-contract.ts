import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { it } from "node:test";
import { probePhotoStore } from "../../src/media/photo-store";

const newName = () => `${randomUUID()}-full.jpg`;

/** What every photo store does. Each call of `open` gives a new handle on the same files. */
export function photoStoreContract(open) {
  it("gives any server the bytes that one wrote", async () => {
    const files = [1, 1000, 5_000_000].map((size) => [newName(), randomBytes(size)]);
    await Promise.all(files.map(([name, bytes]) => open().write(name, bytes)));
    for (const [name, bytes] of files) assert.ok(bytes.equals(await open().read(name)));
  });

  it("has nothing under a name never written", async () => {
    assert.equal(await open().read(newName()), undefined);
  });

  it("removes the named file alone, however often it is asked", async () => {
    const [photos, removed, kept] = [open(), newName(), newName()];
    for (const name of [removed, kept]) await photos.write(name, Buffer.from(name));
    await Promise.all([photos.remove(removed), photos.remove(removed)]);
    await photos.remove(removed);
    assert.equal(await photos.read(removed), undefined);
    assert.equal(String(await photos.read(kept)), kept);
  });

  it("passes the check at start", () => assert.doesNotReject(probePhotoStore(open())));
}
