import { createReadStream } from "node:fs";

const CHUNK_BYTES = 256 * 1024;

const PROBLEMS: Partial<Record<string, string>> = {
  ENOENT: "there is no such file",
  EISDIR: "it is a folder",
  ERR_ENCODING_INVALID_ENCODED_DATA: "it is not UTF-8 text. Save or export it as UTF-8",
};

/** A file's text, a chunk at a time. */
export async function* readText(path: string): AsyncGenerator<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  try {
    for await (const bytes of createReadStream(path, { highWaterMark: CHUNK_BYTES })) {
      yield decoder.decode(bytes as Buffer, { stream: true });
    }
    decoder.decode();
  } catch (cause) {
    const { code = "", message } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot read ${path}: ${PROBLEMS[code] ?? message}.`, { cause });
  }
}
