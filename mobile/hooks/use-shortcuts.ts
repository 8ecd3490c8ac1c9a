import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

/** Single keys in a browser. They rest while the user types or a sheet is open. */
export function useShortcuts(actions: Record<string, (() => void) | false | undefined>): void {
  const focused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.key?.toLowerCase()];
    const busy = document.querySelector("input:focus, textarea:focus, [aria-modal]");
    if (!action || busy || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    action();
  });

  useEffect(() => {
    if (Platform.OS !== "web" || !focused) return;
    document.addEventListener("keydown", onKey);
    return () => document.removeEventListener("keydown", onKey);
  }, [focused]);
}
