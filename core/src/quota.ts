import { DAY_MS, HOUR_MS, SECOND_MS } from "./limits";

/** At most `count` uses in any span of `windowMs`. */
export interface Quota {
  readonly count: number;
  readonly windowMs: number;
}

export const QUOTAS = {
  reports: { count: 20, windowMs: DAY_MS },
  uploads: { count: 200, windowMs: DAY_MS },
  citizenMessages: { count: 120, windowMs: HOUR_MS },
  codesPerEmail: { count: 5, windowMs: HOUR_MS },
  codesPerClient: { count: 100, windowMs: HOUR_MS },
} as const satisfies Record<string, Quota>;

/** Uses after this instant count against the quota. */
export function quotaWindowStart(quota: Quota, now: Date): string {
  return new Date(now.getTime() - quota.windowMs).toISOString();
}

/** Seconds until the quota allows another use, given the times of earlier ones; 0 if it does now. */
export function quotaWaitSeconds(quota: Quota, usedAt: readonly string[], now: Date): number {
  const blocking = usedAt.map((at) => Date.parse(at)).sort((a, b) => b - a)[quota.count - 1];
  if (blocking === undefined) return 0;
  return Math.max(0, Math.ceil((blocking + quota.windowMs - now.getTime()) / SECOND_MS));
}
