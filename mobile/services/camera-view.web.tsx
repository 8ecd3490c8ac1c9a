import { PHOTO } from "@townmend/core";
import { CameraView } from "expo-camera";
import { useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ViewfinderProps } from "./device";

/** expo-camera asks for no size, and browsers then give 640 by 480. */
const RESOLUTION = {
  width: { ideal: PHOTO.longEdgePx },
  height: { ideal: (PHOTO.longEdgePx * 3) / 4 },
  // The nearest of the camera's own sizes, not a piece cut from one.
  resizeMode: { exact: "none" },
};

const nextPaint = (): Promise<number> => new Promise(requestAnimationFrame);

export function Viewfinder({ onReady, onError }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);

  async function shutter(): Promise<string> {
    const photo = await camera.current?.takePictureAsync({ imageType: "jpg", quality: 0.95 });
    if (!photo) throw new Error("The camera is closed.");
    return photo.uri;
  }

  async function prepare(video: HTMLVideoElement): Promise<void> {
    // Show what the photo will hold: the whole frame, and not its mirror image.
    Object.assign(video.style, { objectFit: "contain", transform: "none" });
    const [track] = (video.srcObject as MediaStream).getVideoTracks();
    track?.addEventListener("ended", onError);
    // expo-camera sets constraints of its own at the next paint, which would replace ours.
    await nextPaint();
    // A camera that will not change its size still takes a photo worth sending.
    await Promise.allSettled([track?.applyConstraints(RESOLUTION)]);
    video.requestVideoFrameCallback(() => onReady(shutter));
  }

  // onCameraReady comes before there is a picture, and even after a failure. The video's own
  // event does neither.
  return (
    <div
      onLoadedDataCapture={({ target }) => void prepare(target as HTMLVideoElement).catch(onError)}
    >
      <CameraView ref={camera} style={StyleSheet.absoluteFill} onMountError={onError} />
    </div>
  );
}
