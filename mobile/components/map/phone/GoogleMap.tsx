import { useMemo, useRef, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import MapView, { Circle, PROVIDER_GOOGLE, type LatLng } from "react-native-maps";
import { ZOOM } from "@/constants/map";
import { GOOGLE_STYLES } from "@/constants/map-colors";
import { tint } from "@/constants/theme";
import { MAP } from "@/constants/wording/map";
import { useMapSteering } from "@/hooks/use-map-steering";
import { useMapTowns } from "@/hooks/use-map-towns";
import { useColors, useScheme } from "@/hooks/use-theme";
import { cameraFor, viewportAt } from "@/utils/map-view";
import { MarkerFace, MIDDLE, PIN_TIP, PinFace } from "../MarkerFace";
import type { MapCamera, MapSize, TownMapProps } from "../types";
import { AppendOnlyChildren } from "./AppendOnlyChildren";
import { toCamera, toLatLng, toPoint } from "./coordinates";
import { DrawnMarker } from "./DrawnMarker";
import { Outline } from "./Outline";

export function GoogleMap(props: TownMapProps & { size: MapSize }): ReactNode {
  const { label, focus, markers, pin, onMovePin, inPage, inset = 0, size } = props;
  const scheme = useScheme();
  const { submitted } = useColors();
  const map = useRef<MapView>(null);
  const [camera, setCamera] = useState<MapCamera>();
  const view = useMemo(() => camera && viewportAt(camera, size), [camera, size]);
  const towns = useMapTowns(view);
  useMapSteering(props, view, (next) => map.current?.animateCamera(toCamera(next)));

  async function readCamera(): Promise<void> {
    // getCamera rejects if the native view was destroyed after it sent the event.
    const current = await map.current?.getCamera().catch(() => undefined);
    if (current) setCamera({ centre: toPoint(current.center), zoom: current.zoom ?? ZOOM.min });
  }

  function movePin({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onMovePin?.(toPoint(nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      initialCamera={toCamera(cameraFor(focus, size, inset))}
      customMapStyle={GOOGLE_STYLES[scheme]}
      // Keeps Google's logo visible. Android crashes on a padding set before the map is ready.
      mapPadding={view && { top: inset, bottom: inset, left: 0, right: 0 }}
      minZoomLevel={ZOOM.min}
      maxZoomLevel={ZOOM.max}
      // A drag over a read-only map scrolls the page around it.
      scrollEnabled={!inPage || Boolean(onMovePin)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => void readCamera()}
      onRegionChangeComplete={() => void readCamera()}
      onPress={movePin}
      // A tap on the label of a shop or park fires this event instead of onPress.
      onPoiClick={movePin}
      style={StyleSheet.absoluteFill}
    >
      {/* No child may set zIndex, because React Native reorders native views by it. */}
      <AppendOnlyChildren>
        {towns.flatMap(({ id, boundary }) =>
          boundary.coordinates.map((rings, index) => (
            <Outline key={`${id} ${index}`} rings={rings} />
          )),
        )}
        {markers?.map((marker) => (
          <DrawnMarker
            key={[marker.key, marker.status, marker.count, marker.selected, scheme].join()}
            label={marker.label}
            coordinate={toLatLng(marker)}
            anchor={MIDDLE}
            onPress={marker.onPress}
          >
            <MarkerFace marker={marker} />
          </DrawnMarker>
        ))}
        {pin && pin.accuracyM > 0 && (
          <Circle
            center={toLatLng(pin)}
            radius={pin.accuracyM}
            fillColor={tint(submitted)}
            strokeColor={submitted}
          />
        )}
        {pin && (
          <DrawnMarker
            label={MAP.pin}
            coordinate={toLatLng(pin)}
            anchor={PIN_TIP}
            draggable={Boolean(onMovePin)}
            onDragEnd={movePin}
          >
            <PinFace />
          </DrawnMarker>
        )}
      </AppendOnlyChildren>
    </MapView>
  );
}
