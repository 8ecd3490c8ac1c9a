import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { App } from "@/app/App";
import { deviceCamera } from "@/services/camera";
import { devicePosition } from "@/services/position";

function getApiUrl(): string {
  if (Platform.OS === "web") return window.location.origin;
  const { apiUrl } = Constants.expoConfig?.extra as { apiUrl?: string };
  if (!apiUrl) throw new Error("expoConfig.extra.apiUrl is undefined. Set API_URL and rebuild.");
  return apiUrl;
}

function Townmend(): ReactNode {
  return <App apiUrl={getApiUrl()} camera={deviceCamera} position={devicePosition} />;
}

registerRootComponent(Townmend);
