import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { Platform, View, type LayoutChangeEvent } from "react-native";
import { MAP_COLORS } from "@/constants/map-colors";
import { useScheme } from "@/hooks/use-theme";
import { GoogleMap } from "./phone/GoogleMap";
import type { MapSize, TownMapProps } from "./types";

export function TownMap(props: TownMapProps): ReactNode {
  const backgroundColor = MAP_COLORS[useScheme()].land;
  const [size, setSize] = useState<MapSize>();
  // Android detaches an unfocused screen from the window. react-native-maps 1.27 ignores the
  // removal of markers while detached and restores them afterwards, so the map is recreated.
  const isMapMounted = useIsFocused() || Platform.OS !== "android";

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View style={[{ overflow: "hidden", backgroundColor }, props.style]} onLayout={updateSize}>
      {size && isMapMounted && <GoogleMap {...props} size={size} />}
    </View>
  );
}
