import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE } from "@/constants/theme";

/** How much of a tab's screen the floating tab bar covers, above the home bar. */
export const TabBarCover = createContext(0);

/** The space that content leaves at the bottom, for the tab bar and the home bar. */
export function useBottomClearance(): number {
  return use(TabBarCover) + useSafeAreaInsets().bottom;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= SIZE.wideWindow;
}
