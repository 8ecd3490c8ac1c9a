import { Platform, type TextStyle } from "react-native";

const LIGHT = {
  brand: "#F5A742",
  onBrand: "#1F1A12",
  page: "#FBF7EC",
  surface: "#FFFFFF",
  ink: "#1F1A12",
  muted: "#655D4E",
  link: "#8F4B00",
  queued: "#5B6068",
  submitted: "#175CB0",
  acknowledged: "#855200",
  resolved: "#216B35",
  false: "#B3261E",
  danger: "#B3261E",
  line: "#E9E1CD",
  /** The edge of a control, which needs a contrast of 3. */
  outline: "#8F8672",
  scrim: "#1F1A1299",
  /** Behind the viewfinder and an enlarged photo. */
  darkroom: "#0E0D0B",
  onDarkroom: "#FFFFFF",
};

export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;

const DARK: Colors = {
  ...LIGHT,
  page: "#1B1915",
  surface: "#27241E",
  ink: "#F3EEE1",
  muted: "#B5AC99",
  link: "#F7B864",
  queued: "#B4B9C2",
  submitted: "#8DBBF7",
  acknowledged: "#F2C063",
  resolved: "#86D19A",
  false: "#F59C94",
  danger: "#F59C94",
  line: "#3B372E",
  outline: "#7E7665",
  scrim: "#000000B3",
};

export const PALETTES = { light: LIGHT, dark: DARK };
export type Scheme = keyof typeof PALETTES;

/** A six-digit colour made translucent. Every text colour is readable on its own default tint. */
export function tint(color: string, opacity = 0.12): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}

export const RADIUS = { control: 10, card: 16, hero: 20, sheet: 24, pill: 999 } as const;

export const SIZE = {
  pagePadding: 20,
  button: 50,
  touch: 44,
  /** The widest that a column of content grows. */
  column: 680,
  twoColumns: 1120,
  /** From this window width, list and detail stand side by side. */
  wideWindow: 1000,
} as const;

export const SHADOW = {
  card: "0 2px 8px #1F1A1212",
  floating: "0 8px 24px #1F1A1229",
} as const;

export const FONT = {
  regular: "Figtree-Regular",
  semibold: "Figtree-SemiBold",
  extraBold: "Figtree-ExtraBold",
} as const;

function type(font: string, size: number, lineHeight: number): TextStyle {
  // Phones scale points with the user's text size. Browsers do so only for rem.
  const inBrowser: object = {
    fontFamily: `${font}, system-ui, sans-serif`,
    fontSize: `${size / 16}rem`,
    lineHeight: `${lineHeight / 16}rem`,
  };
  return Platform.OS === "web" ? inBrowser : { fontFamily: font, fontSize: size, lineHeight };
}

export const TYPE = {
  display: type(FONT.extraBold, 32, 38),
  title: type(FONT.extraBold, 23, 29),
  heading: type(FONT.extraBold, 17, 23),
  body: type(FONT.regular, 16, 22),
  strong: type(FONT.semibold, 16, 22),
  small: type(FONT.regular, 14, 19),
  label: type(FONT.semibold, 14, 19),
  caption: type(FONT.semibold, 12, 16),
};
