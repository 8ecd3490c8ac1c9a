import { NavigationContext } from "@react-navigation/native";
import { use, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Announces `text` to a phone's screen reader whenever it changes. Phones ignore the alert and
 * status roles that browsers announce. A mounted screen that is not focused announces nothing.
 */
export function useAnnouncement(text: string | undefined): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (text && isFocused) AccessibilityInfo.announceForAccessibility(text);
  }, [text, navigation]);
}
