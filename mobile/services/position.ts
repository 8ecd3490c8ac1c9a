import * as Location from "expo-location";
import type { PositionSource } from "./device";

export const devicePosition: PositionSource = {
  watch(onFix, onDeniedOrOff) {
    const watching = Location.requestForegroundPermissionsAsync()
      .then(() =>
        Location.watchPositionAsync(
          { accuracy: Location.Accuracy.Highest },
          ({ coords, timestamp }) =>
            onFix({
              lat: coords.latitude,
              lng: coords.longitude,
              accuracyM: Math.max(1, coords.accuracy ?? 1000),
              at: timestamp,
            }),
        ),
      )
      .catch(onDeniedOrOff);
    return () => void watching.then((subscription) => subscription?.remove());
  },
};
