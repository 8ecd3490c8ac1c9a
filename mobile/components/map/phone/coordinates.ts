import type { Point } from "@townmend/core";
import type { Camera, LatLng } from "react-native-maps";
import type { MapCamera } from "../types";

export const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

export const toPoint = ({ latitude, longitude }: LatLng): Point => ({
  lat: latitude,
  lng: longitude,
});

/** Google counts zoom as the web map does. */
export function toCamera({ centre, zoom }: MapCamera): Camera {
  return { center: toLatLng(centre), zoom, heading: 0, pitch: 0 };
}
