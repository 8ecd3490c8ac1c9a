import { MAX_BULK_REPORTS } from "@townmend/core";
import { useState } from "react";
import type { SteadyRow } from "@/utils/steady-rows";

export interface Selection {
  active: boolean;
  /** Only rows that are in the list now, so that nothing unseen is ever changed. */
  rows: SteadyRow[];
  toggle: (id: string) => void;
  selectAll: () => void;
  start: () => void;
  stop: () => void;
}

export function useSelection(list: SteadyRow[]): Selection {
  const [ids, setIds] = useState<string[]>();
  const rows = list.filter(({ id }) => ids?.includes(id));
  const select = (chosen: Pick<SteadyRow, "id">[]): void =>
    setIds(chosen.slice(0, MAX_BULK_REPORTS).map(({ id }) => id));
  return {
    active: ids !== undefined,
    rows,
    toggle: (id) =>
      select(ids?.includes(id) ? rows.filter((row) => row.id !== id) : [...rows, { id }]),
    selectAll: () => select(list.filter(({ left }) => !left)),
    start: () => select([]),
    stop: () => setIds(undefined),
  };
}
