import { useState } from "react";
import type { MapFocus, MapViewport } from "@/components/map/types";

export interface MapViewState {
  /** What the map shows, once it has its size. */
  view: MapViewport | undefined;
  goTo: (focus: MapFocus) => void;
  /** For the `TownMap`. */
  mapProps: { focus: MapFocus; onViewChange: (view: MapViewport) => void };
}

/** Follows a map that both the user and the screen move. A changed `start` moves it too. */
export function useMapView(start: MapFocus): MapViewState {
  const [view, setView] = useState<MapViewport>();
  const [focus, goTo] = useState(start);
  const [lastStart, setLastStart] = useState(start);
  if (JSON.stringify(start) !== JSON.stringify(lastStart)) {
    setLastStart(start);
    goTo(start);
  }

  function onViewChange(shown: MapViewport): void {
    setView(shown);
    // The focus keeps up with the map, so that going to the same place again is a change.
    goTo(shown);
  }
  return { view, goTo, mapProps: { focus, onViewChange } };
}
