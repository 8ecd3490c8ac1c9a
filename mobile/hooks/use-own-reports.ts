import { useIsFocused } from "@react-navigation/native";
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import type { OwnReport, OwnReports, Status, StatusCounts } from "@townmend/core";
import { useEffect, useMemo } from "react";
import { REFRESH_MS } from "@/constants/config";
import { KEPT_OFFLINE, PAGED } from "@/services/query-client";
import { fetchOwnReports } from "@/services/reports";
import { useOutbox } from "./use-outbox";
import { useHttp } from "./use-parts";

interface OwnList {
  query: UseInfiniteQueryResult<InfiniteData<OwnReports>>;
  reports: OwnReport[];
  counts: StatusCounts | undefined;
}

const getQueryKey = (status?: Status): unknown[] => ["reports", "mine", status];

/** Adds a created report to the cached lists, which cannot refetch if the connection drops again. */
export function prependOwnReport(queries: QueryClient, report: OwnReport): void {
  for (const queryKey of [getQueryKey(), getQueryKey(report.status)]) {
    const cached = queries.getQueryData<InfiniteData<OwnReports>>(queryKey);
    const [firstPage, ...laterPages] = cached?.pages ?? [];
    if (!firstPage || firstPage.items.some(({ id }) => id === report.id)) continue;

    const items = [report, ...firstPage.items];
    const counts = { ...firstPage.counts, [report.status]: firstPage.counts[report.status] + 1 };
    queries.setQueryData(queryKey, {
      ...cached,
      pages: [{ ...firstPage, items, counts }, ...laterPages],
    });
  }
}

export function useOwnReports(status?: Status): OwnList {
  const http = useHttp();
  const { drafts } = useOutbox();
  const query = useInfiniteQuery({
    queryKey: getQueryKey(status),
    queryFn: ({ pageParam }) => fetchOwnReports(http, { status, cursor: pageParam }),
    subscribed: useIsFocused(),
    refetchInterval: REFRESH_MS.lists,
    ...PAGED,
    ...KEPT_OFFLINE,
  });
  const reports = useMemo(
    () => query.data?.pages.flatMap(({ items }) => items) ?? [],
    [query.data],
  );

  // A report whose every reply was lost has arrived all the same, and must not show twice.
  useEffect(() => {
    for (const { id } of reports) if (drafts.find(id)) void drafts.discard(id);
  }, [reports, drafts]);

  return { query, reports, counts: query.data?.pages[0]?.counts };
}
