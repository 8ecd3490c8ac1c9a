import { CameraView } from "expo-camera";
import { useRef, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { ViewfinderProps } from "./device";

export function Viewfinder({ onReady, onError }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const { width, height } = useWindowDimensions();

  async function shutter(): Promise<string> {
    const photo = await camera.current?.takePictureAsync();
    if (!photo) throw new Error("The camera is closed.");
    return photo.uri;
  }

  return (
    <View style={styles.stage}>
      <CameraView
        ref={camera}
        style={width > height ? styles.lying : styles.standing}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => onReady(shutter)}
        onMountError={onError}
      />
    </View>
  );
}

// The picture keeps the sensor's shape. In any other, iOS crops the photo to a strip, and Android
// photographs more than the citizen can see.
const styles = StyleSheet.create({
  stage: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  standing: { width: "100%", aspectRatio: 3 / 4 },
  lying: { height: "100%", aspectRatio: 4 / 3 },
});
