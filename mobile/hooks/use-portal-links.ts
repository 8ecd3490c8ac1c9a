import { useMutation } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import { Linking, Platform } from "react-native";
import { useGo } from "@/app/navigation/routes";
import { setDestination } from "@/stores/session";
import { portalPath, type PortalState } from "@/utils/portal-params";
import { useParts } from "./use-parts";

interface PortalLinks {
  openInBrowser: () => void;
  browserFailed: boolean;
  /** Comes back to the same view afterwards. */
  signIn: () => void;
}

export function usePortalLinks(state: PortalState): PortalLinks {
  const go = useGo();
  const path = portalPath(state);
  const url = useParts().apiUrl + path;
  // In a browser, expo-linking would reload this very page, where React Native's opens a new tab.
  const opening = useMutation({
    mutationFn: () => (Platform.OS === "web" ? Linking.openURL(url) : openURL(url)),
  });
  return {
    openInBrowser: () => opening.mutate(),
    browserFailed: opening.isError,
    signIn() {
      setDestination(path);
      go.push("Welcome");
    },
  };
}
