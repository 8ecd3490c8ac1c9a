import { map as createMap, type Map as LeafletMap } from "leaflet";
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from "react";
import { nearestCopy, type Stage } from "@/components/map/browser/stage";
import type { MapSize, TownMapProps } from "@/components/map/types";
import { ZOOM } from "@/constants/map";
import { cameraFor, viewportAt } from "@/utils/map-view";
import { useMapSteering } from "./use-map-steering";

const zooming = new WeakSet<LeafletMap>();

/** In the middle of a zoom, Leaflet ignores a new view, and throws a little later if removed. */
function afterZoom(map: LeafletMap, act: (map: LeafletMap) => void): void {
  if (zooming.has(map)) map.once("zoomend", () => setTimeout(() => afterZoom(map, act)));
  else act(map);
}

/** Runs Leaflet in the element that gets the ref, from the moment that element has a size. */
export function useLeaflet(
  props: TownMapProps,
): [RefObject<HTMLDivElement | null>, Stage | undefined] {
  const container = useRef<HTMLDivElement>(null);
  const [stage, setStage] = useState<Stage>();

  const start = useEffectEvent((element: HTMLElement, size: MapSize): LeafletMap => {
    const map = createMap(element, {
      minZoom: ZOOM.min,
      maxZoom: ZOOM.max,
      scrollWheelZoom: !props.inPage,
      zoomControl: false,
      // Leaflet would put the credit in as HTML.
      attributionControl: false,
      trackResize: false,
    });
    map.on({ zoomanim: () => zooming.add(map), zoomend: () => zooming.delete(map) });
    map.on("moveend", () => {
      const { x: width, y: height } = map.getSize();
      const camera = { centre: map.getCenter(), zoom: map.getZoom() };
      setStage({ map, view: viewportAt(camera, { width, height }) });
    });
    const { centre, zoom } = cameraFor(props.focus, size, props.inset);
    return map.setView(centre, zoom);
  });

  useEffect(() => {
    const element = container.current as HTMLElement;
    let map: LeafletMap | undefined;
    const observer = new ResizeObserver(() => {
      const { clientWidth: width, clientHeight: height } = element;
      // A screen that another one covers has no size, and keeps its view for when it is back.
      if (width === 0 || height === 0) return;
      map = map?.invalidateSize() ?? start(element, { width, height });
    });
    observer.observe(element);
    return () => {
      observer.disconnect();
      if (map) afterZoom(map, (still) => still.remove());
    };
  }, []);

  useMapSteering(props, stage?.view, ({ centre, zoom }) => {
    if (stage) afterZoom(stage.map, (map) => map.setView(nearestCopy(map, centre), zoom));
  });
  return [container, stage];
}
