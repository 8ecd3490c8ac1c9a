import type { Page, PageQuery, ReportSummary } from "@townmend/core";
import { z } from "zod";
import { Refusal } from "./refusal";

/** Asks a store for at most `limit` rows that come after the row with this key. */
export interface Slice<Key> {
  after: Key | undefined;
  limit: number;
}

/** A list's order. Paging by a unique key gives each row once, whatever arrives meanwhile. */
export interface Order<Row, Key> {
  key: z.ZodType<Key>;
  keyOf: (row: Row) => Key;
}

export type ReportKey = [submittedAt: string, reference: number];

export const BY_SUBMISSION: Order<ReportSummary, ReportKey> = {
  key: z.tuple([z.iso.datetime({ precision: 3 }).refine((at) => at >= "0001"), z.int()]),
  keyOf: ({ submittedAt, reference }) => [submittedAt, Number(reference)],
};

export const BY_SEQUENCE: Order<{ seq: number }, number> = {
  key: z.int(),
  keyOf: ({ seq }) => seq,
};

export function encodeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString("base64url");
}

function decodeCursor<Key>(cursor: string, key: z.ZodType<Key>): Key {
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new Refusal("invalid", "cursor: Use the nextCursor of the page before.");
  }
}

export async function readPage<Keyed, Key, Row extends Keyed>(
  { cursor, limit }: PageQuery,
  order: Order<Keyed, Key>,
  read: (slice: Slice<Key>) => Promise<Row[]>,
): Promise<Page<Row>> {
  const after = cursor ? decodeCursor(cursor, order.key) : undefined;
  const rows = await read({ after, limit: limit + 1 });
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? encodeCursor(order.keyOf(last)) : null,
  };
}

/** A list that is short by nature. */
export function onlyPage<Row>(items: Row[]): Page<Row> {
  return { items, nextCursor: null };
}

/** Pages rows that are few enough to read whole, in the order of a text that is unique to each. */
export function pageInMemory<Row>(
  rows: Row[],
  keyOf: (row: Row) => string,
  query: PageQuery,
): Promise<Page<Row>> {
  return readPage(query, { key: z.string(), keyOf }, async ({ after = "" }) =>
    rows
      .map((row) => ({ row, key: keyOf(row) }))
      .filter(({ key }) => key > after)
      .sort((a, b) => (a.key < b.key ? -1 : 1))
      .map(({ row }) => row),
  );
}
