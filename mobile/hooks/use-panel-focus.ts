import { useEffect, useRef, type RefObject } from "react";
import { AccessibilityInfo, Platform, type View } from "react-native";

/**
 * Moves the keyboard or screen reader focus to the view with the returned ref when it mounts.
 * In a browser, the focus returns to the previous element on unmount.
 */
export function usePanelFocus(): RefObject<View | null> {
  const panelRef = useRef<View>(null);
  useEffect(() => {
    const panel = panelRef.current as View;
    if (Platform.OS !== "web") return AccessibilityInfo.sendAccessibilityEvent(panel, "focus");

    const previousElement = document.activeElement as HTMLElement | null;
    panel.focus();
    return () => {
      // Any other active element means that the user has moved the focus since.
      if (document.activeElement === document.body) previousElement?.focus();
    };
  }, []);
  return panelRef;
}
