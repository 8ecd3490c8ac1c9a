import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "./saved-values";

/** Browsers have no keychain. Local storage is private to the site, which runs no outside script. */
export const secrets: KeyValueStorage = AsyncStorage;
