import { create } from "zustand";
import type { SteadyRow } from "@/utils/steady-rows";

/** The queue as shown and the report that is open, which on a phone are on two screens. */
export const useQueueOrder = create<{ rows: SteadyRow[]; openId?: string }>(() => ({ rows: [] }));

/** The next report that still needs work; the first, after one that is not in the queue. */
export function reportAfter(rows: SteadyRow[], id: string | undefined): string | undefined {
  return rows.slice(rows.findIndex((row) => row.id === id) + 1).find(({ left }) => !left)?.id;
}
