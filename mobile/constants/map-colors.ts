import type { MapStyleElement } from "react-native-maps";

const LIGHT = {
  sea: "#C5DDE3",
  land: "#E9E6DD",
  frontier: "#C9C2B0",
  covered: "#FFE9B04D",
  boundary: "#C98A2E",
  street: "#FFFFFF",
  kerb: "#D8CDB4",
  streetName: "#574F41",
  townName: "#7A4000",
  halo: "#FFFDF8",
};

export type MapColors = typeof LIGHT;

const DARK: MapColors = {
  sea: "#16262E",
  land: "#151412",
  frontier: "#454138",
  covered: "#F5A7420F",
  boundary: "#A8783A",
  street: "#4D473C",
  kerb: "#12110F",
  streetName: "#E2DBC9",
  townName: "#F7B864",
  halo: "#1B1915",
};

export const MAP_COLORS = { light: LIGHT, dark: DARK };

/** Google's map in the same colours, without the shop icons that would compete with reports. */
function googleStyle(colors: MapColors): MapStyleElement[] {
  return [
    { elementType: "geometry", stylers: [{ color: colors.land }] },
    { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    { elementType: "labels.text.fill", stylers: [{ color: colors.streetName }] },
    { elementType: "labels.text.stroke", stylers: [{ color: colors.halo }] },
    { elementType: "geometry.stroke", stylers: [{ color: colors.frontier }] },
    { featureType: "road", elementType: "geometry.fill", stylers: [{ color: colors.street }] },
    { featureType: "road", elementType: "geometry.stroke", stylers: [{ color: colors.kerb }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: colors.sea }] },
  ];
}

export const GOOGLE_STYLES = { light: googleStyle(LIGHT), dark: googleStyle(DARK) };
