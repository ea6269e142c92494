import { fromUtf8 } from "@dfs/core/util/bytes";
import { COLORS } from "@dfs/view/tokens";
import { act, screen, waitFor } from "@testing-library/react-native";
import { CameraView, useCameraPermissions } from "expo-camera";
import * as Clipboard from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { Directory } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import * as MediaLibrary from "expo-media-library";
import { Linking, Platform } from "react-native";
import { pickDirectory } from "@/platform/system-pickers";
import { clearSelection } from "@/stores/selection-store";
import { openApp, setUpScene, tap } from "@/testing/phone";

jest.mock("expo-camera", () => ({
  CameraView: jest.fn(() => null),
  useCameraPermissions: jest.fn(),
}));

let isDiscoveryDenied = false;
const scene = setUpScene((platform) => ({
  ...platform,
  discovery: {
    ...platform.discovery,
    browse(browsing) {
      if (isDiscoveryDenied) browsing.onDenied();
      return platform.discovery.browse(browsing);
    },
  },
  media: {
    toJpeg: async (_from, to) => scene.phone.disk.put(to, "small"),
    toMp4: async (_from, to) => scene.phone.disk.put(to, "short"),
  },
}));

beforeEach(() => {
  scene.app.subscribe((event) => {
    if (event.type !== "questions") return;
    for (const { id } of event.questions) scene.app.api.questions.answer(id, true);
  });
  scene.laptop.disk.delete("/inbox");
});

afterEach(async () => {
  await clearSelection();
  jest.restoreAllMocks();
});

const allowPhotos = (granted) =>
  MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted });

async function openSend() {
  await openApp();
  await tap(/Kitchen laptop.*Online/);
}

/** Sends the selection, and returns what the laptop then has. */
async function sendAndLook() {
  await tap("Send");
  await screen.findByText("Delivered");
  const files = Object.entries(scene.laptop.disk.tree("/inbox"));
  return Object.fromEntries(files.map(([path, bytes]) => [path, fromUtf8(bytes)]));
}

test("the classes come out in pixels and theme colours on a phone", async () => {
  await openApp();
  expect(screen.getByRole("heading", { name: "Home" })).toHaveStyle({
    fontSize: 20,
    lineHeight: 26,
    color: COLORS.light.text.toLowerCase(),
  });
  expect(screen.getByRole("button", { name: "Send" })).toHaveStyle({
    minHeight: 48,
    borderRadius: 12,
    backgroundColor: COLORS.light.accent.toLowerCase(),
  });
  expect(screen.root.queryAll((node) => node.props.role === "main")[0]).toHaveStyle({
    flexGrow: 1,
    paddingTop: 0,
  });
});

test("on iOS a live photo goes as its original still and clip, and the picker's copies are deleted", async () => {
  allowPhotos(true);
  scene.phone.disk.put("/cache/1.heic", "still");
  scene.phone.disk.put("/cache/1.mov", "clip");
  const pairedVideoAsset = { uri: "/cache/1.mov", fileName: "IMG_7.MOV" };
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "/cache/1.heic", fileName: "IMG_7.HEIC", pairedVideoAsset }],
  });

  await openSend();
  await tap("Choose photos and videos");
  await screen.findByText("Live photo · 9 B");
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      quality: 1,
      preferredAssetRepresentationMode: "current",
      mediaTypes: expect.arrayContaining(["livePhotos"]),
    }),
  );
  expect(await sendAndLook()).toEqual({ "IMG_7.HEIC": "still", "IMG_7.MOV": "clip" });
  await waitFor(() => expect(scene.phone.disk.tree("/cache")).toEqual({}));
});

test("on Android the grid sends the library's own file, and leaves it there", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  allowPhotos(true);
  scene.phone.disk.put("/DCIM/a.jpg", "with location");
  const found = [{ id: "content://media/1", filename: "a.jpg", mediaType: "image" }];
  MediaLibrary.Query.mockImplementation(() => {
    let from = 0;
    const query = {
      within: () => query,
      orderBy: () => query,
      limit: () => query,
      offset(offset) {
        from = offset;
        return query;
      },
      exeForMetadata: async () => found.slice(from),
    };
    return query;
  });
  MediaLibrary.Asset.mockImplementation(() => ({ getUri: async () => "/DCIM/a.jpg" }));

  await openSend();
  await tap("Choose photos and videos");
  await tap("a.jpg", "checkbox");
  await tap("Add 1 item");
  expect(await sendAndLook()).toEqual({ "a.jpg": "with location" });
  expect(Object.keys(scene.phone.disk.tree("/DCIM"))).toEqual(["a.jpg"]);
});

test("a denied photo permission offers Settings, and says what Android's picker removes", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  allowPhotos(false);
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await openSend();
  await tap("Choose photos and videos");
  await screen.findByText(/removes the location/);
  await tap("Open settings");
  await waitFor(() => expect(openSettings).toHaveBeenCalled());

  scene.phone.disk.put("/cache/9.mp4", "video");
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "/cache/9.mp4", fileName: "walk.webm" }],
  });
  await tap("Choose photos and videos");
  await tap("Use that picker");
  expect(await sendAndLook()).toEqual({ "walk.webm": "video" });
});

test("a document goes under its display name, along with the clipboard, and Compress shrinks a video", async () => {
  scene.phone.disk.put("/provider/1234", "pages");
  scene.phone.disk.put("/provider/5678", "\0\0\0\x14ftypisom\0\0\0\0isom and a long film");
  const assets = [
    { uri: "/provider/1234", name: "a.pdf" },
    { uri: "/provider/5678", name: "b.mp4" },
  ];
  getDocumentAsync.mockResolvedValue({ assets });
  jest.spyOn(Clipboard, "hasStringAsync").mockResolvedValue(true);
  jest.spyOn(Clipboard, "getStringAsync").mockResolvedValue("copied words");

  await openSend();
  await tap("Files", "tab");
  await tap("Choose files");
  await tap("Text", "tab");
  await tap("Add from clipboard");
  await screen.findByText("3 items");
  await tap(/Compress/, "switch");
  expect(await sendAndLook()).toEqual({
    "a.pdf": "pages",
    "b.mp4": "short",
    "Text.txt": "copied words",
  });
});

test.each([
  ["file:///private/var/Trip%202026/", "Trip 2026"],
  ["file:///private/var/home:notes/", "home:notes"],
  ["content://com.android.externalstorage.documents/tree/primary%3ADCIM%2FCamera/", "Camera"],
  ["content://com.android.externalstorage.documents/tree/1A2B-3C4D%3AMusic", "Music"],
  [
    "content://com.android.providers.downloads.documents/tree/raw%3A%2Fstorage%2FDownload%2FMaps",
    "Maps",
  ],
  ["content://com.example.cloud/tree/acc%3D1%3Bdoc%3D77", "Folder"],
])("the folder %s is called %s", async (uri, name) => {
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue({ uri });
  expect(await pickDirectory("Folder")).toEqual({ uri, name });
});

test("scanning a device's code opens Send for it", async () => {
  useCameraPermissions.mockReturnValue([{ granted: true }, jest.fn(), jest.fn()]);
  CameraView.mockReturnValue(null);
  const { self } = await scene.laptop.api.devices.nearby();
  await openApp("/connect");
  await tap("Scan a code");
  await act(() => CameraView.mock.lastCall[0].onBarcodeScanned({ data: self.connectLink }));
  expect(await screen.findByText("To Kitchen laptop")).toBeVisible();
});

test("a denied camera turns scanning off, and typing still works", async () => {
  useCameraPermissions.mockReturnValue([{ granted: false }, jest.fn(), jest.fn()]);
  await openApp("/connect");
  await tap("Scan a code");
  expect(await screen.findByText("Camera access is off")).toBeVisible();
  expect(screen.getByLabelText("Address")).toBeEnabled();
});

test("Home asks for Wi-Fi when there is none", async () => {
  await openApp();
  scene.phone.station.isUp = false;
  scene.phone.station.changed.emit();
  await scene.world.clock.advance(20_000);
  expect(await screen.findByText("Connect to Wi-Fi to find nearby devices")).toBeVisible();
  scene.phone.station.isUp = true;
  scene.phone.station.changed.emit();
  await screen.findByText("Visible");
});

test("a denied local network explains that discovery is off, and offers a QR code", async () => {
  isDiscoveryDenied = true;
  await scene.app.api.devices.refresh();
  await openApp();
  await screen.findByText("Discovery is off");
  await tap("Use a QR code");
  expect(await screen.findByLabelText("QR code")).toBeVisible();
  expect(screen.getByText(/an iPhone cannot host in the background/)).toBeVisible();
});
