import { SECOND_MS } from "@townmend/core";

const PROGRESS_INTERVAL_MS = 2 * SECOND_MS;

export const figure = (value: number): string =>
  value.toLocaleString("en", { maximumFractionDigits: 2 });

/** Prints columns. The last is not padded, so it may hold text of any script. */
export function printTable(header: string[], rows: string[][]): void {
  const lines = [header, ...rows];
  const widths = header.map((_, column) =>
    lines.reduce((widest, line) => Math.max(widest, line[column]?.length ?? 0), 0),
  );
  const align = (line: string[]): string =>
    line
      .map((cell, column) => cell.padEnd(widths[column] ?? 0))
      .join("  ")
      .trimEnd();
  console.log(lines.map(align).join("\n"));
}

/** Tells on stderr how far `work` is, for as long as it runs. A quick one prints nothing. */
export async function withProgress<Result>(
  noun: string,
  work: (onProgress: (rowsRead: number) => void) => Promise<Result>,
): Promise<Result> {
  const start = Date.now();
  let read = 0;
  let told = 0;
  const timer = setInterval(() => {
    const seconds = Math.round((Date.now() - start) / SECOND_MS);
    const stage = read > 0 && read === told ? ", checking and saving" : "";
    console.error(`${figure(read)} ${noun} read${stage} (${seconds} s)`);
    told = read;
  }, PROGRESS_INTERVAL_MS);
  try {
    return await work((rowsRead) => (read = rowsRead));
  } finally {
    clearInterval(timer);
  }
}
