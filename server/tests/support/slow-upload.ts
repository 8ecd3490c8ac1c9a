import { once } from "node:events";
import { Agent, request } from "node:http";
import { json } from "node:stream/consumers";

/** Begins an upload on a kept-alive connection of its own, and leaves the rest to the caller. */
export function beginUpload(origin, { session }, headers = {}) {
  const upload = request(`${origin}/media`, {
    method: "POST",
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${session.token}`,
      "content-type": "multipart/form-data; boundary=edge",
      ...headers,
    },
  });
  upload.write('--edge\r\ncontent-disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n');

  return {
    write: (bytes) => upload.write(bytes),
    finish: () => upload.end("\r\n--edge--\r\n"),
    abort: () => upload.destroy(),
    /** Has no status if the connection broke first. */
    reply: once(upload, "response").then(
      async ([reply]) => ({ status: reply.statusCode, body: await json(reply) }),
      (error) => ({ body: error.message }),
    ),
  };
}
