import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import type { QueueFilter, QueuePage } from "@townmend/core";
import { useEffect, useState } from "react";
import { REFRESH_MS } from "@/constants/config";
import { PAGED } from "@/services/query-client";
import { fetchQueue } from "@/services/staff";
import { useQueueOrder } from "@/stores/queue-order";
import { NO_ROWS, steadyRows, type SteadyList } from "@/utils/steady-rows";
import { useHttp } from "./use-parts";
import { QUEUE_KEY } from "./use-report";

export interface Queue extends SteadyList {
  query: UseInfiniteQueryResult<InfiniteData<QueuePage>>;
  /** Lets the list move: held-back rows come in, and those that left go. */
  settle: () => Promise<unknown>;
}

/** The next page is fetched once the open report is within this many rows of the list's end. */
const PREFETCH_ROW_COUNT = 20;

export function useQueue(filter: QueueFilter, enabled: boolean): Queue {
  const http = useHttp();
  const query = useInfiniteQuery({
    queryKey: [...QUEUE_KEY, filter],
    queryFn: ({ pageParam }) => fetchQueue(http, { ...filter, cursor: pageParam }),
    enabled,
    refetchInterval: REFRESH_MS.lists,
    placeholderData: keepPreviousData,
    // Coming back to a filter starts from the server's list, and not from rows that have left it.
    gcTime: 0,
    ...PAGED,
  });
  const { data, hasNextPage, isFetchingNextPage, isError, isPlaceholderData, fetchNextPage } =
    query;

  const listId = isPlaceholderData ? undefined : JSON.stringify(filter);
  const [shown, setShown] = useState<SteadyList & { data?: typeof data; listId?: string }>(NO_ROWS);
  if (data !== shown.data || listId !== shown.listId) {
    const fresh = data?.pages.flatMap(({ items }) => items) ?? [];
    setShown({
      data,
      listId,
      ...steadyRows(listId === shown.listId ? shown.rows : [], fresh, filter.sort, !hasNextPage),
    });
  }

  const { rows, arrived } = shown;
  useEffect(() => {
    useQueueOrder.setState({ rows });
    return () => useQueueOrder.setState({ rows: [] });
  }, [rows]);

  const nearEnd = useQueueOrder(({ openId }) =>
    rows.slice(-PREFETCH_ROW_COUNT).some(({ id }) => id === openId),
  );
  // Every action starts a refetch, so this cancels a running refetch instead of waiting for it.
  useEffect(() => {
    if (nearEnd && hasNextPage && !isFetchingNextPage && !isError) void fetchNextPage();
  }, [nearEnd, hasNextPage, isFetchingNextPage, isError, fetchNextPage]);

  return { query, rows, arrived, settle: () => query.refetch().then(() => setShown(NO_ROWS)) };
}
