import type { ExpoConfig } from "expo/config";

/** Set DFS_APP_ID to an identifier of your own: Apple signs only those of your team. */
const APP_ID = process.env.DFS_APP_ID ?? "org.devicefilesharing.app";

const REASONS = {
  localNetwork: "Finds nearby devices and sends files straight to them over Wi-Fi.",
  camera: "Scans another device's code, and documents that you turn into a PDF.",
  photos: "Lets you pick the photos and videos to send.",
  faceId: "Unlocks your private folder.",
};
const SHARED_ITEMS = 1000;

const permissions = (...names: string[]) => names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: "Device File Sharing",
  slug: "device-file-sharing",
  scheme: "dfs",
  version: "0.1.0",
  icon: "./assets/icon.png",
  orientation: "default",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: REASONS.localNetwork,
      NSBonjourServices: ["_dfs._tcp"],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#108F7A",
    },
    // Multicast is also what entitles a `connectedDevice` service to start.
    permissions: permissions("CHANGE_WIFI_MULTICAST_STATE", "ACCESS_LOCAL_NETWORK"),
    // Libraries ask for these, for features that the app does not use.
    blockedPermissions: permissions(
      "ACCESS_NOTIFICATION_POLICY",
      "CHANGE_NETWORK_STATE",
      "DOWNLOAD_WITHOUT_NOTIFICATION",
      "RECEIVE_BOOT_COMPLETED",
      "SCHEDULE_EXACT_ALARM",
      "SYSTEM_ALERT_WINDOW",
    ),
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    // The window is served from this computer, so loading screens one by one only makes them blink.
    ["expo-router", { asyncRoutes: false }],
    "expo-localization",
    "react-native-quick-crypto",
    "./plugins/with-gradle-settings",
    "./plugins/with-notification-icon",
    "./plugins/with-photo-permission",
    "./plugins/with-no-device-transfer",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#121E20" },
      },
    ],
    // Received files show in the Files app. The database and the private folder lie elsewhere.
    ["expo-file-system", { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    ["expo-secure-store", { faceIDPermission: REASONS.faceId, configureAndroidBackup: false }],
    ["expo-local-authentication", { faceIDPermission: REASONS.faceId }],
    [
      "expo-camera",
      { cameraPermission: REASONS.camera, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: REASONS.photos,
        cameraPermission: REASONS.camera,
        microphonePermission: false,
      },
    ],
    [
      "expo-media-library",
      {
        photosPermission: REASONS.photos,
        savePhotosPermission: false,
        // Without it Android hands out photos with their location removed.
        isAccessMediaLocationEnabled: true,
        granularPermissions: ["photo", "video"],
      },
    ],
    ["react-native-notify-kit", { android: { foregroundService: { types: ["connectedDevice"] } } }],
    [
      "expo-share-intent",
      {
        iosShareExtensionName: "Send to a Device",
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsWebPageWithMaxCount: 1,
          NSExtensionActivationSupportsImageWithMaxCount: SHARED_ITEMS,
          NSExtensionActivationSupportsMovieWithMaxCount: SHARED_ITEMS,
          NSExtensionActivationSupportsFileWithMaxCount: SHARED_ITEMS,
        },
        androidIntentFilters: ["text/*", "*/*"],
        androidMultiIntentFilters: ["*/*"],
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
