import { wrapLng, type Point } from "@townmend/core";
import { circle, type LeafletEventHandlerFnMap } from "leaflet";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { PIN_PX } from "@/constants/map";
import { MAP } from "@/constants/wording/map";
import { useColors } from "@/hooks/use-theme";
import { PIN_TIP, PinFace } from "../MarkerFace";
import type { TownMapProps } from "../types";
import { LeafletMarker } from "./LeafletMarker";
import { nearestCopy, useStage } from "./stage";

/** The pin and its circle. A click places it, and so does Enter, in the middle of the view. */
export function Pin({ pin, onMovePin }: Pick<TownMapProps, "pin" | "onMovePin">): ReactNode {
  const { map, view } = useStage();
  const color = useColors().submitted;
  const move = ({ lat, lng }: Point): void => onMovePin?.({ lat, lng: wrapLng(lng) });

  const place = useEffectEvent(move);
  useEffect(() => {
    const handlers: LeafletEventHandlerFnMap = {
      click: ({ latlng }) => place(latlng),
      keydown({ originalEvent: { key, target } }) {
        if (key === "Enter" && target === map.getContainer()) place(map.getCenter());
      },
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map]);

  useEffect(() => {
    if (!pin?.accuracyM) return;
    const options = { radius: pin.accuracyM, color, weight: 1, fillOpacity: 0.12 };
    const ring = circle(nearestCopy(map, pin), { ...options, interactive: false }).addTo(map);
    return () => void ring.remove();
  }, [map, view, pin, color]);

  return (
    pin && (
      <LeafletMarker
        raised
        at={pin}
        label={MAP.pin}
        size={PIN_PX}
        anchor={PIN_TIP}
        onDrop={onMovePin && move}
      >
        <PinFace />
      </LeafletMarker>
    )
  );
}
