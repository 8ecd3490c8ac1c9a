import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { App } from "@/app/App";
import { demoPosition } from "./demo-position";
import { pollingPush } from "./polling-push";
import { cameraOrSample } from "./sample-camera";

// The API runs on the computer that serves this bundle.
const host =
  Platform.OS === "web" ? window.location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];
const apiUrl = `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;
const push = pollingPush(apiUrl);

function TownmendDemo(): ReactNode {
  return <App apiUrl={apiUrl} camera={cameraOrSample} position={demoPosition} push={push} />;
}

registerRootComponent(TownmendDemo);
