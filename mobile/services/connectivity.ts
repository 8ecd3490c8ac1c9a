import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState, Platform } from "react-native";

/** Tells queries and the outbox when the device reconnects and when the app comes to the front. */
export function followConnectivity(): void {
  // Only the link counts. Left on, the reachability probe would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));

  // In a browser, the query library already listens to the page's own events.
  if (Platform.OS === "web") return;
  AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    // iOS reports no network change that happened while the app was in the background.
    if (state === "active") void NetInfo.refresh();
  });
}
