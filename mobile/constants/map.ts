import { MINUTE_MS } from "@townmend/core";

/** The width of the whole world at zoom 0. */
export const TILE_PX = 256;

export const ZOOM = {
  min: 1,
  /** From here the finer of the two coastlines is worth its download. */
  fineCoast: 5,
  /** Closer than this, a coastline is wrong enough to put a harbour town in the sea. */
  lastCoast: { coarse: 7, fine: 9 },
  streets: 13,
  /** A few streets. A box, however small, is shown no closer. */
  close: 17,
  max: 19,
} as const;

export const PIN_PX = 46;

/** Outlines, streets and the tile address change only when the operator changes them. */
export const MAP_FRESH_MS = 10 * MINUTE_MS;

/** A marker has no room for the word, and colour alone must not tell a status. */
export const STATUS_ICONS = {
  submitted: "priority-high",
  acknowledged: "construction",
  resolved: "check",
  false: "close",
} as const;
