import type { LocationObject } from "expo-location";
import type { Fix } from "./device";

/** Poor enough for the citizen to be asked to check the pin. */
const UNSTATED_ACCURACY_M = 1000;

export function toFix({ coords, timestamp }: LocationObject): Fix {
  // iOS marks a position that it does not trust with a negative accuracy.
  const stated = coords.accuracy ?? -1;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: stated < 0 ? UNSTATED_ACCURACY_M : Math.max(1, stated),
    at: Math.round(timestamp),
  };
}
