import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { COMMON } from "@/constants/wording/common";
import { explain } from "@/services/http";
import { Banner } from "./Banner";
import { Spinner } from "./Spinner";
import { StateMessage } from "./StateMessage";

export type QueryProgress = Pick<UseQueryResult, "data" | "error" | "isPaused"> & {
  refetch: () => unknown;
};

/** Stands in for a query's data until it has some: loading, offline, or failed with a retry. */
export function Pending({ query }: { query: QueryProgress }): ReactNode {
  if (query.isPaused)
    return <StateMessage icon="cloud-off" title={COMMON.offlineTitle} hint={COMMON.offlineHint} />;
  if (!query.error) return <Spinner />;
  return (
    <StateMessage
      icon="error-outline"
      title={COMMON.loadFailed}
      hint={explain(query.error)}
      action={{ label: COMMON.retry, onPress: query.refetch }}
    />
  );
}

/** Says so when the data on screen is an earlier copy, because asking again failed. */
export function StaleNotice({ query }: { query: QueryProgress }): ReactNode {
  if (!query.data || !query.error || query.isPaused) return null;
  return (
    <Banner
      tone="warning"
      text={COMMON.refreshFailed}
      actions={[{ label: COMMON.retry, onPress: query.refetch }]}
    />
  );
}
