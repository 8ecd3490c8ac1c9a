import { distanceM, type Point } from "./geo";
import { DAY_MS } from "./limits";

export const DUPLICATE = { radiusM: 30, windowMs: DAY_MS } as const;

export interface Sighting extends Point {
  categoryId: string;
  submittedAt: string;
}

/** Whether two reports by one citizen may be about the same problem. */
export function isPossibleDuplicate(a: Sighting, b: Sighting): boolean {
  const apartMs = Math.abs(Date.parse(a.submittedAt) - Date.parse(b.submittedAt));
  return (
    a.categoryId === b.categoryId &&
    apartMs <= DUPLICATE.windowMs &&
    distanceM(a, b) <= DUPLICATE.radiusM
  );
}
