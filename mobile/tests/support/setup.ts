import { NativeModules } from "react-native";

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
jest.mock("expo-gl", () => jest.requireActual("./gl"));
jest.mock("expo-image-manipulator", () => jest.requireActual("./image-manipulator"));
jest.mock(
  "expo-secure-store/build/ExpoSecureStore",
  () => jest.requireActual("./keychain").keychain,
);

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
