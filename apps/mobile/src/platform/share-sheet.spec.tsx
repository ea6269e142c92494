import { screen, waitFor } from "@testing-library/react-native";
import * as Burnt from "burnt";
import { useLinkingURL } from "expo-linking";
import { ShareIntentModule } from "expo-share-intent";
import { redirectSystemPath } from "@/app/+native-intent";
import { clearSelection, picksOf, useSelection } from "@/stores/selection-store";
import { openApp, setUpScene } from "@/testing/phone";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  useLinkingURL: jest.fn(),
}));
jest.mock("expo-share-intent/build/ExpoShareIntentModule", () => {
  const { EventEmitter } = require("expo");
  return Object.assign(new EventEmitter(), {
    getShareIntent: jest.fn(),
    clearShareIntent: jest.fn(),
  });
});
jest.mock("expo-constants", () => ({ expoConfig: { scheme: "dfs" } }));

const FROM_EXTENSION = "dfs://dataUrl=dfsShareKey?nonce=1#media";
const scene = setUpScene();
const share = (value) => ShareIntentModule.emit("onChange", { value });
const picks = () => picksOf(useSelection.getState());

afterEach(async () => {
  useLinkingURL.mockReset();
  await clearSelection();
});

test("300 photos that start the app on iOS lead to the choice of a target", async () => {
  const files = Array.from({ length: 300 }, (_, at) => ({
    path: `/group/${at}`,
    fileName: `IMG_${at}.heic`,
  }));
  for (const { path } of files) scene.phone.disk.put(path, "photo");
  useLinkingURL.mockReturnValue(FROM_EXTENSION);
  ShareIntentModule.getShareIntent.mockImplementationOnce(async () =>
    share(JSON.stringify({ files })),
  );

  await openApp(redirectSystemPath({ path: FROM_EXTENSION }));
  await screen.findByRole("heading", { name: "Send to" });
  await screen.findByText(/^300 items/);
  expect(ShareIntentModule.getShareIntent).toHaveBeenCalledWith(FROM_EXTENSION);
  expect(ShareIntentModule.clearShareIntent).toHaveBeenCalledWith("dfsShareKey");
  expect(picks()[299]).toEqual({ uri: "/group/299", name: "IMG_299.heic", temporary: true });
});

test("a link that only looks like the extension's never reaches native code", async () => {
  ShareIntentModule.getShareIntent.mockClear();
  useLinkingURL.mockReturnValue("dfs://dataUrl=dfsShareKey");
  await openApp();
  expect(ShareIntentModule.getShareIntent).not.toHaveBeenCalled();
});

test("Android's namesakes are read from their own uris, and never deleted", async () => {
  await openApp();
  const file = (id) => ({
    contentUri: `content://media/${id}`,
    fileName: "a.pdf",
  });
  share({ files: [file(1), file(2), "(type, file)"] });
  await screen.findByRole("heading", { name: /^Send/ });
  expect(picks()).toEqual(
    [1, 2].map((id) => ({ uri: `content://media/${id}`, name: "a.pdf", temporary: false })),
  );
});

test("links and text are shared, and what was picked before is shown first", async () => {
  await openApp();
  share(
    JSON.stringify({
      weburls: [{ url: "https://example.org/a" }, { url: "https://example.org/b" }],
    }),
  );
  await screen.findByRole("heading", { name: "Send to" });
  share({ text: "See you" });
  await screen.findByRole("heading", { name: "Send" });
  expect(picks().map(({ text }) => text)).toEqual([
    "https://example.org/a",
    "https://example.org/b",
    "See you",
  ]);
});

test("an empty share says so", async () => {
  await openApp();
  share({ text: null });
  await waitFor(() =>
    expect(Burnt.toast).toHaveBeenCalledWith(expect.objectContaining({ preset: "error" })),
  );
  expect(picks()).toEqual([]);
});

test("a device's QR code opens Connect, and other addresses pass", () => {
  expect(redirectSystemPath({ path: "dfs://127.0.0.1:47800#ab" })).toBe(
    "/connect?link=dfs%3A%2F%2F127.0.0.1%3A47800%23ab",
  );
  expect(redirectSystemPath({ path: "dfs://files" })).toBe("dfs://files");
});
