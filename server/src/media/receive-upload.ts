import { PHOTO } from "@townmend/core";
import type { FastifyRequest } from "fastify";
import { Refusal, unavailable } from "../refusal";

export const MULTIPART_LIMITS = { fileSize: PHOTO.maxBytes, files: 1, fields: 5, fieldSize: 1024 };

/** The photo, and room for the multipart framing around it. */
const MAX_REQUEST_BYTES = PHOTO.maxBytes + 8 * 1024;

const tooLarge = (): Refusal =>
  new Refusal("too_large", `The photo is larger than ${PHOTO.maxBytes / 2 ** 20} MB.`);

const malformed = (): Refusal =>
  new Refusal("invalid", "photo: Send one JPEG as the multipart field “photo”.");

/** The parser objects only when a part ends, which in a body of undeclared length may be never. */
function refuseOnceTooLarge(request: FastifyRequest): Promise<never> {
  return new Promise((_resolve, reject) => {
    let received = 0;
    request.raw.on("data", function count(chunk: Buffer) {
      received += chunk.length;
      if (received <= MAX_REQUEST_BYTES) return;
      request.raw.off("data", count);
      reject(tooLarge());
    });
  });
}

async function spool(request: FastifyRequest): Promise<string> {
  const { files } = await request.saveRequestFiles().catch((error: NodeJS.ErrnoException) => {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
    throw error.syscall ? unavailable("Uploading", error) : malformed();
  });
  const photo = files.find(({ fieldname }) => fieldname === "photo");
  if (!photo) throw malformed();
  return photo.filepath;
}

/** Gives the path of a temporary file, so that photos waiting their turn hold no memory. */
export async function receiveUpload(request: FastifyRequest): Promise<string> {
  if (Number(request.headers["content-length"]) > MAX_REQUEST_BYTES) throw tooLarge();
  return Promise.race([spool(request), refuseOnceTooLarge(request)]);
}
