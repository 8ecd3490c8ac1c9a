import "leaflet/dist/leaflet.css";
import type { ReactNode } from "react";
import { View } from "react-native";
import { MAP_COLORS } from "@/constants/map-colors";
import { useLeaflet } from "@/hooks/use-leaflet";
import { useScheme } from "@/hooks/use-theme";
import { Backdrop } from "./browser/Backdrop";
import { LeafletMarker } from "./browser/LeafletMarker";
import { Pin } from "./browser/Pin";
import { StageContext } from "./browser/stage";
import { ZoomButtons } from "./browser/ZoomButtons";
import { MarkerFace, markerPx, MIDDLE } from "./MarkerFace";
import type { TownMapProps } from "./types";

export function TownMap(props: TownMapProps): ReactNode {
  const { label, markers = [], pin, onMovePin, inset = 0, style } = props;
  const [container, stage] = useLeaflet(props);
  const backgroundColor = MAP_COLORS[useScheme()].land;
  return (
    <View role="group" aria-label={label} style={[{ overflow: "hidden", backgroundColor }, style]}>
      <div
        ref={container}
        style={{ position: "absolute", inset: 0, zIndex: 0, background: "none", outlineOffset: -3 }}
      />
      {stage && (
        <StageContext value={stage}>
          <Backdrop markers={markers} pin={pin} inset={inset} />
          {markers.map((marker) => (
            <LeafletMarker
              key={`${marker.key} ${markerPx(marker)}`}
              at={marker}
              label={marker.label}
              size={markerPx(marker)}
              anchor={MIDDLE}
              raised={marker.selected}
              onPress={marker.onPress}
            >
              <MarkerFace marker={marker} />
            </LeafletMarker>
          ))}
          <Pin pin={pin} onMovePin={onMovePin} />
          <ZoomButtons inset={inset} />
        </StageContext>
      )}
    </View>
  );
}
