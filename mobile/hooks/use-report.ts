import { useIsFocused } from "@react-navigation/native";
import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { QueuePage, Report, ReportChanges } from "@townmend/core";
import { REFRESH_MS } from "@/constants/config";
import { hasCode, type Http } from "@/services/http";
import { KEPT_OFFLINE } from "@/services/query-client";
import { changeReport, fetchReport } from "@/services/reports";
import { useSession } from "@/stores/session";
import { useAction } from "./use-action";
import { useHttp } from "./use-parts";

const reportKey = (id: string): string[] => ["reports", "one", id];
export const QUEUE_KEY = ["reports", "queue"];

export function reportQuery(
  http: Http,
  id: string,
): { queryKey: string[]; queryFn: () => Promise<Report> } {
  return { queryKey: reportKey(id), queryFn: () => fetchReport(http, id) };
}

/** Shows a report as the server just gave it, on its own screen and in the queue. */
export function showReport(queries: QueryClient, report: Report): void {
  queries.setQueryData(reportKey(report.id), report);
  queries.setQueriesData<InfiniteData<QueuePage>>(
    { queryKey: QUEUE_KEY },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map((row) => (row.id === report.id ? report : row)),
        })),
      },
  );
}

export function useReport(id: string): UseQueryResult<Report> {
  // Other people's reports are never stored on a staff member's device.
  const isCitizen = useSession(({ identity }) => identity?.role === "citizen");
  return useQuery({
    ...reportQuery(useHttp(), id),
    ...(isCitizen && KEPT_OFFLINE),
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) =>
      !hasCode(state.error, "not_found", "invalid") && REFRESH_MS.openReport,
  });
}

/** An action that answers with the changed report. */
export function useReportAction<Input>(
  id: string,
  call: (http: Http, id: string, input: Input) => Promise<Report>,
): UseMutationResult<Report, Error, Input> {
  const queries = useQueryClient();
  return useAction(
    (http, input: Input) => call(http, id, input),
    (report) => showReport(queries, report),
  );
}

export function useChangeReport(id: string): UseMutationResult<Report, Error, ReportChanges> {
  return useReportAction(id, changeReport);
}
