import { SECOND_MS } from "@townmend/core";
import { Accuracy, getCurrentPositionAsync, type LocationOptions } from "expo-location";
import type { PositionSource } from "./device";
import { toFix } from "./position-fix";

const OPTIONS: LocationOptions & PositionOptions = {
  accuracy: Accuracy.Highest,
  maximumAge: 0,
  timeout: 30 * SECOND_MS,
};

/** Asks again and again, because expo-location's own watch drops fixes and errors in browsers. */
export const devicePosition: PositionSource = {
  watch(onFix, onDeniedOrOff) {
    let stopped = false;

    function askSoon(): void {
      setTimeout(ask, SECOND_MS);
    }

    function ask(): void {
      if (stopped) return;
      getCurrentPositionAsync(OPTIONS).then(
        (found) => {
          askSoon();
          if (!stopped) onFix(toFix(found));
        },
        (error: GeolocationPositionError) => {
          // Having no position yet is no refusal: the citizen may be about to leave an underpass.
          if (error.code !== error.PERMISSION_DENIED) askSoon();
          else if (!stopped) onDeniedOrOff();
        },
      );
    }

    ask();
    return () => {
      stopped = true;
    };
  },
};
