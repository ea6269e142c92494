const preset = require("jest-expo/jest-preset");

const [babel, options] = preset.transform["\\.[jt]sx?$"];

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
  transform: {
    // The core loads some parts with `import()`, which Jest cannot run.
    "/packages/core/.*\\.ts$": [
      babel,
      { ...options, plugins: ["@babel/plugin-transform-dynamic-import"] },
    ],
    "\\.mjs$": [babel, options],
  },
  // Many of the engine's dependencies are ES modules only.
  transformIgnorePatterns: [
    "/node_modules/(react|react-reconciler|@babel/.*|.*babel.*|react-native-(reanimated|worklets)/plugin)/",
  ],
};
