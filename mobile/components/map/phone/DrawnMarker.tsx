import { useEffect, useRef, useState, type ReactNode } from "react";
import { Marker, type MapMarker, type MapMarkerProps } from "react-native-maps";

const DRAWING_MS = 500;

interface Props extends Omit<MapMarkerProps, "title" | "onPress"> {
  label: string;
  onPress?: () => void;
}

/**
 * Google shows a picture of the children, and on iOS would take a new one every frame. This stops
 * once they are drawn, so a marker that changes its look needs a new key.
 */
export function DrawnMarker({ label, onPress, ...rest }: Props): ReactNode {
  const marker = useRef<MapMarker>(null);
  const [drawing, setDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDrawing(false), DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      {...rest}
      ref={marker}
      tracksViewChanges={drawing}
      // On iOS the press would go on to the map.
      stopPropagation
      // Screen readers get the title and no other label. A press also shows it in a bubble.
      title={label}
      onPress={() => {
        marker.current?.hideCallout();
        onPress?.();
      }}
    />
  );
}
