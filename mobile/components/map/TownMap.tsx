import type { Point } from "@townmend/core";
import { useMemo, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import MapView, {
  Circle,
  Marker,
  Polygon,
  PROVIDER_GOOGLE,
  type Camera,
  type LatLng,
} from "react-native-maps";
import { ZOOM } from "@/constants/map";
import { GOOGLE_STYLES, MAP_COLORS } from "@/constants/map-colors";
import { tint } from "@/constants/theme";
import { MAP } from "@/constants/wording/map";
import { useMapSteering } from "@/hooks/use-map-steering";
import { useMapTowns } from "@/hooks/use-map-towns";
import { useColors, useScheme } from "@/hooks/use-theme";
import { cameraFor, viewportAt } from "@/utils/map-view";
import { MarkerFace, MIDDLE, PIN_TIP, PinFace } from "./MarkerFace";
import type { MapCamera, MapSize, TownMapProps } from "./types";

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });
const toRing = (ring: number[][]): LatLng[] =>
  ring.map(([lng = 0, lat = 0]) => toLatLng({ lat, lng }));

function toCamera({ centre, zoom }: MapCamera): Camera {
  return { center: toLatLng(centre), zoom, heading: 0, pitch: 0 };
}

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

  async function readCamera(): Promise<void> {
    const shown = await map.current?.getCamera();
    if (shown?.zoom) setCamera({ centre: toPoint(shown.center), zoom: shown.zoom });
  }

  return (
    <View style={style} onLayout={({ nativeEvent: { layout } }) => setSize(layout)}>
      {size && (
        <MapView
          ref={map}
          provider={PROVIDER_GOOGLE}
          accessibilityLabel={label}
          initialCamera={toCamera(cameraFor(focus, size, inset))}
          customMapStyle={GOOGLE_STYLES[scheme]}
          maxZoomLevel={ZOOM.max}
          rotateEnabled={false}
          pitchEnabled={false}
          onMapReady={() => void readCamera()}
          onRegionChangeComplete={() => void readCamera()}
          onPress={({ nativeEvent }) => onMovePin?.(toPoint(nativeEvent.coordinate))}
          style={StyleSheet.absoluteFill}
        >
          {towns.flatMap(({ id, boundary }) =>
            boundary.coordinates.map(([outer = [], ...holes], part) => (
              <Polygon
                key={`${id} ${part}`}
                coordinates={toRing(outer)}
                holes={holes.map(toRing)}
                fillColor={MAP_COLORS[scheme].covered}
                strokeColor={MAP_COLORS[scheme].boundary}
              />
            )),
          )}
          {markers?.map((marker) => (
            <Marker
              key={marker.key}
              coordinate={toLatLng(marker)}
              anchor={MIDDLE}
              onPress={marker.onPress}
            >
              <MarkerFace marker={marker} />
            </Marker>
          ))}
          {pin && (
            <Circle
              center={toLatLng(pin)}
              radius={pin.accuracyM}
              fillColor={tint(submitted)}
              strokeColor={submitted}
            />
          )}
          {pin && (
            <Marker
              accessibilityLabel={MAP.pin}
              coordinate={toLatLng(pin)}
              anchor={PIN_TIP}
              draggable={Boolean(onMovePin)}
              onDragEnd={({ nativeEvent }) => onMovePin?.(toPoint(nativeEvent.coordinate))}
            >
              <PinFace />
            </Marker>
          )}
        </MapView>
      )}
    </View>
  );
}
