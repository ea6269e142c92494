import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Device File Sharing",
  slug: "device-file-sharing",
  scheme: "dfs",
  version: "0.1.0",
  userInterfaceStyle: "automatic",
  web: { bundler: "metro", output: "single" },
  plugins: ["expo-router", "expo-localization"],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
