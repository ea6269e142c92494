import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { SERVICE_TYPE } from "@dfs/core/ports/discovery";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

const require = createRequire(import.meta.url);
const { AndroidConfig } = require("expo/config-plugins");
const plist = require("@expo/plist").default;

const APP = fileURLToPath(new URL("..", import.meta.url));
const copy = mkdtempSync(join(tmpdir(), "dfs-prebuild-"));
const read = (path) => readFileSync(join(copy, path), "utf8");

function expo(program, args, cwd) {
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const command = [require.resolve(`expo/bin/${program}`), ...args];
  return execFileSync(process.execPath, command, { cwd, env, encoding: "utf8", stdio: "pipe" });
}

const linked = (command, platform) =>
  JSON.parse(expo("autolinking", [command, "--platform", platform, "--json"], APP));

beforeAll(() => {
  for (const name of ["app.config.ts", "package.json", "plugins", "assets"]) {
    cpSync(join(APP, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(APP, "../../node_modules"), join(copy, "node_modules"));
  expo("cli", ["prebuild", "--no-install"], copy);
});

afterAll(() => rmSync(copy, { recursive: true, force: true }));

describe("the Android project", () => {
  const nameOf = (element) => element.$["android:name"];
  const manifestAt = async (folder) =>
    (await AndroidConfig.Manifest.readAndroidManifestAsync(join(folder, "AndroidManifest.xml")))
      .manifest;
  const ownManifest = () => manifestAt(join(copy, "android/app/src/main"));

  it("asks, with all its libraries, only for the permissions that are used", async () => {
    const libraries = [
      ...linked("resolve", "android").modules.flatMap((it) => it.projects ?? []),
      ...Object.values(linked("react-native-config", "android").dependencies).map(
        (it) => it.platforms.android,
      ),
    ]
      .map((it) => join(it?.sourceDir ?? "", "src/main"))
      .filter((folder) => existsSync(join(folder, "AndroidManifest.xml")));
    expect(libraries.join()).toContain("react-native-zeroconf");
    expect(libraries.join()).toContain("expo-network");

    const manifests = [await ownManifest(), ...(await Promise.all(libraries.map(manifestAt)))];
    const all = manifests.flatMap((manifest) => manifest["uses-permission"] ?? []);
    const removed = all.filter((it) => it.$["tools:node"] === "remove").map(nameOf);
    const merged = new Set(all.map(nameOf).filter((name) => !removed.includes(name)));
    expect([...merged].map((name) => name.replace("android.permission.", "")).sort()).toEqual([
      "ACCESS_LOCAL_NETWORK",
      "ACCESS_MEDIA_LOCATION",
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "CAMERA",
      "CHANGE_WIFI_MULTICAST_STATE",
      "DETECT_SCREEN_CAPTURE",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_CONNECTED_DEVICE",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "READ_MEDIA_VIDEO",
      "READ_MEDIA_VISUAL_USER_SELECTED",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "WAKE_LOCK",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("lets no library limit the photo permission to one Android version", async () => {
    const photos = (await ownManifest())["uses-permission"].filter((it) =>
      nameOf(it).endsWith("READ_MEDIA_IMAGES"),
    );
    expect(photos.map((it) => it.$["tools:node"])).toEqual(["replace"]);
  });

  it("declares the foreground service's type, and has its icon", async () => {
    const [{ service }] = (await ownManifest()).application;
    expect(service.map((it) => it.$)).toMatchObject([
      { "android:foregroundServiceType": "connectedDevice", "android:exported": "false" },
    ]);
    expect(read("android/app/src/main/res/drawable/notification_icon.xml")).toContain("<vector");
  });

  it("leaves the libraries' classes whole in a release build", () => {
    expect(read("android/gradle.properties").match(/enableMinifyInReleaseBuilds=.*/g)).toEqual([
      "enableMinifyInReleaseBuilds=false",
    ]);
  });

  it("allows no backup and no copy to a new phone", async () => {
    expect((await ownManifest()).application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/no_backup",
    });
    expect(read("android/app/src/main/res/xml/no_backup.xml")).toContain("<device-transfer>");
  });

  it("rotates, and takes one or many items of any type from the share sheet", async () => {
    const [activity] = (await ownManifest()).application[0].activity;
    const typesOf = (action) =>
      activity["intent-filter"]
        .find((filter) => nameOf(filter.action[0]) === `android.intent.action.${action}`)
        .data.map((data) => data.$["android:mimeType"]);
    expect(typesOf("SEND")).toContain("*/*");
    expect(typesOf("SEND_MULTIPLE")).toContain("*/*");
    expect(activity.$["android:screenOrientation"]).toBe("unspecified");
  });
});

describe("the iOS project", () => {
  const info = () => plist.parse(read("ios/DeviceFileSharing/Info.plist"));

  it("may search for the app's own Bonjour service", () => {
    expect(info().NSBonjourServices).toContain(`_${SERVICE_TYPE}._tcp`);
  });

  it("gives a reason for each permission that is used, and asks for no other", () => {
    const reasons = Object.keys(info()).filter((key) => key.endsWith("UsageDescription"));
    expect(reasons.sort()).toEqual([
      "NSCameraUsageDescription",
      "NSFaceIDUsageDescription",
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
    for (const key of reasons) expect(info()[key]).not.toContain("PRODUCT_NAME");
    expect(info().UIBackgroundModes).toBeUndefined();
  });

  it("runs on tablets, and rotates", () => {
    expect(read("ios/DeviceFileSharing.xcodeproj/project.pbxproj")).toContain('FAMILY = "1,2"');
    expect(info().UISupportedInterfaceOrientations).toHaveLength(4);
  });

  it("has a share extension for many files, text and links, in the app's group", () => {
    const extension = plist.parse(read("ios/SendtoaDevice/ShareExtension-Info.plist"));
    expect(extension.NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toMatchObject({
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
      NSExtensionActivationSupportsImageWithMaxCount: 1000,
      NSExtensionActivationSupportsMovieWithMaxCount: 1000,
      NSExtensionActivationSupportsFileWithMaxCount: 1000,
    });
    expect(extension.AppGroupIdentifier).toBe(info().AppGroupIdentifier);
    expect(read("ios/DeviceFileSharing/DeviceFileSharing.entitlements")).toContain(
      extension.AppGroupIdentifier,
    );
  });
});

it.each(["android", "apple"])("links the app's own native modules on %s", (platform) => {
  const modules = JSON.stringify(linked("resolve", platform));
  expect(modules).toContain("LocalNetworkModule");
  expect(modules).toContain("FoldersModule");
});
