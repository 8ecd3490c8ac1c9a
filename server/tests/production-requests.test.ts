import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { describe, it } from "node:test";
import { PHOTO, QUOTAS } from "@townmend/core";
import { assertRefused, photoForm, plainImage } from "./support/client";
import { sharedInstallation } from "./support/installation";
import { beginUpload } from "./support/slow-upload";
import { until } from "./support/until";

describe("odd and oversized requests to the production server", () => {
  const site = sharedInstallation();
  const get = (path, headers) => site.visitor.call("GET", path, undefined, headers);
  const begin = (citizen, headers) => beginUpload(site.server.origin, citizen, headers);
  const untilSpooled = (count) =>
    until(`${count} uploads are spooled`, async () => {
      return (await readdir(site.folder)).filter((name) => name.endsWith(".jpg")).length === count;
    });

  async function post(body, type = "application/json") {
    const request = { method: "POST", headers: { "content-type": type }, body };
    const reply = await fetch(`${site.server.origin}/auth/code`, request);
    return { status: reply.status, body: await reply.json() };
  }

  it("refuses a body that is not the JSON it takes", async () => {
    assertRefused(await post('{"email": '), 400, "invalid", /not valid JSON/);
    assertRefused(await post('{"__proto__": {}}'), 400, "invalid", /JSON/);
    assertRefused(await post(""), 400, "invalid", /^body/);
    assertRefused(await post("[]"), 400, "invalid", /^body/);
    assertRefused(await post("[".repeat(30_000) + "]".repeat(30_000)), 400, "invalid", /^body/);
    assertRefused(await post("{}", "text/plain"), 400, "invalid", /^body/);
    assertRefused(await post("<email/>", "text/xml"), 400, "invalid", /Media Type/);
    assertRefused(await post(" ".repeat(65 * 1024)), 413, "too_large", /64 KB/);
  });

  it("takes a call without a body, also if it names JSON as its type", async () => {
    const citizen = await site.citizen();
    const headers = { "content-type": "application/json" };
    assert.equal((await citizen.call("DELETE", "/auth/session", undefined, headers)).status, 204);
  });

  it("refuses a bad address, and headers past their limit", async () => {
    assertRefused(await get("/media/%E0%A4%A"), 400, "invalid", /url/i);
    assertRefused(await get("/media/%00"), 400, "invalid", /^photoKey/);
    assertRefused(await get(`/media/${"a".repeat(200)}`), 400, "invalid");
    assertRefused(await get("/nowhere"), 404, "not_found");
    assertRefused(await site.visitor.call("PUT", "/health"), 404, "not_found");
    assertRefused(await get(`/health?${"a".repeat(17_000)}`), 413, "too_large", /16 KB/);
    assertRefused(await get("/health", { cookie: "a".repeat(17_000) }), 413, "too_large");
  });

  it("refuses what is not HTTP", async () => {
    const socket = connect(new URL(site.server.origin).port, "127.0.0.1");
    socket.write("GET /two words HTTP/1.1\r\n\r\n");
    assert.match(await text(socket), /^HTTP\/1.1 400 [^]*\{"code":"invalid","message":".+"\}$/);
  });

  it("takes a photo of exactly 15 MB", async () => {
    const padded = Buffer.concat([await plainImage().jpeg().toBuffer()], PHOTO.maxBytes);
    assert.equal((await (await site.citizen()).ok("POST", "/media", photoForm(padded))).width, 64);
  });

  it("refuses an upload that declares more, before it is sent", async () => {
    const upload = begin(await site.citizen(), { "content-length": 16 * 2 ** 20 });
    assertRefused(await upload.reply.finally(upload.abort), 413, "too_large", /15 MB/);
  });

  it("refuses an upload of undeclared length as it passes the limit", async () => {
    const upload = begin(await site.citizen());
    upload.write(Buffer.alloc(16 * 2 ** 20));
    assertRefused(await upload.reply.finally(upload.abort), 413, "too_large", /15 MB/);
    await untilSpooled(0);
  });

  it("takes 64 uploads of one account at once, and keeps nothing of broken ones", async () => {
    const [eager, other] = [await site.citizen(), await site.citizen()];
    const uploads = Array.from({ length: 64 }, () => begin(eager));
    for (const upload of uploads) upload.write(Buffer.alloc(100));
    await untilSpooled(64);
    assertRefused(await eager.call("POST", "/media", photoForm()), 429, "rate_limited", /64/);
    await other.ok("POST", "/media", photoForm());

    for (const upload of uploads) upload.abort();
    await untilSpooled(0);
    await eager.ok("POST", "/media", photoForm());
  });

  it("holds the limit on unused uploads exactly, also for parallel ones", async () => {
    const citizen = await site.citizen();
    await site.query`
      INSERT INTO loose_photos SELECT gen_random_uuid(), ${citizen.id}, 1, 1, now()
      FROM generate_series(1, ${QUOTAS.uploads.count - 2})`;
    const replies = await Promise.all(
      Array.from({ length: 6 }, () => citizen.call("POST", "/media", photoForm())),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 201, 429, 429, 429, 429]);
  });

  it("refuses the upload of an account that was deleted meanwhile", async () => {
    const citizen = await site.citizen();
    await untilSpooled(0);
    const upload = begin(citizen);
    upload.write(await plainImage().jpeg().toBuffer());
    await untilSpooled(1);
    await citizen.ok("DELETE", "/me");
    upload.finish();
    assertRefused(await upload.reply, 401, "unauthorized");
  });
});
