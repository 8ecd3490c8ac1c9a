import { distanceM, MINUTE_MS, SECOND_MS } from "@townmend/core";
import type { Fix } from "@/services/device";
import type { Draft, Pin } from "@/storage/draft";

/** How long after the capture a fix may still move the pin by itself. */
export const FIX_WAIT_MS = 15 * SECOND_MS;
const MAX_FIX_AGE_MS = 2 * MINUTE_MS;

export const pinAt = ({ lat, lng, accuracyM }: Fix): Pin => ({ lat, lng, accuracyM });

/** Which of two fixes tells better where the device is now. An exact one ages, or is left behind. */
export function currentFix(kept: Fix | undefined, next: Fix): Fix {
  if (!kept || next.accuracyM <= kept.accuracyM) return next;
  const outdated =
    next.at - kept.at > MAX_FIX_AGE_MS - FIX_WAIT_MS || distanceM(kept, next) > next.accuracyM;
  return outdated ? next : kept;
}

/** The draft's pin once this fix is known: the best one from around the time of the capture. */
export function pinAfterFix(
  { pin, capturedAt }: Pick<Draft, "pin" | "capturedAt">,
  fix: Fix | undefined,
  now: number,
): Pin | null {
  const captured = Date.parse(capturedAt);
  if (!fix || now - captured > FIX_WAIT_MS || captured - fix.at > MAX_FIX_AGE_MS) return pin;
  // A pin placed by hand has accuracy 0, so no fix is ever better.
  return pin && pin.accuracyM <= fix.accuracyM ? pin : pinAt(fix);
}

/** Whether a fix that came too late to move the pin is worth offering. */
export function isWorthOffering(fix: Fix, pin: Pin | null): boolean {
  return !pin || fix.accuracyM <= pin.accuracyM / 2;
}
