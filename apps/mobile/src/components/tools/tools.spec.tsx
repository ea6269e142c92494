import { readFileSync } from "node:fs";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Burnt from "burnt";
import { useCameraPermissions } from "expo-camera";
import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { requestPermissionsAsync } from "expo-media-library";
import { printToFileAsync } from "expo-print";
import { Linking, TurboModuleRegistry } from "react-native";
import { Video } from "react-native-compressor";
import { createArchives } from "@/platform/archives";
import { mediaTools } from "@/platform/ports/media-tools";
import { fileSystem } from "@/platform/ports/native-files";
import { resolvePath } from "@/platform/ports/uris";
import { useBilling } from "@/stores/billing-store";
import { openApp, setUpScene, tap } from "@/testing/phone";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("react-native-compressor", () => ({ Video: { compress: jest.fn() } }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-camera", () => {
  const { Component } = require("react");
  class CameraView extends Component {
    takePictureAsync = async () => ({ uri: "file:///cache/shot.jpg" });
    componentDidMount = () => this.props.onCameraReady();
    render = () => null;
  }
  return { CameraView, useCameraPermissions: jest.fn() };
});

const scene = setUpScene((platform) => ({
  ...platform,
  media: mediaTools,
  archives: createArchives(),
}));
const put = (path, content) => scene.phone.disk.put(path, content);
const inbox = () => Object.keys(scene.phone.disk.tree("/inbox"));
const sample = (name) =>
  Uint8Array.from(readFileSync(`../../packages/core/src/media/samples/${name}`));

const saveAsync = jest.fn(async () => ({ uri: "file:///cache/made.jpg", base64: "UEFHRQ==" }));
const zipLibrary = {
  addListener() {},
  removeListeners() {},
  zipFolder: jest.fn(async (_folder, to) => put(to, "PK")),
  zipFolderWithPassword: jest.fn(async (_folder, to) => put(to, "PK")),
  getUncompressedSize: jest.fn(async () => 5),
  isPasswordProtected: jest.fn(async () => true),
  unzipWithPassword: jest.fn(async (_archive, folder, password) => {
    if (password !== "sesame")
      throw Object.assign(new Error("Wrong"), { code: "ERR_WRONG_PASSWORD" });
    put(`${folder}/inside.txt`, "hello");
  }),
};

beforeAll(() => {
  const release = () => {};
  ImageManipulator.manipulate.mockReturnValue({
    release,
    renderAsync: async () => ({ release, saveAsync }),
  });
  Video.compress.mockResolvedValue("file:///cache/made.mp4");
  const { get } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, "get")
    .mockImplementation((name) => (name === "RNZipArchive" ? zipLibrary : get(name)));
  class NativeEntry {
    exists = false;
    constructor(uri) {
      this.uri = uri;
    }
    // What a codec made lands on the engine's disk.
    moveSync = (to) => put(resolvePath(to.uri), "made");
  }
  Object.assign(fileSystem, { FileSystemFile: NativeEntry, FileSystemDirectory: NativeEntry });
});

beforeEach(async () => {
  jest.clearAllMocks();
  scene.phone.disk.delete("/inbox");
  await AsyncStorage.clear();
  useBilling.setState({ isPro: false, source: "none" });
});

async function choose(files) {
  for (const [name, content] of Object.entries(files)) put(`/picked/${name}`, content);
  getDocumentAsync.mockResolvedValue({
    assets: Object.keys(files).map((name) => ({ name, uri: `/picked/${name}` })),
  });
  await tap("Choose files");
  await screen.findByText(/^\d items? ·/, { includeHiddenElements: true });
}

test("check 10: three files in Convert ask for Pro, and a purchase runs them and ends the ads", async () => {
  await openApp();
  await screen.findByText("Get Pro");
  await tap(/^Tools/);
  await tap(/^Convert/);
  await choose({
    "a.heic": sample("tagged.heic"),
    "b.heic": sample("tagged.heic"),
    "c.mov": sample("tagged.mov"),
  });
  await screen.findByText("Upgrade to Pro");
  await tap("Not now");
  await tap("Convert");
  await screen.findByText("Sandbox");
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();

  await tap("Subscribe");
  await screen.findByText("3 files saved to Files");
  expect(inbox()).toEqual(["a.jpg", "b.jpg", "c.mp4"]);
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith("file:///picked/a.heic", undefined);
  expect(saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.95 });
  expect(Video.compress).toHaveBeenCalledWith("file:///picked/c.mov", {
    compressionMethod: "manual",
    maxSize: 16_384,
  });
  await tap("Back");
  await tap("Back");
  await screen.findByText("Kitchen laptop");
  expect(screen.queryByText("Get Pro", { includeHiddenElements: true })).toBeNull();
});

test("one live photo is no batch", async () => {
  put("/picked/a.heic", sample("tagged.heic"));
  put("/picked/a.mov", sample("tagged.mov"));
  requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: "all" });
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "/picked/a.heic", pairedVideoAsset: { uri: "/picked/a.mov" } }],
  });
  await openApp("/tools/strip");
  await tap("Choose photos");
  await screen.findByText(/^1 item ·/);
  await tap("Strip metadata");
  await screen.findByText("2 files saved to Files");
});

test("a slow purchase takes no second tap, and a refused one changes nothing", async () => {
  const storing = Promise.withResolvers();
  AsyncStorage.setItem.mockImplementationOnce(() => storing.promise);
  await openApp("/upgrade");
  await tap("Buy once, for life");
  await waitFor(() => expect(AsyncStorage.setItem).toHaveBeenCalled());
  expect(screen.getByRole("button", { name: "Buy once, for life" })).toBeBusy();
  for (const name of ["Buy once, for life", "Subscribe"])
    expect(screen.getByRole("button", { name })).toBeDisabled();

  storing.reject(new Error("Refused"));
  await tap("Restore purchase");
  await waitFor(() => expect(Burnt.toast).toHaveBeenCalledTimes(2));
  expect(Burnt.toast.mock.calls.map(([{ title }]) => title)).toEqual([
    "The purchase failed",
    "No purchase was found",
  ]);
  await AsyncStorage.setItem("plan", "lifetime");
  await tap("Restore purchase");
  await screen.findByText("Bought for life.");
});

test("Compress is free for one file: 2048 px at 0.8, or 1080p", async () => {
  await openApp("/tools/compress");
  for (const [name, made] of [
    ["tagged.heic", "tagged.jpg"],
    ["tagged.mov", "tagged.mp4"],
  ]) {
    await choose({ [name]: sample(name) });
    await tap("Compress");
    await screen.findByText(made);
  }
  expect(ImageManipulator.manipulate.mock.calls[0][1]).toEqual({ maxWidth: 2048, maxHeight: 2048 });
  expect(saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
  expect(Video.compress.mock.calls[0][1]).toEqual({ compressionMethod: "manual", maxSize: 1920 });
});

test("a ZIP password needs Pro, and is AES-256", async () => {
  await openApp("/tools/zip");
  await choose({ "plain.txt": "1" });
  await tap("Zip");
  await screen.findByText("plain.zip");

  await choose({ "secret.txt": "2" });
  await fireEvent.changeText(screen.getByLabelText("Password"), "sesame");
  await tap("Zip");
  await tap("Buy once, for life");
  await screen.findByText("secret.zip");
  expect(zipLibrary.zipFolder).toHaveBeenCalledTimes(1);
  expect(zipLibrary.zipFolderWithPassword.mock.calls.map((call) => call.slice(2, 4))).toEqual([
    ["sesame", "AES-256"],
  ]);
});

test("Unzip checks the size first, and names a wrong password", async () => {
  await openApp("/tools/unzip");
  await choose({ "locked.zip": "PK" });
  scene.phone.disk.capacity = scene.phone.disk.usedBytes + 4;
  await tap("Unzip");
  await screen.findByText("Not enough storage: locked.zip");
  expect(zipLibrary.unzipWithPassword).not.toHaveBeenCalled();

  scene.phone.disk.capacity = Number.POSITIVE_INFINITY;
  await fireEvent.changeText(screen.getByLabelText("Password"), "barley");
  await tap("Unzip");
  await screen.findByText("Wrong password: locked.zip");
  await fireEvent.changeText(screen.getByLabelText("Password"), "sesame");
  await tap("Unzip");
  await screen.findByText("1 file saved to Files");
  expect(inbox()).toEqual(["inside.txt"]);
});

test("Scan to PDF prints one inline picture a page", async () => {
  useCameraPermissions.mockReturnValue([{ granted: true }, jest.fn(), jest.fn()]);
  put("file:///cache/print.pdf", "%PDF");
  printToFileAsync.mockResolvedValue({ uri: "file:///cache/print.pdf" });
  await openApp("/tools/scan");
  for (const count of ["1 page", "2 pages", "3 pages"]) {
    await tap("Add page");
    await screen.findByText(count);
  }
  await tap("Remove the last page");
  await screen.findByText("2 pages");
  await tap("Back");
  await screen.findByText("Discard this scan?");
  await tap("Cancel");
  await tap("Save PDF");
  await screen.findByText("1 file saved to Files");

  const [[{ html, ...page }]] = printToFileAsync.mock.calls;
  expect(page).toEqual({ width: 595, height: 842 });
  expect(html.match(/src="[^"]*"/g)).toEqual(
    Array(2).fill('src="data:image/jpeg;base64,UEFHRQ=="'),
  );
  expect(inbox()).toEqual([expect.stringMatching(/^Scan .*\.pdf$/)]);
});

test("a denied camera disables scanning, and offers the settings", async () => {
  useCameraPermissions.mockReturnValue([{ granted: false }, jest.fn(), jest.fn()]);
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await openApp("/tools/scan");
  await tap("Open settings");
  expect(openSettings).toHaveBeenCalled();
  expect(screen.queryByText("Add page")).toBeNull();
});
