import { Camera, CameraView } from "expo-camera";
import { Platform } from "react-native";
import { Viewfinder } from "./camera-view";
import type { CameraAccess, CameraSource } from "./device";

async function findAccess(mayAsk: boolean): Promise<CameraAccess> {
  // Only browsers can tell. They also list no camera to a page that came over plain HTTP.
  if (Platform.OS === "web" && !(await CameraView.isAvailableAsync())) return "missing";
  let permission = await Camera.getCameraPermissionsAsync();
  if (!permission.granted && mayAsk) permission = await Camera.requestCameraPermissionsAsync();
  return permission.granted ? "granted" : "denied";
}

export const deviceCamera: CameraSource = {
  Viewfinder,
  access: (mayAsk) => findAccess(mayAsk).catch(() => "missing"),
};
