import { useCallback, useEffect, useState } from "react";
import type { Fix } from "@/services/device";
import type { Draft } from "@/storage/draft";
import { currentFix, FIX_WAIT_MS, pinAfterFix } from "@/utils/fixes";
import { useOutbox } from "./use-outbox";
import { useParts } from "./use-parts";

export interface Locator {
  state: "idle" | "searching" | "deniedOrOff";
  /** The best idea of where the device is now. */
  fix: Fix | undefined;
  /** Starts watching the position, or carries on, and counts as searching for the next 15 s. */
  search: () => void;
}

/** Watches the position across the steps of a new report, and keeps the draft's pin at its best. */
export function useLocator(draft: Draft | undefined): Locator {
  const { position } = useParts();
  const { drafts } = useOutbox();
  const [fix, setFix] = useState<Fix>();
  const [state, setState] = useState<Locator["state"]>("idle");
  const [searches, setSearches] = useState(0);
  const watching = searches > 0 && state !== "deniedOrOff";

  useEffect(() => {
    if (!watching) return;
    return position.watch(
      (next) => setFix((kept) => currentFix(kept, next)),
      () => setState("deniedOrOff"),
    );
  }, [watching, position]);

  useEffect(() => {
    if (state !== "searching") return;
    const timer = setTimeout(() => setState("idle"), FIX_WAIT_MS);
    return () => clearTimeout(timer);
  }, [state, searches]);

  useEffect(() => {
    const pin = draft && pinAfterFix(draft, fix, Date.now());
    if (draft && pin !== draft.pin) void drafts.change(draft.id, { pin });
  }, [draft, fix, drafts]);

  const search = useCallback(() => {
    setState("searching");
    setSearches((count) => count + 1);
  }, []);

  return { state, fix, search };
}
