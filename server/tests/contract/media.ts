import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { DAY_MS } from "@townmend/core";
import { sweepPhotos } from "../../src/media/service";
import { assertRefused } from "../support/client";

export default function media(world) {
  async function statuses(who, photoKey, headers) {
    const replies = await Promise.all(
      ["", "?size=thumb"].map((size) =>
        who.call("GET", `/media/${photoKey}${size}`, undefined, headers),
      ),
    );
    return replies.map(({ status }) => status);
  }

  it("shows an upload to its owner alone until a public report holds it", async () => {
    const [town, citizen] = [await world.town(), await world.citizen()];
    const draft = await citizen.draft(town);
    assert.deepEqual(await statuses(citizen, draft.photoKey), [200, 200]);
    assert.deepEqual(await statuses(world.visitor, draft.photoKey), [404, 404]);
    assert.deepEqual(await statuses(town.staff, draft.photoKey), [404, 404]);
    await citizen.ok("POST", "/reports", draft);
    assert.deepEqual(await statuses(world.visitor, draft.photoKey), [200, 200]);
  });

  it("takes a photo from the public at once, caches included", async () => {
    const [town, citizen] = [await world.town(), await world.citizen()];
    const { id, photoKey } = await citizen.report(town);
    const { headers } = await world.visitor.call("GET", `/media/${photoKey}`);
    assert.equal(headers.get("cache-control"), "private, no-cache");
    const cached = { "if-none-match": headers.get("etag") };
    assert.deepEqual(await statuses(world.visitor, photoKey, cached), [304, 200]);

    await town.staff.ok("PATCH", `/reports/${id}`, { isPublic: false });
    assert.deepEqual(await statuses(world.visitor, photoKey, cached), [404, 404]);
    assert.deepEqual(await statuses(citizen, photoKey), [200, 200]);
    assert.deepEqual(await statuses(town.staff, photoKey), [200, 200]);

    await citizen.ok("DELETE", `/reports/${id}`);
    assert.deepEqual(await statuses(citizen, photoKey), [404, 404]);
  });

  it("refuses a photo that is someone else's, used or unknown", async () => {
    const [town, citizen, other] = [
      await world.town(),
      await world.citizen(),
      await world.citizen(),
    ];
    const keys = [
      (await other.draft(town)).photoKey,
      (await citizen.report(town)).photoKey,
      randomUUID(),
    ];
    for (const photoKey of keys) {
      assertRefused(
        await citizen.call("POST", "/reports", await citizen.draft(town, { photoKey })),
        422,
        "photo_missing",
      );
    }
  });

  it("sweeps the files of deleted reports, and of uploads unused for a day", async () => {
    const [town, citizen] = [await world.town(), await world.citizen()];
    const [kept, deleted, unused] = [
      await citizen.report(town),
      await citizen.report(town),
      await citizen.draft(town),
    ];
    await citizen.ok("DELETE", `/reports/${deleted.id}`);
    async function filesAfter(ms) {
      world.advance(ms);
      await sweepPhotos(world.parts);
      return Promise.all(
        [kept, deleted, unused].map(async ({ photoKey }) => (await world.filesOf(photoKey)).length),
      );
    }

    assert.deepEqual(await filesAfter(DAY_MS - 1), [2, 0, 2]);
    assert.deepEqual(await filesAfter(1), [2, 0, 0]);
    assertRefused(await citizen.call("POST", "/reports", unused), 422, "photo_missing");
  });

  it("never sweeps the photo of a report created at that moment", async () => {
    const town = await world.town();
    const citizens = await Promise.all(Array.from({ length: 12 }, () => world.citizen()));
    const drafts = await Promise.all(citizens.map((citizen) => citizen.draft(town)));
    world.advance(DAY_MS);

    const sending = citizens.map((citizen, index) =>
      citizen.call("POST", "/reports", drafts[index]),
    );
    await Promise.race(sending);
    await sweepPhotos(world.parts);

    for (const [index, { status }] of (await Promise.all(sending)).entries()) {
      const files = await world.filesOf(drafts[index].photoKey);
      assert.deepEqual([status, files.length], status === 201 ? [201, 2] : [422, 0]);
    }
  });
}
