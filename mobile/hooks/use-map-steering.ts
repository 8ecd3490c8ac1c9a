import type { Point } from "@townmend/core";
import { useEffect, useEffectEvent, useRef } from "react";
import type { MapCamera, MapViewport, TownMapProps } from "@/components/map/types";
import { PIN_PX } from "@/constants/map";
import { cameraFor, isSameCamera, pixelIn } from "@/utils/map-view";

function isPinVisible(pin: Point, view: MapViewport): boolean {
  const { x, y } = pixelIn(view, pin);
  return Math.min(x, view.width - x) >= PIN_PX / 2 && y >= PIN_PX && y <= view.height;
}

/** What both platforms' maps do with their props: tell of the view, follow the focus and the pin. */
export function useMapSteering(
  { focus, pin, inset, onViewChange }: TownMapProps,
  view: MapViewport | undefined,
  moveTo: (camera: MapCamera) => void,
): void {
  const tell = useEffectEvent((shown: MapViewport) => onViewChange?.(shown));
  useEffect(() => {
    if (view) tell(view);
  }, [view]);

  const focusKey = JSON.stringify(focus);
  const followedKey = useRef<string>(undefined);
  const updateCamera = useEffectEvent(() => {
    if (!view) return;
    if (followedKey.current !== focusKey) {
      followedKey.current = focusKey;
      const camera = cameraFor(focus, view, inset);
      if (!isSameCamera(camera, view)) moveTo(camera);
    } else if (pin && !isPinVisible(pin, view)) {
      moveTo({ centre: pin, zoom: view.zoom });
    }
  });
  const hasView = view !== undefined;
  useEffect(() => updateCamera(), [hasView, focusKey, pin?.lat, pin?.lng]);
}
