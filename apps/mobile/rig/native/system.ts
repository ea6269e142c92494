import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { currentLinks, watchLinks } from "@dfs/computer/platform/network";
import { deviceEvents, handset, type Interface, recorded, subscribe } from "../handset";

const android = handset.os === "android";
/** Outside the app's container: the iOS keychain outlives an uninstall. */
const keychain = join(handset.home, "keychain");

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock, this device only",
  async getValueWithKeyAsync(key: string) {
    return existsSync(join(keychain, key)) ? readFileSync(join(keychain, key), "utf8") : null;
  },
  async setValueWithKeyAsync(value: string, key: string, options: object) {
    if (value.length > 2048) throw new Error("The value is too large for the keychain");
    await recorded("setSecret")(key, options);
    mkdirSync(keychain, { recursive: true });
    writeFileSync(join(keychain, key), value, { mode: 0o600 });
  },
};

/** Listed before Wi-Fi, and never to be offered to others. The addresses are for documentation. */
const NOT_LAN: Interface[] = [
  { name: android ? "rmnet_data0" : "pdp_ip0", address: "198.51.100.7", prefixLength: 30 },
  { name: android ? "tun0" : "utun3", address: "203.0.113.7", prefixLength: 32 },
];

export const localNetwork = {
  async listInterfacesAsync(): Promise<Interface[]> {
    const wifi = currentLinks(handset.bind).map(({ address, prefix }, at) => ({
      name: `${android ? "wlan" : "en"}${at}`,
      address,
      prefixLength: prefix,
    }));
    return [...NOT_LAN, ...(handset.interfaces ?? wifi)];
  },
  async routeThroughAsync(name: string | null) {
    if (!android) throw new Error("routeThroughAsync is not a function");
    handset.routedThrough = name;
  },
};

watchLinks(handset.bind, () => deviceEvents.emit("onNetworkStateChanged", {}));

export const expoNetwork = { addListener: subscribe };

export const device = android
  ? { deviceName: "Blue phone", modelName: "Pixel 8" }
  : { deviceName: "iPhone", modelName: "iPhone 15" };

export const keepAwake = {
  activate: recorded("keepScreenOn"),
  deactivate: recorded("letScreenSleep"),
};
