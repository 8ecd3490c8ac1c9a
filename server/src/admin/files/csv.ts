import { Readable } from "node:stream";
import Papa from "papaparse";
import { readText } from "./text";

const SEPARATORS = [",", ";", "\t", "|"];
const MAX_TITLE_ROWS = 20;

export interface CsvRow {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  cells: string[];
}

type Dialect = Pick<Papa.ParseConfig, "delimiter" | "newline">;

interface CsvHeader extends CsvRow {
  dialect: Dialect;
}

/** The first row that `isHeader` accepts with one of the usual separators. A title may stand above it. */
export async function findHeader(
  path: string,
  isHeader: (cells: string[]) => boolean,
): Promise<CsvHeader | { firstLine: string }> {
  let start = "";
  for await (start of readText(path)) break;
  // Splitting at LF alone also takes a mix of LF and CRLF, since cells are trimmed.
  const newline = start.includes("\n") ? "\n" : "\r";
  for (const delimiter of SEPARATORS) {
    const dialect: Dialect = { delimiter, newline };
    const { data } = Papa.parse<string[]>(start, { ...dialect, preview: MAX_TITLE_ROWS + 1 });
    const index = data.findIndex(isHeader);
    if (data[index]) return { dialect, number: index + 1, cells: data[index] };

    // fastMode ignores quotes, so it finds a header that a title row's malformed quote has enclosed.
    const unquotedRows = Papa.parse<string[]>(start, {
      ...dialect,
      preview: MAX_TITLE_ROWS + 1,
      fastMode: true,
    }).data;
    if (unquotedRows.some(isHeader)) {
      throw new Error(
        "A row above the header has a malformed quoted field. Remove that row or its quotes.",
      );
    }
  }
  return { firstLine: /.{0,200}/.exec(start.trim())?.[0] ?? "" };
}

// Papa's own stream hands on a row at a time, and parses its chunk again after every pause.
function parseChunks(path: string, dialect: Dialect): AsyncIterable<Papa.ParseResult<string[]>> {
  const text = Readable.from(readText(path), { highWaterMark: 1 });
  const chunks = new Readable({ objectMode: true, highWaterMark: 1, read: () => text.resume() });
  Papa.parse<string[]>(text, {
    ...dialect,
    chunk: ({ data, errors }) => void (chunks.push({ data, errors }) || text.pause()),
    complete: () => chunks.push(null),
    error: (error) => chunks.destroy(error),
  });
  return chunks.on("close", () => text.destroy());
}

/** The rows below the header that hold anything, a batch at a time. */
export async function* readRows(path: string, header: CsvHeader): AsyncGenerator<CsvRow[]> {
  let first = 1;
  for await (const { data, errors } of parseChunks(path, header.dialect)) {
    // The row that a chunk ends in is parsed again with the next, so its errors do not count yet.
    const broken = errors.find(({ row = 0 }) => row < data.length && first + row > header.number);
    if (broken) throw new Error(`Row ${first + (broken.row ?? 0)}: ${broken.message}.`);
    yield data
      .map((cells, index) => ({ cells, number: first + index }))
      .filter(({ cells, number }) => number > header.number && cells.some((cell) => cell.trim()));
    first += data.length;
  }
}
