/** The columns that a row must have. */
type Match<Row> = Partial<NoInfer<Row>>;

function matching<Row extends object>(rows: Row[], match: Match<Row>): Row[] {
  const columns = Object.keys(match) as (keyof Row)[];
  return rows.filter((row) => columns.every((column) => row[column] === match[column]));
}

/** Gives copies, as a database would, so that a later write changes nothing already read. */
export function select<Row extends object>(rows: Row[], match: Match<Row>): Row[] {
  return matching(rows, match).map((row) => ({ ...row }));
}

export function find<Row extends object>(rows: Row[], match: Match<Row>): Row | undefined {
  return select(rows, match)[0];
}

/** Follows a foreign key. */
export function byId<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new Error(`No row has the id ${id}.`);
  return { ...row };
}

export function update<Row extends object>(
  rows: Row[],
  match: Match<Row>,
  changes: Match<Row>,
): void {
  for (const row of matching(rows, match)) Object.assign(row, changes);
}

export function remove<Row extends object>(rows: Row[], match: Match<Row>): Row[] {
  const removed = matching(rows, match);
  for (const row of removed) rows.splice(rows.indexOf(row), 1);
  return removed;
}
