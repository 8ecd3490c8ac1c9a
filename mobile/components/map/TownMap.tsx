import { useMemo, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import MapView, { Circle, PROVIDER_GOOGLE, type LatLng } from "react-native-maps";
import { ZOOM } from "@/constants/map";
import { GOOGLE_STYLES, MAP_COLORS } from "@/constants/map-colors";
import { tint } from "@/constants/theme";
import { MAP } from "@/constants/wording/map";
import { useMapSteering } from "@/hooks/use-map-steering";
import { useMapTowns } from "@/hooks/use-map-towns";
import { useColors, useScheme } from "@/hooks/use-theme";
import { cameraFor, viewportAt } from "@/utils/map-view";
import { MarkerFace, MIDDLE, PIN_TIP, PinFace } from "./MarkerFace";
import { toCamera, toLatLng, toPoint } from "./phone/coordinates";
import { DrawnMarker } from "./phone/DrawnMarker";
import { Outlines } from "./phone/Outlines";
import type { MapCamera, MapSize, TownMapProps } from "./types";

export function TownMap(props: TownMapProps): ReactNode {
  const { label, focus, markers, pin, onMovePin, inset = 0, style } = props;
  const scheme = useScheme();
  const { submitted } = useColors();
  const map = useRef<MapView>(null);
  const [size, setSize] = useState<MapSize>();
  const [camera, setCamera] = useState<MapCamera>();
  const view = useMemo(() => camera && size && viewportAt(camera, size), [camera, size]);
  const towns = useMapTowns(view);
  useMapSteering(props, view, (next) => map.current?.animateCamera(toCamera(next)));

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  function readCamera(): void {
    map.current?.getCamera().then(
      ({ center, zoom = ZOOM.min }) => setCamera({ centre: toPoint(center), zoom }),
      () => "a map that has just left the screen has no camera",
    );
  }

  function placePin({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onMovePin?.(toPoint(nativeEvent.coordinate));
  }

  return (
    <View
      style={[{ overflow: "hidden", backgroundColor: MAP_COLORS[scheme].land }, style]}
      onLayout={measure}
    >
      {size && (
        <MapView
          ref={map}
          provider={PROVIDER_GOOGLE}
          accessibilityLabel={label}
          initialCamera={toCamera(cameraFor(focus, size, inset))}
          customMapStyle={GOOGLE_STYLES[scheme]}
          // Keeps Google's logo in sight. Android crashes on a padding set before the map is ready.
          mapPadding={view && { top: inset, bottom: inset, left: 0, right: 0 }}
          minZoomLevel={ZOOM.min}
          maxZoomLevel={ZOOM.max}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onMapReady={readCamera}
          onRegionChangeComplete={readCamera}
          onPress={placePin}
          // A tap on the name of a shop or park comes as this event alone.
          onPoiClick={placePin}
          style={StyleSheet.absoluteFill}
        >
          <Outlines towns={towns} />
          {markers?.map((marker) => (
            <DrawnMarker
              key={[marker.key, marker.status, marker.count, marker.selected, scheme].join()}
              label={marker.label}
              coordinate={toLatLng(marker)}
              anchor={MIDDLE}
              zIndex={marker.selected ? 1 : 0}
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
              zIndex={2}
              draggable={Boolean(onMovePin)}
              onDragEnd={placePin}
            >
              <PinFace />
            </DrawnMarker>
          )}
        </MapView>
      )}
    </View>
  );
}
