import { NativeModules, UIManager } from "react-native";
import { keychain } from "./keychain";

// Native modules that jest-expo leaves out. Where a library ships a stand-in, that one is used.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// jest-expo's mock leaves the array zeroed, which would make every id the same.
jest.mock("expo-crypto", () => ({
  getRandomValues: jest.requireActual("node:crypto").randomFillSync,
}));
jest.mock("expo-gl", () => jest.requireActual("./gl"));
jest.mock("expo-image-manipulator", () => jest.requireActual("./image-manipulator"));

Object.assign(globalThis.expo.modules, {
  ExpoSecureStore: keychain,
  ExponentConstants: { executionEnvironment: "bare", manifest: { scheme: "townmend" } },
});

// These are looked up on import, and no test calls them.
for (const name of [
  "RNCDatePicker",
  "RNCTimePicker",
  "RNCMaterialDatePicker",
  "RNCMaterialTimePicker",
  "RNMapsAirModule",
]) {
  NativeModules[name] = {};
}
// react-native-screens and react-native-maps detect their native code by its view managers.
UIManager.getViewManagerConfig = () => ({});
UIManager.hasViewManagerConfig = (name) => name === "AIRGoogleMap";

// React Native's own XMLHttpRequest and FormData run on a mock of the native networking module.
jest.mock("react-native/Libraries/Network/RCTNetworking", () => ({
  default: jest.requireActual("./network").nativeNetworking,
}));
for (const name of ["FormData", "XMLHttpRequest"]) {
  globalThis[name] = jest.requireActual(`react-native/Libraries/Network/${name}`).default;
}

// TypeScript and Node accept toSorted, but not every release of Hermes implements it.
delete Array.prototype.toSorted;
