import type { ImageSource } from "expo-image";
import type { ReactNode } from "react";
import { Modal, StyleSheet, useWindowDimensions } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/Button";
import { Row } from "@/components/ui/Layout";
import { Photo } from "@/components/ui/Photo";
import { COMMON } from "@/constants/wording/common";
import { REPORT } from "@/constants/wording/report";
import { themed } from "@/hooks/use-theme";

const MAX_SCALE = 8;

interface Props {
  source: ImageSource | undefined;
  alt: string;
  onClose: () => void;
}

/** A photo over the whole screen, zoomed by pinching, a double tap or the buttons. */
export function Lightbox({ source, alt, onClose }: Props): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function adjust(factor: number, rightPx: number, downPx: number): void {
    "worklet";
    const before = view.get();
    const scale = clamp(before.scale * factor, 1, MAX_SCALE);
    const [grown, slack] = [scale / before.scale, (scale - 1) / 2];
    view.set({
      scale,
      x: clamp(before.x * grown + rightPx, -width * slack, width * slack),
      y: clamp(before.y * grown + downPx, -height * slack, height * slack),
    });
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => adjust(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => adjust(1, changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => adjust(view.get().scale > 1 ? 0 : 3, 0, 0)),
  );
  const placement = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={alt} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.darkroom}>
        <GestureDetector gesture={gestures}>
          <Animated.View style={[StyleSheet.absoluteFill, placement]}>
            <Photo
              source={source}
              alt={alt}
              contentFit="contain"
              style={[styles.darkroom, styles.inert]}
            />
          </Animated.View>
        </GestureDetector>
        <Row gap={16} style={[styles.controls, { bottom: useSafeAreaInsets().bottom + 24 }]}>
          <IconButton
            look="raised"
            icon="zoom-in"
            label={REPORT.zoomIn}
            onPress={() => adjust(2, 0, 0)}
          />
          <IconButton
            look="raised"
            icon="zoom-out"
            label={REPORT.zoomOut}
            onPress={() => adjust(0.5, 0, 0)}
          />
          <IconButton look="raised" icon="close" label={COMMON.close} onPress={onClose} />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themed((colors) => ({
  darkroom: { flex: 1, overflow: "hidden", backgroundColor: colors.darkroom },
  // Keeps a browser from dragging the image away instead of panning it.
  inert: { pointerEvents: "none" },
  controls: { position: "absolute", alignSelf: "center" },
}));
