const preset = require("jest-expo/jest-preset");

module.exports = {
  preset: "jest-expo",
  testMatch: ["<rootDir>/src/**/*.spec.tsx"],
  testTimeout: 120_000,
  maxWorkers: 2,
  resolver: "<rootDir>/src/testing/resolver.js",
  globalSetup: "<rootDir>/src/testing/compile-styles.js",
  setupFilesAfterEnv: ["<rootDir>/src/testing/native-halves.ts"],
  moduleNameMapper: {
    "\\.(css|po)$": "<rootDir>/src/testing/no-messages.ts",
    "^@/(.*)$": "<rootDir>/src/$1",
  },
  // Many of the engine's dependencies are ES modules only.
  transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [
    "/node_modules/(react|react-reconciler|@babel/.*|.*babel.*|react-native-(reanimated|worklets)/plugin)/",
  ],
};
