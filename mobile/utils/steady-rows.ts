import type { QueueFilter, QueueRow } from "@townmend/core";

export type SteadyRow = QueueRow & {
  /** The server no longer lists it under this filter. */
  left?: true;
};

export interface SteadyList {
  rows: SteadyRow[];
  /** How many new rows are held back because they would push others down. */
  arrived: number;
}

export const NO_ROWS: SteadyList = { rows: [], arrived: 0 };

/**
 * Brings the rows on screen up to date without moving any: each keeps its place, and new ones are
 * added only at the end. `complete` tells that `fresh` reaches the end of the list.
 */
export function steadyRows(
  shown: SteadyRow[],
  fresh: QueueRow[],
  sort: QueueFilter["sort"],
  complete: boolean,
): SteadyList {
  const follows = (row: QueueRow, other: QueueRow | undefined): boolean => {
    if (!other) return true;
    const age =
      Date.parse(row.submittedAt) - Date.parse(other.submittedAt) ||
      Number(row.reference) - Number(other.reference);
    return sort === "oldest" ? age > 0 : age < 0;
  };

  const freshById = new Map(fresh.map((row) => [row.id, row]));
  const kept = shown.map((row): SteadyRow => {
    const beyondLoaded = !complete && follows(row, fresh.at(-1));
    return freshById.get(row.id) ?? (beyondLoaded ? row : { ...row, left: true });
  });

  const shownIds = new Set(shown.map(({ id }) => id));
  const added = fresh.filter(({ id }) => !shownIds.has(id));
  const atEnd = added.filter((row) => follows(row, shown.at(-1)));
  return { rows: [...kept, ...atEnd], arrived: added.length - atEnd.length };
}
