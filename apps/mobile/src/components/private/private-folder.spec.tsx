import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { router } from "expo-router";
import { enableAppSwitcherProtectionAsync, usePreventScreenCapture } from "expo-screen-capture";
import { shareAsync } from "expo-sharing";
import { AppState } from "react-native";
import { openApp, setUpScene, tap } from "@/testing/phone";

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0, BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: jest.fn(async () => 3),
  authenticateAsync: jest.fn(),
}));
jest.mock("expo-screen-capture", () => ({
  usePreventScreenCapture: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

const PASSCODE = "246810";
const scene = setUpScene();

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const namesTheFile = () =>
  screen.queryAllByText(/diary/, { includeHiddenElements: true }).length > 0;

function setAppState(state) {
  for (const [event, listener] of AppState.addEventListener.mock.calls)
    if (event === "change") listener(state);
}

test("check 1: a fresh install has no files and no history", async () => {
  await openApp("/files");
  await screen.findByText("Nothing received yet");
  await tap("History");
  await screen.findByText("No transfers yet");
});

test("check 9: a file moved to Private needs the passcode again after the background", async () => {
  scene.phone.disk.put("/diary.txt", "Dear reader");
  await scene.app.api.tools.keep({ uri: "/diary.txt", name: "diary.txt" });
  await openApp("/files");
  await tap(/diary\.txt/);
  await tap("Share");
  // With a type, iOS would leave a link to the file in the cache.
  expect(shareAsync).toHaveBeenCalledWith("file:///inbox/diary.txt", {});
  await tap("More actions");
  await tap("Move to Private");
  await type("New passcode", PASSCODE);
  await type("Repeat the passcode", PASSCODE);
  await tap("Save");
  await screen.findByText("Nothing received yet");

  await tap("Private Folder");
  await type("Passcode", PASSCODE);
  await tap("Unlock");
  await tap(/diary\.txt/);
  await screen.findByText("Dear reader");
  expect(usePreventScreenCapture).toHaveBeenCalled();
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);

  // Face ID and the control centre make the app inactive, which is not leaving it.
  setAppState("inactive");
  expect((await scene.app.api.vault.status()).isOpen).toBe(true);
  setAppState("background");
  setAppState("active");
  await tap("Unlock");
  await screen.findByLabelText("Passcode");
  expect(namesTheFile()).toBe(false);
  expect((await scene.app.api.vault.status()).isOpen).toBe(false);
});

test("biometrics open it once switched on, and the passcode stands in when they are gone", async () => {
  await openApp("/settings");
  await tap(/^Unlock with biometrics/, "switch");
  await type("Passcode", PASSCODE);
  await tap("Turn on");
  await screen.findByRole("switch", { name: /^Unlock with biometrics/, checked: true });

  authenticateAsync.mockResolvedValueOnce({ success: false }).mockResolvedValue({ success: true });
  router.push("/private");
  await waitFor(() => expect(authenticateAsync).toHaveBeenCalledTimes(1));
  expect(namesTheFile()).toBe(false);
  await tap("Use biometrics");
  await screen.findByText("diary.txt");
  expect(authenticateAsync.mock.calls[0][0]).toMatchObject({
    disableDeviceFallback: true,
    biometricsSecurityLevel: "strong",
  });

  await tap("Back");
  await waitFor(async () => expect((await scene.app.api.vault.status()).isOpen).toBe(false));
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  router.push("/private");
  await screen.findByLabelText("Passcode");
  expect(screen.queryByText("Use biometrics")).toBeNull();
  expect(authenticateAsync).toHaveBeenCalledTimes(2);
});
