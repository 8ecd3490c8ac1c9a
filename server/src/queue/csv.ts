import Papa from "papaparse";
import { BY_SUBMISSION } from "../paging";
import type { Records } from "../store";
import type { QueueSearch } from "./search";
import type { ExportRow } from "./store";

const ROWS_PER_READ = 200;

const COLUMNS: Record<string, (row: ExportRow) => string | number | null> = {
  id: (row) => row.id,
  reference: (row) => row.reference,
  capturedAt: (row) => row.capturedAt,
  submittedAt: (row) => row.submittedAt,
  acknowledgedAt: (row) => row.acknowledgedAt,
  closedAt: (row) => row.closedAt,
  status: (row) => row.status,
  category: (row) => row.category.name,
  address: (row) => row.address,
  locality: (row) => row.locality,
  lat: (row) => row.lat,
  lng: (row) => row.lng,
  note: (row) => row.note,
};

// Papa Parse's own pattern misses a formula that runs over several lines.
const FORMULA = /^[=+\-@\t\r]/;

function lines(cells: unknown[][]): string {
  return cells.length > 0 ? `${Papa.unparse(cells, { escapeFormulae: FORMULA })}\r\n` : "";
}

/** The queue as CSV, piece by piece. A slow download holds no database connection between reads. */
export async function* queueCsv({ queue }: Records, search: QueueSearch): AsyncGenerator<string> {
  // Without the byte order mark, Excel reads UTF-8 as a local code page. The heading waits for the
  // first read, so that a failure there is still answered as an error.
  let heading = Papa.BYTE_ORDER_MARK + lines([Object.keys(COLUMNS)]);
  let last: ExportRow | undefined;
  do {
    const after = last && BY_SUBMISSION.keyOf(last);
    const rows = await queue.listForExport(search, { after, limit: ROWS_PER_READ });
    yield heading + lines(rows.map((row) => Object.values(COLUMNS).map((cell) => cell(row))));
    heading = "";
    last = rows[ROWS_PER_READ - 1];
  } while (last);
}
