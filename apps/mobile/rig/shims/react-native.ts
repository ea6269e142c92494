import { handset, recorded, subscribe } from "../handset";
import { quickBase64 } from "../native/base64";
import { notifications, registerHeadlessTask } from "../native/notifications";
import { tcpSockets } from "../native/tcp-sockets";
import { zeroconf } from "../native/zeroconf";

export const Platform = {
  OS: handset.os,
  Version: handset.os === "android" ? handset.apiLevel : "26.0",
  constants: { reactNativeVersion: { major: 0, minor: 88 } },
  select: (choices: Record<string, unknown>) => choices[handset.os] ?? choices.default,
};

export const NativeModules: Record<string, object> = {
  TcpSockets: tcpSockets,
  RNZeroconf: zeroconf,
  QuickBase64: quickBase64,
  NotifeeApiModule: notifications,
  RNZipArchive: {},
};

const findModule = (name: string) => NativeModules[name];
export const TurboModuleRegistry = { get: findModule, getEnforcing: findModule };

export const DeviceEventEmitter = { addListener: subscribe };

export class NativeEventEmitter {
  addListener = subscribe;
}

export const AppState = {
  get currentState() {
    return handset.appState;
  },
  addEventListener: (_change: "change", listener: (state: string) => void) =>
    subscribe("appState", listener),
};

export const AppRegistry = { registerHeadlessTask };

export const PermissionsAndroid = {
  check: async () => handset.localNetworkAllowed,
  async request(permission: string) {
    await recorded("requestPermission")(permission);
    handset.localNetworkAllowed = handset.grantsPermissions;
    return handset.grantsPermissions ? "granted" : "denied";
  },
};

export const Image = {};
