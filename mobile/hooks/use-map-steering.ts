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
  const follow = useEffectEvent(() => {
    if (!view) return;
    const { centre, zoom } =
      followedKey.current === focusKey ? view : cameraFor(focus, view, inset);
    followedKey.current = focusKey;
    const isPinHidden = pin && !isPinVisible(pin, { ...view, centre, zoom });
    const camera = { centre: isPinHidden ? pin : centre, zoom };
    if (!isSameCamera(camera, view)) moveTo(camera);
  });
  const hasView = view !== undefined;
  useEffect(() => follow(), [hasView, focusKey, pin?.lat, pin?.lng]);
}
