import { StyleSheet, useColorScheme } from "react-native";
import { PALETTES, type Colors, type Scheme } from "@/constants/theme";

export function useScheme(): Scheme {
  return useColorScheme() === "dark" ? "dark" : "light";
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

/** Makes a component's styles once for light and once for dark, and a hook that picks. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(define(PALETTES.light)),
    dark: StyleSheet.create(define(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
