import { SECOND_MS } from "@townmend/core";
import type { Delivery } from "@/storage/draft";

export const MAX_ATTEMPTS = 5;
const FIRST_WAIT_MS = 30 * SECOND_MS;

export type DeliveryEvent =
  /** The citizen submitted the report, or tapped to retry. */
  | { type: "requested" }
  /** The device reconnected, or the app was opened. */
  | { type: "woken" }
  /** While online, the server failed, could not be reached or stayed silent. */
  | { type: "failed" }
  | { type: "limited"; retryAfterMs: number | undefined }
  | { type: "refused"; reason: string };

/** The outbox's state machine for one report. */
export function nextDelivery(
  delivery: Delivery | null,
  event: DeliveryEvent,
  now: number,
): Delivery | null {
  if (event.type === "requested") return { state: "waiting", failures: 0, notBefore: 0 };
  if (!delivery || !("failures" in delivery)) return delivery;

  const { failures } = delivery;
  switch (event.type) {
    case "woken":
      return delivery.state === "waiting" && delivery.notBefore > 0
        ? { ...delivery, notBefore: 0 }
        : delivery;
    case "failed":
      if (failures + 1 >= MAX_ATTEMPTS) return { state: "failed" };
      return {
        state: "waiting",
        failures: failures + 1,
        notBefore: now + FIRST_WAIT_MS * 2 ** failures,
      };
    case "limited":
      return { state: "limited", failures, notBefore: now + (event.retryAfterMs ?? FIRST_WAIT_MS) };
    case "refused":
      return { state: "refused", reason: event.reason };
  }
}

/** When the next attempt is due; never, for a report that waits for the citizen. */
export function dueAt(delivery: Delivery | null): number {
  return delivery && "notBefore" in delivery ? delivery.notBefore : Infinity;
}
