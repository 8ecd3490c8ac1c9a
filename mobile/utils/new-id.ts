import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

/** Not expo-crypto's randomUUID, which browsers withhold from a page served over plain HTTP. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
