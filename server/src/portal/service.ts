import {
  daySchema,
  idSchema,
  type Nearby,
  type NearbyQuery,
  type Page,
  type PortalQuery,
  type PublicReport,
} from "@townmend/core";
import { z } from "zod";
import type { Account } from "../database/tables";
import { readPage, type Order } from "../paging";
import type { Parts } from "../parts";
import { Refusal } from "../refusal";
import { nearestTo } from "../reports/nearby";
import { countLookalikes, recentSubmissions } from "../reports/recent";
import type { Records } from "../store";
import type { PortalKey } from "./store";

const BY_DATE: Order<PublicReport, PortalKey> = {
  key: z.tuple([daySchema, idSchema]),
  keyOf: ({ date, id }) => [date, id],
};

export function listPublicReports(
  { portal }: Records,
  query: PortalQuery,
): Promise<Page<PublicReport>> {
  return readPage(query, BY_DATE, (slice) => portal.list(query, slice));
}

export async function readPublicReport({ portal }: Records, id: string): Promise<PublicReport> {
  const report = await portal.find(id);
  if (!report) throw new Refusal("not_found", "There is no such report on the portal.");
  return report;
}

/** What a citizen should know before sending a report from this point. */
export async function lookAround(
  { store, clock }: Parts,
  account: Account,
  query: NearbyQuery,
): Promise<Nearby> {
  const now = clock();
  const [recent, items] = await Promise.all([
    recentSubmissions(store, account.id, now),
    nearestTo(query, (bbox) => store.portal.openIn(bbox, query.categoryId, account.id)),
  ]);
  const lookalikes = countLookalikes(recent, { ...query, submittedAt: now.toISOString() });
  return { possibleDuplicate: lookalikes > 0, items };
}
