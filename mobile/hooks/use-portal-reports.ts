import { useIsFocused } from "@react-navigation/native";
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { Bbox, PublicReport } from "@townmend/core";
import { hasCode } from "@/services/http";
import { fetchPublicReport, fetchPublicReports } from "@/services/portal";
import { PAGED } from "@/services/query-client";
import type { PortalFilter } from "@/utils/portal-params";
import { useOnline } from "./use-online";
import { useHttp } from "./use-parts";

/** Query options for what changes with the view: the last answer stays up while the next is coming. */
export function useFollowingView(): {
  subscribed: boolean;
  placeholderData: typeof keepPreviousData | undefined;
} {
  return {
    subscribed: useIsFocused(),
    placeholderData: useOnline() ? keepPreviousData : undefined,
  };
}

/** The public reports in a box, newest first. Nothing is asked until there is a box. */
export function usePortalReports(
  filter: PortalFilter,
  bbox: Bbox | undefined,
  options?: ReturnType<typeof useFollowingView>,
): UseInfiniteQueryResult<PublicReport[]> {
  const http = useHttp();
  return useInfiniteQuery({
    ...PAGED,
    queryKey: ["reports", "portal", "list", filter, bbox],
    queryFn: ({ pageParam }) => fetchPublicReports(http, { ...filter, bbox, cursor: pageParam }),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    enabled: bbox !== undefined,
    ...options,
  });
}

/** One public report, or null once it has been taken down. */
export function usePortalReport(id: string | undefined): UseQueryResult<PublicReport | null> {
  const http = useHttp();
  return useQuery({
    queryKey: ["reports", "public", id],
    queryFn: id
      ? ({ client }) =>
          fetchPublicReport(http, id).catch((error: unknown) => {
            if (!hasCode(error, "not_found")) throw error;
            // The map and the list may still be showing it.
            void client.invalidateQueries({ queryKey: ["reports", "portal"] });
            return null;
          })
      : skipToken,
    gcTime: 0,
  });
}
