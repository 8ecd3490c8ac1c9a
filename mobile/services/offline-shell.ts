import { Platform } from "react-native";
import { WEB_APP_PATH } from "@/constants/config";

/** Has a browser keep the app's files, so that it starts offline as an installed app does. */
export function keepAppForOffline(): void {
  if (Platform.OS !== "web" || !("serviceWorker" in navigator)) return;
  navigator.serviceWorker
    .register(`${WEB_APP_PATH}/service-worker.js`)
    .catch(() => "the app then needs a connection to start");
}
