import { useStore } from "zustand";
import type { Draft } from "@/storage/draft";
import type { Drafts } from "@/stores/drafts";
import type { Outbox } from "@/stores/outbox";
import { requiredContext } from "@/utils/required-context";

export const [OutboxContext, useOutbox] = requiredContext<{ drafts: Drafts; outbox: Outbox }>(
  "The outbox",
);

/** Every report of this account that the server does not have yet, newest first. */
export function useUnsentReports(): Draft[] {
  return useStore(useOutbox().drafts.store, ({ all }) => all);
}

export function useUnsentReport(id: string): Draft | undefined {
  const { drafts } = useOutbox();
  return useStore(drafts.store, () => drafts.find(id));
}

/** How much of a report's photo is uploaded, while it is being sent. */
export function useUploadProgress(id: string): number | undefined {
  return useStore(useOutbox().outbox.progress, (sending) =>
    sending.id === id ? sending.fraction : undefined,
  );
}
