import type { Point } from "@townmend/core";
import { divIcon, marker as createMarker } from "leaflet";
import { useEffectEvent, useLayoutEffect, useState, type ReactNode } from "react";
import { createPortal } from "react-dom";
import type { XY } from "@/utils/mercator";
import { nearestCopy, useStage } from "./stage";

interface Props {
  at: Point;
  label: string;
  /** The size and the anchor are read once. */
  size: number;
  anchor: XY;
  raised?: boolean;
  /** Makes it a button. */
  onPress?: () => void;
  /** Makes it draggable. */
  onDrop?: (point: Point) => void;
  children: ReactNode;
}

/** Leaflet places the element, and React fills it, so no text is ever read as HTML. */
export function LeafletMarker({
  at,
  label,
  size,
  anchor,
  raised,
  onPress,
  onDrop,
  children,
}: Props): ReactNode {
  const { map, view } = useStage();
  const [{ face, marker }] = useState(() => {
    const html = document.createElement("div");
    const icon = divIcon({
      html,
      className: "",
      iconSize: [size, size],
      iconAnchor: [size * anchor.x, size * anchor.y],
    });
    // Panning on focus would move a marker at the edge away from under the click that focused it.
    const options = { icon, keyboard: Boolean(onPress), autoPanOnFocus: false };
    return { face: html, marker: createMarker(at, options) };
  });

  const press = useEffectEvent(() => onPress?.());
  const drop = useEffectEvent(() => onDrop?.(marker.getLatLng()));
  useLayoutEffect(() => {
    marker.addTo(map).on({
      click: () => press(),
      dragend: () => drop(),
      keydown({ originalEvent }) {
        if (originalEvent.key !== "Enter" && originalEvent.key !== " ") return;
        originalEvent.preventDefault();
        press();
      },
    });
    return () => void marker.remove().off("click dragend keydown");
  }, [map, marker]);

  const { lat, lng } = at;
  useLayoutEffect(() => {
    marker.setLatLng(nearestCopy(map, { lat, lng }));
  }, [map, view, marker, lat, lng]);

  const [pressable, draggable] = [Boolean(onPress), Boolean(onDrop)];
  useLayoutEffect(() => {
    marker.getElement()?.setAttribute("role", pressable ? "button" : "img");
    marker.getElement()?.setAttribute("aria-label", label);
    marker.setZIndexOffset(raised ? 1000 : 0);
    marker.dragging?.[draggable ? "enable" : "disable"]();
  }, [map, marker, label, raised, pressable, draggable]);

  return createPortal(children, face);
}
