import type { Bbox, Point, Status } from "@townmend/core";
import type { StyleProp, ViewStyle } from "react-native";

/** `zoom` is the web map's: 0 shows the world in 256 px, 17 a few streets. */
export interface MapCamera {
  centre: Point;
  zoom: number;
}

export type MapFocus = MapCamera | { bbox: Bbox };

export interface MapSize {
  width: number;
  height: number;
}

export interface MapViewport extends MapCamera, MapSize {
  bbox: Bbox;
}

/** One report if it has a `status`, else a cluster of `count`. */
export interface MapMarker extends Point {
  key: string;
  /** What a screen reader says. */
  label: string;
  status?: Status;
  count?: number;
  selected?: boolean;
  onPress: () => void;
}

export interface TownMapProps {
  label: string;
  /** The map goes there at first and whenever the value changes, compared by content. */
  focus: MapFocus;
  markers?: MapMarker[];
  /** A report's exact place, with its accuracy drawn as a circle. The map keeps it in view. */
  pin?: (Point & { accuracyM: number }) | null;
  /** With this, a tap places the pin, and it can be dragged. */
  onMovePin?: (point: Point) => void;
  /** Called once the map has its size, and after every move. */
  onViewChange?: (view: MapViewport) => void;
  /** In a scrolling page, which gets the mouse wheel and, on phones without `onMovePin`, drags. */
  inPage?: boolean;
  /** How much of the top and of the bottom floating controls cover. The map's own stay clear. */
  inset?: number;
  style?: StyleProp<ViewStyle>;
}
