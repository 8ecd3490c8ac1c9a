import AsyncStorage from "@react-native-async-storage/async-storage";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { deleteSession, deleteUser } from "@/services/account";
import { offlineCopyKey } from "@/services/query-client";
import { accountKey } from "@/storage/saved-values";
import { endSession, useSession } from "@/stores/session";
import { useOutbox } from "./use-outbox";
import { useHttp } from "./use-parts";

/** Ends the session on this device, and erases what is stored under keys that hold `keyPart`. */
async function leave(keyPart: (userId: string) => string): Promise<void> {
  const { identity } = useSession.getState();
  if (!identity) return;
  await endSession(identity.token, "signedOut");
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.includes(keyPart(identity.userId))));
}

/** Unsent reports stay on the device, for when this account signs in again. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const http = useHttp();
  return useMutation({
    async mutationFn() {
      await deleteSession(http).catch(() => "offline, forgetting the token is all we can do");
      await leave(offlineCopyKey);
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const http = useHttp();
  const { drafts } = useOutbox();
  return useMutation({
    async mutationFn() {
      await deleteUser(http);
      await leave(accountKey);
      for (const { id } of drafts.store.getState().all) await drafts.discard(id);
    },
  });
}
