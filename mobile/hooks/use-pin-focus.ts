import { bboxAround, PLACE } from "@townmend/core";
import { useState } from "react";
import type { MapFocus } from "@/components/map/types";
import type { Pin } from "@/storage/draft";
import { useNewReport } from "./use-new-report";

const WORLD: MapFocus = { centre: { lat: 25, lng: 0 }, zoom: 1 };
const ZOOM = { street: 17, district: 15, region: 11 };

/** Where Review's map looks. It follows the device's fixes, and stays put under the citizen's hand. */
export function usePinFocus(pin: Pin | null): [MapFocus, (focus: MapFocus) => void] {
  const { place, lastReport } = useNewReport();
  const uncovered = place.data?.municipality === null;

  function ideal(): MapFocus {
    if (!pin)
      return lastReport
        ? { centre: { lat: lastReport.lat, lng: lastReport.lng }, zoom: ZOOM.district }
        : WORLD;
    if (uncovered) return { centre: pin, zoom: ZOOM.region };
    return pin.accuracyM > PLACE.poorAccuracyM
      ? { bbox: bboxAround(pin, pin.accuracyM) }
      : { centre: pin, zoom: ZOOM.street };
  }

  const [shown, setShown] = useState({ focus: ideal(), pin, uncovered });
  if (pin && pin.accuracyM > 0 && (pin !== shown.pin || uncovered !== shown.uncovered)) {
    setShown({ focus: ideal(), pin, uncovered });
  }
  return [shown.focus, (focus) => setShown({ ...shown, focus })];
}
