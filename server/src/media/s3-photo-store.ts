import { SECOND_MS } from "@townmend/core";
import { AwsClient } from "aws4fetch";
import type { PhotoStore } from "./photo-store";

interface Bucket {
  /** The store's address with the bucket, such as https://s3.example.org/photos. */
  url: string;
  accessKeyId: string;
  secretAccessKey: string;
  region?: string;
}

const TIMEOUT_MS = 10 * SECOND_MS;

export function s3PhotoStore({ url, ...credentials }: Bucket): PhotoStore {
  const client = new AwsClient({ ...credentials, service: "s3", retries: 2 });
  const folder = url.replace(/\/*$/, "/");

  /** Gives the reply's body, or nothing if there is no such file. */
  async function call(name: string, request: RequestInit): Promise<Buffer | undefined> {
    const reply = await client.fetch(folder + name, {
      ...request,
      redirect: "error",
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = Buffer.from(await reply.arrayBuffer());
    if (reply.ok) return body;

    // A missing bucket answers 404 too, so only the code tells a missing file from a failure.
    const code = /<Code>(\w+)</.exec(body.toString())?.[1];
    if (code === "NoSuchKey" && request.method !== "PUT") return undefined;
    throw new Error(`The store answered ${reply.status} ${code ?? reply.statusText}`);
  }

  return {
    async write(name, jpeg) {
      const headers = { "content-type": "image/jpeg" };
      await call(name, { method: "PUT", headers, body: new Uint8Array(jpeg) });
    },

    read: (name) => call(name, { method: "GET" }),

    async remove(name) {
      await call(name, { method: "DELETE" });
    },
  };
}
