import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { s3PhotoStore } from "../../src/media/s3-photo-store";
import { migrate } from "../../src/migrate";
import mediaContract from "../contract/media";
import { backendAt } from "../support/backend-at";
import { photoStoreContract } from "../support/photo-store-contract";
import { sharedWorld } from "../support/world";
import { startPostgres } from "./support/postgres";
import { startSeaweedFs } from "./support/seaweedfs";

const s3 = await startSeaweedFs();

async function openBackend() {
  const postgres = await startPostgres();
  await postgres.createDatabase();
  await migrate(postgres.url);
  const backend = backendAt(postgres.url);
  return { ...backend, close: () => backend.close().then(postgres.close) };
}

describe("the photo store on SeaweedFS", () => {
  const world = sharedWorld(openBackend);
  before(() => {
    world.parts.photos = s3PhotoStore(s3.bucket);
    world.filesOf = s3.filesOf;
  });
  after(s3.close);

  photoStoreContract(() => s3PhotoStore(s3.bucket));
  mediaContract(world);

  it("takes neither a wrong key nor a missing bucket for a missing file", async () => {
    const lockedOut = s3PhotoStore({ ...s3.bucket, secretAccessKey: "wrong" });
    await assert.rejects(lockedOut.read("a.jpg"), /403 SignatureDoesNotMatch/);
    await assert.rejects(lockedOut.write("a.jpg", Buffer.from("a")), /403/);
    await assert.rejects(lockedOut.remove("a.jpg"), /403/);
    const astray = s3PhotoStore({ ...s3.bucket, url: `${s3.bucket.url}-gone` });
    await assert.rejects(astray.read("a.jpg"), /404 NoSuchBucket/);
  });
});
