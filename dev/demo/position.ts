import type { Point } from "@townmend/core";

/** The middle of the invented town of Alderwick, on what is really an empty moor. */
export const MARKET_CROSS: Point = { lat: 52.29, lng: -3.7 };
