import createIconSet from "@expo/vector-icons/createIconSet";
import names from "@/assets/icon-names.json";

/** The Material Icons in use. Another one is a type error until `npm run icon-font` has added it. */
export const MaterialIcons = createIconSet(
  names,
  "icons",
  require<number | string>("@/assets/icon-font.ttf"),
);
