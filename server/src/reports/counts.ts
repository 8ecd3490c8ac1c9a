import type { Status, StatusCounts } from "@townmend/core";

export function total(rows: { count: number }[]): number {
  return rows.reduce((sum, { count }) => sum + count, 0);
}

export function sumByStatus(rows: { status: Status; count: number }[]): StatusCounts {
  const counts = { submitted: 0, acknowledged: 0, resolved: 0, false: 0 };
  for (const { status, count } of rows) counts[status] += count;
  return counts;
}
