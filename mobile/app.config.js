const { withAndroidManifest, withInfoPlist } = require("expo/config-plugins");
const { version } = require("./package.json");

const API_URL = process.env.API_URL?.replace(/\/$/, "");
const APP_ID = process.env.APP_ID || "org.townmend.app";
const ANDROID_MAP_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;
const IOS_MAP_KEY = process.env.GOOGLE_MAPS_IOS_KEY;

const DESCRIPTION = "Report a problem in the street to the municipality responsible for it.";

/** A step of `expo prebuild`, so that the web build and `expo export` need no settings. */
const requireSettings = (mapKeyName, mapKey) => (config) => {
  if (!URL.canParse(API_URL) || new URL(API_URL).protocol !== "https:") {
    throw new Error("Set API_URL in mobile/.env to your Townmend server's https:// address.");
  }
  if (!mapKey) throw new Error(`Set ${mapKeyName} in mobile/.env. No map opens without it.`);
  return config;
};

module.exports = {
  name: "Townmend",
  slug: "townmend",
  scheme: "townmend",
  description: DESCRIPTION,
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A restored copy would hold another phone's unsent reports, and a token it cannot decrypt.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#F5A742",
    },
    // Expo's template and libraries ask for these by default.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png", description: DESCRIPTION },
  plugins: [
    [
      "expo-camera",
      {
        cameraPermission: "Townmend uses the camera to photograph the problem you report.",
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Townmend uses your location to mark where the problem is and to find the municipality responsible.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: "#FBF7EC",
        dark: { image: "./assets/splash.png", backgroundColor: "#1B1915" },
      },
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: ANDROID_MAP_KEY,
        iosGoogleMapsApiKey: IOS_MAP_KEY,
      },
    ],
    (config) =>
      withAndroidManifest(config, requireSettings("GOOGLE_MAPS_ANDROID_KEY", ANDROID_MAP_KEY)),
    (config) => withInfoPlist(config, requireSettings("GOOGLE_MAPS_IOS_KEY", IOS_MAP_KEY)),
  ],
  experiments: { baseUrl: "/app" },
  extra: { apiUrl: API_URL?.replace(/\/$/, "") },
};
