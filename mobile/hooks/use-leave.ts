import AsyncStorage from "@react-native-async-storage/async-storage";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { deleteSession, deleteUser } from "@/services/account";
import { offlineCopyKey } from "@/services/query-client";
import { accountKey } from "@/storage/saved-values";
import { endSession, useSession } from "@/stores/session";
import { useOutbox } from "./use-outbox";
import { useHttp } from "./use-parts";

/** Runs `sendRequest`, ends the local session, and removes storage keys that contain `getKeyPart(userId)`. */
async function closeSession(
  sendRequest: () => Promise<unknown>,
  getKeyPart: (userId: string) => string,
): Promise<void> {
  // Read before the request: a concurrent poll's 401 can clear it before the response arrives.
  const { identity } = useSession.getState();
  if (!identity) return;
  await sendRequest();
  await endSession(identity.token, "signedOut");
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.includes(getKeyPart(identity.userId))));
}

/** Unsent reports stay on the device, for when this account signs in again. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const http = useHttp();
  return useMutation({
    // If the request fails, as it does offline, the token is still removed from the device.
    mutationFn: () =>
      closeSession(() => deleteSession(http).catch(() => undefined), offlineCopyKey),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const http = useHttp();
  const { drafts } = useOutbox();
  return useMutation({
    async mutationFn() {
      await closeSession(() => deleteUser(http), accountKey);
      for (const { id } of drafts.store.getState().all) await drafts.discard(id);
    },
  });
}
