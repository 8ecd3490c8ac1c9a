import { PHOTO } from "@townmend/core";

export interface Size {
  width: number;
  height: number;
}

/** The size at which a photo is sent: the same shape, within the limit, and never larger. */
export function sendingSize({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO.longEdgePx / Math.max(width, height));
  const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}
