import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Image, StyleSheet } from "react-native";
import { deviceCamera } from "@/services/camera";
import type { CameraSource, ViewfinderProps } from "@/services/device";
import { drawing } from "../demo/pictures";

const SAMPLE = `data:image/svg+xml;base64,${btoa(drawing("Pothole"))}`;

function SampleViewfinder({ onReady }: ViewfinderProps): ReactNode {
  const announce = useEffectEvent(onReady);
  useEffect(() => announce(async () => SAMPLE), []);
  return <Image source={{ uri: SAMPLE }} resizeMode="contain" style={StyleSheet.absoluteFill} />;
}

let hasCamera = true;

/** The real camera, or a drawing of a pothole on a computer without one. */
export const cameraOrSample: CameraSource = {
  async access(mayAsk) {
    const access = await deviceCamera.access(mayAsk);
    hasCamera = access !== "missing";
    return hasCamera ? access : "granted";
  },
  Viewfinder: (props) =>
    hasCamera ? <deviceCamera.Viewfinder {...props} /> : <SampleViewfinder {...props} />,
};
