import { offsetPoint } from "@townmend/core";
import type { PositionSource } from "@/services/device";
import { MARKET_CROSS } from "../demo/position";

/** Somewhere on Alderwick's Market Street, wherever the device really is. */
export const demoPosition: PositionSource = {
  watch(onFix) {
    const eastM = 40 + Math.random() * 140;
    const report = (): void =>
      onFix({ ...offsetPoint(MARKET_CROSS, eastM / 12, eastM), accuracyM: 8, at: Date.now() });
    const timer = setInterval(report, 1000);
    report();
    return () => clearInterval(timer);
  },
};
