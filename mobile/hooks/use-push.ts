import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useGo } from "@/app/navigation/routes";
import { changeUser } from "@/services/account";
import { refreshAfterAction } from "./use-action";
import { useHttp, useParts } from "./use-parts";
import { useUser } from "./use-user";

/** Registers this device while notifications are on. Tells whether they can reach it at all. */
export function usePushReach(): "unsupported" | "denied" | "possible" {
  const { push } = useParts();
  const http = useHttp();
  const wanted = useUser().data?.notificationsOn === true;
  const registration = useQuery({
    queryKey: ["push token"],
    enabled: wanted && push !== undefined,
    staleTime: Infinity,
    async queryFn() {
      const pushToken = (await push?.register()) ?? null;
      if (pushToken) await changeUser(http, { pushToken });
      return pushToken;
    },
  });
  if (!push) return "unsupported";
  return registration.data === null ? "denied" : "possible";
}

/** Refreshes the screen when a notification arrives, and opens its report when it is tapped. */
export function usePushMessages(): void {
  const { push } = useParts();
  const queries = useQueryClient();
  const go = useGo();
  usePushReach();
  useEffect(
    () =>
      push?.onMessage(({ reportId, opened }) => {
        refreshAfterAction(queries);
        if (opened) go.navigate("ReportDetail", { id: reportId });
      }),
    [push, queries, go],
  );
}
