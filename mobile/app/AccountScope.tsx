import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useState, type ReactNode } from "react";
import { HttpContext, useParts } from "@/hooks/use-parts";
import { createHttp } from "@/services/http";
import { createQueryClient, offlineCopy } from "@/services/query-client";
import { endSession, type Identity } from "@/stores/session";

interface Props {
  identity: Identity | undefined;
  children: ReactNode;
}

/** One account's API client and server data. Each account gets a new one, so nothing carries over. */
export function AccountScope({ identity, children }: Props): ReactNode {
  const { apiUrl } = useParts();
  const [{ http, client, persistOptions }] = useState(() => ({
    http: createHttp(
      apiUrl,
      identity?.token,
      identity && (() => void endSession(identity.token, "refused")),
    ),
    client: createQueryClient(),
    persistOptions: offlineCopy(identity?.userId),
  }));

  return (
    <HttpContext value={http}>
      <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </HttpContext>
  );
}
