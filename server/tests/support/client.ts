import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import sharp from "sharp";

export const POTHOLE = "00000000-0000-4000-8000-000000000001";
export const GRAFFITI = "00000000-0000-4000-8000-000000000006";

export const plainImage = (width = 64, height = 48, background = "#777") =>
  sharp({ create: { width, height, channels: 3, background } });

const SMALL_JPEG = await plainImage().jpeg().toBuffer();

export function photoForm(bytes = SMALL_JPEG, field = "photo") {
  const form = new FormData();
  form.set(field, new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
  return form;
}

export function assertRefused(reply, status, code, message = /./) {
  assert.deepEqual([reply.status, reply.body?.code], [status, code], JSON.stringify(reply.body));
  assert.match(reply.body.message, message);
}

/** Calls the API at `origin` over HTTP, as the session's user or as a visitor. */
export function apiClient(origin, session) {
  async function call(method, path, payload, headers = {}) {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const reply = await fetch(origin + path, {
      method,
      body: isJson ? JSON.stringify(payload) : payload,
      headers: {
        ...(isJson && { "content-type": "application/json" }),
        ...(session && { authorization: `Bearer ${session.token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const body = reply.headers.get("content-type")?.includes("json") ? JSON.parse(bytes) : bytes;
    return { status: reply.status, headers: reply.headers, body };
  }

  /** Like `call`, but gives the body and fails on a refusal. */
  async function ok(method, path, payload) {
    const { status, body } = await call(method, path, payload);
    assert.ok(status < 300, `${method} ${path} answered ${status} ${JSON.stringify(body)}`);
    return body;
  }

  /** The body of a valid POST /reports at a point, with a freshly uploaded photo. */
  async function draft({ lat, lng }, { photo, ...changes } = {}) {
    return {
      id: randomUUID(),
      photoKey: changes.photoKey ?? (await ok("POST", "/media", photoForm(photo))).photoKey,
      categoryId: changes.suggestion ? undefined : POTHOLE,
      lat,
      lng,
      accuracyM: 8,
      timezone: "UTC",
      deviceModel: "Pixel 9",
      capturedAt: new Date().toISOString(),
      ...changes,
    };
  }

  /** Follows `nextCursor` to the end of a list. */
  async function all(path, limit = 200) {
    const items = [];
    const first = `${path}${path.includes("?") ? "&" : "?"}limit=${limit}`;
    for (let next = first; next;) {
      const page = await ok("GET", next);
      items.push(...page.items);
      next = page.nextCursor && `${first}&cursor=${page.nextCursor}`;
    }
    return items;
  }

  return {
    ...session?.user,
    session,
    call,
    ok,
    all,
    draft,
    get: (path) => ok("GET", path),
    score: async () => (await ok("GET", "/me")).score,
    report: async (point, changes) => ok("POST", "/reports", await draft(point, changes)),
    move: ({ id }, status, note = "Checked on site.") =>
      ok("POST", `/reports/${id}/status`, { status, note }),
    say: ({ id }, body) => ok("POST", `/reports/${id}/messages`, { id: randomUUID(), body }),
  };
}
