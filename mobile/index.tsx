import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { App } from "@/app/App";
import { deviceCamera } from "@/services/camera";
import { devicePosition } from "@/services/position";

// The web app is served by its own API. A phone build takes the address from app.config.js.
const apiUrl =
  Platform.OS === "web"
    ? window.location.origin
    : (Constants.expoConfig?.extra as { apiUrl: string }).apiUrl;

function Townmend(): ReactNode {
  return <App apiUrl={apiUrl} camera={deviceCamera} position={devicePosition} />;
}

registerRootComponent(Townmend);
