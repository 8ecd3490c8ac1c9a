import * as SecureStore from "expo-secure-store";
import type { KeyValueStorage } from "./saved-values";

/** The keychain on iOS, the keystore on Android. A key may hold letters, digits and ".-_". */
export const secrets: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) =>
    SecureStore.setItemAsync(key, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
