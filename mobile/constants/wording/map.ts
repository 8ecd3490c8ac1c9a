import { counted } from "./common";

export const MAP = {
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  pin: "Pin at the report's place",
  reports: (count: number): string => counted(count, "report"),
  /** At most four characters, to fit in a marker. */
  shortCount(count: number): string {
    if (count < 1000) return String(count);
    const [unit, letter] = count < 1e6 ? [1000, "k"] : [1e6, "M"];
    const tenths = Math.floor((count * 10) / unit) / 10;
    return `${tenths < 10 ? tenths : Math.floor(tenths)}${letter}`;
  },
};
