import { after } from "node:test";

/** Whatever passes through the function that this gives is closed after the tests, last first. */
export function closedAfterwards() {
  const parts = [];
  after(async () => {
    for (const part of parts) await (part.close ? part.close() : part.stop("SIGKILL"));
  });

  return async (opening) => {
    const part = await opening;
    parts.unshift(part);
    return part;
  };
}
