import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { refreshAfterAction } from "@/hooks/use-action";
import { OutboxContext } from "@/hooks/use-outbox";
import { prependOwnReport } from "@/hooks/use-own-reports";
import { useHttp } from "@/hooks/use-parts";
import { showReport } from "@/hooks/use-report";
import { photoPart } from "@/services/photo-part";
import { photoFiles } from "@/storage/photo-files";
import { createDrafts } from "@/stores/drafts";
import { createOutbox, type Clock } from "@/stores/outbox";

const clock: Clock = {
  now: () => Date.now(),
  setTimer(dueAtMs, callback) {
    const timer = setTimeout(() => void callback(), dueAtMs - Date.now());
    return () => clearTimeout(timer);
  },
};

/** Loads one account's unsent reports, and keeps sending them while that account is signed in. */
export function OutboxScope({
  userId,
  children,
}: {
  userId: string;
  children: ReactNode;
}): ReactNode {
  const http = useHttp();
  const queries = useQueryClient();
  const [scope] = useState(() => {
    const drafts = createDrafts(userId, AsyncStorage, photoFiles);
    const outbox = createOutbox({
      http,
      drafts,
      photoPart,
      clock,
      isOnline: () => onlineManager.isOnline(),
      onSent(report) {
        showReport(queries, report);
        prependOwnReport(queries, report);
        refreshAfterAction(queries);
      },
    });
    return { drafts, outbox };
  });
  const { drafts, outbox } = scope;
  const loaded = useStore(drafts.store, (state) => state.loaded);

  useEffect(() => void drafts.load(), [drafts]);

  useEffect(() => {
    if (!loaded) return;
    void outbox.wake();
    const leaveNetwork = onlineManager.subscribe((online) =>
      online ? void outbox.wake() : outbox.interrupt(),
    );
    const leaveFocus = focusManager.subscribe((focused) => focused && void outbox.wake());
    return () => {
      leaveNetwork();
      leaveFocus();
      outbox.stop();
    };
  }, [loaded, outbox]);

  return loaded && <OutboxContext value={scope}>{children}</OutboxContext>;
}
