import "react-native-gesture-handler/jestSetup";

// Jest 29 does not know this built-in module.
jest.mock("node:sqlite", () => process.getBuiltinModule("node:sqlite"), { virtual: true });

// The adapters have the rig. Here the engine runs over the core's in-memory ports.
jest.mock("@/platform/connect-app", () => ({ connectApp: jest.fn(), repairApp: jest.fn() }));

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("burnt", () => ({ toast: jest.fn() }));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const screen = () => ({ x: 0, y: 0, width: 400, height: 800 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: screen,
    measureFirstChildLayout: screen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 60 }),
  };
});

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-media-library", () => ({
  ...jest.requireActual("../../../../node_modules/expo-media-library/src/next/types"),
  requestPermissionsAsync: jest.fn(),
  Query: jest.fn(),
  Asset: jest.fn(),
}));
jest.mock("react-native-pdf", () => "Pdf");
jest.mock("expo-video", () => ({ useVideoPlayer: jest.fn(), VideoView: "VideoView" }));

// The app's own native module, which only the adapters call.
jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  const requireNativeModule = (name: string) =>
    name === "Folders" ? {} : expo.requireNativeModule(name);
  return { ...expo, requireNativeModule };
});
