import * as Location from "expo-location";
import type { PositionSource } from "./device";
import { toFix } from "./position-fix";

const OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // By default Android holds back a better fix until the phone has moved 25 m.
  distanceInterval: 0,
  // Android would offer Google's network location, and give up the satellites too if declined.
  mayShowUserSettingsDialog: false,
};

export const devicePosition: PositionSource = {
  watch(onFix, onDeniedOrOff) {
    let stopped = false;

    function report(found: Location.LocationObject): void {
      if (!stopped) onFix(toFix(found));
    }

    function giveUp(): undefined {
      if (!stopped) onDeniedOrOff();
    }

    async function subscribe(): Promise<Location.LocationSubscription | undefined> {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted || !(await Location.hasServicesEnabledAsync()) || stopped) return giveUp();
      return Location.watchPositionAsync(OPTIONS, report, giveUp);
    }

    const subscribing = subscribe().catch(giveUp);
    return () => {
      stopped = true;
      void subscribing.then((subscription) => subscription?.remove());
    };
  },
};
