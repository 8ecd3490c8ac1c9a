import { useIsFocused } from "@react-navigation/native";
import {
  useInfiniteQuery,
  type InfiniteData,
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

export function useOwnReports(status?: Status): OwnList {
  const http = useHttp();
  const { drafts } = useOutbox();
  const query = useInfiniteQuery({
    queryKey: ["reports", "mine", status],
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
