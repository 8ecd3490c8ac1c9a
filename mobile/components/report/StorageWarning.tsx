import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Banner } from "@/components/ui/Banner";
import { OUTBOX } from "@/constants/wording/outbox";
import { useOutbox } from "@/hooks/use-outbox";
import { chosenPhoto, type Draft } from "@/storage/draft";

/** Says so when a draft or its photo would not survive closing the app. */
export function StorageWarning({ draft }: { draft: Draft }): ReactNode {
  const unsaved = useStore(useOutbox().drafts.store, (state) => state.unsaved.includes(draft.id));
  return (
    (unsaved || "uri" in chosenPhoto(draft)) && (
      <Banner tone="warning" title={OUTBOX.storageFullTitle} text={OUTBOX.storageFull} />
    )
  );
}
