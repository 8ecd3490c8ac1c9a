import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { reportAfter, useQueueOrder } from "@/stores/queue-order";
import { useHttp } from "./use-parts";
import { reportQuery } from "./use-report";

/** The report after the open one in the queue. It is fetched now, so going on takes no wait. */
export function useNextReport(openId: string): string | undefined {
  const http = useHttp();
  const queries = useQueryClient();
  const nextId = useQueueOrder(({ rows }) => reportAfter(rows, openId));
  useEffect(() => useQueueOrder.setState({ openId }), [openId]);
  useEffect(() => {
    if (nextId) void queries.prefetchQuery(reportQuery(http, nextId));
  }, [nextId, http, queries]);
  return nextId;
}
