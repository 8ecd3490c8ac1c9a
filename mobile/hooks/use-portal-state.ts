import { useMemo } from "react";
import { useGo } from "@/app/navigation/routes";
import {
  readPortalParams,
  toPortalParams,
  type PortalParams,
  type PortalState,
} from "@/utils/portal-params";

export interface Portal extends PortalState {
  /** Rewrites the address in place, so the browser's history does not grow. */
  change: (changes: Partial<PortalState>) => void;
}

/** The portal keeps its state in its address alone. */
export function usePortalState(params: PortalParams | undefined): Portal {
  const go = useGo();
  const state = useMemo(() => readPortalParams(params), [params]);
  return { ...state, change: (changes) => go.setParams(toPortalParams({ ...state, ...changes })) };
}
