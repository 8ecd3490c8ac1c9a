import { Camera, CameraView } from "expo-camera";
import { useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { CameraSource, ViewfinderProps } from "./device";

function Viewfinder({ onReady, onError }: ViewfinderProps): ReactNode {
  const view = useRef<CameraView>(null);
  async function shutter(): Promise<string> {
    if (!view.current) throw new Error("The camera is closed.");
    return (await view.current.takePictureAsync()).uri;
  }
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      onCameraReady={() => onReady(shutter)}
      onMountError={onError}
    />
  );
}

export const deviceCamera: CameraSource = {
  Viewfinder,
  async access(mayAsk) {
    const { granted } = await (mayAsk
      ? Camera.requestCameraPermissionsAsync()
      : Camera.getCameraPermissionsAsync());
    return granted ? "granted" : "denied";
  },
};
