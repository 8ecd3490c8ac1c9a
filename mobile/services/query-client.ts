import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import type { PersistQueryClientProviderProps } from "@tanstack/react-query-persist-client";
import type { Page } from "@townmend/core";
import { accountKey, STORAGE_VERSION } from "@/storage/saved-values";
import { useSession } from "@/stores/session";
import { isPassing } from "./http";

/** Query options for data whose last copy is shown after a cold start offline. */
export const KEPT_OFFLINE = { gcTime: Infinity, meta: { keptOffline: true } };

/** Query options for a list that the API gives page by page. */
export const PAGED = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }: Pick<Page<unknown>, "nextCursor">): string | null =>
    nextCursor,
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: (failures, error) => failures < 1 && isPassing(error) },
      // An action fails at once when offline, so it never takes effect later by surprise.
      mutations: { networkMode: "always" },
    },
  });
}

export const offlineCopyKey = (userId: string): string => accountKey(userId, "copy");

export function offlineCopy(
  userId: string | undefined,
): PersistQueryClientProviderProps["persistOptions"] {
  const storage = {
    ...AsyncStorage,
    // Writes are delayed, and one that comes after sign-out would bring the erased copy back.
    async setItem(key: string, value: string): Promise<void> {
      if (userId && useSession.getState().identity?.userId === userId)
        await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: offlineCopyKey(userId ?? "") }),
    maxAge: Infinity,
    buster: String(STORAGE_VERSION),
    hydrateOptions: { defaultOptions: { queries: KEPT_OFFLINE } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.keptOffline && state.data),
    },
  };
}
