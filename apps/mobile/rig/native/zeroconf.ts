import { createNodeDiscovery } from "@dfs/computer/platform/discovery";
import type { Cancel } from "@dfs/core/ports/clock";
import { SERVICE_TYPE } from "@dfs/core/ports/discovery";
import { deviceEvents, handset } from "../handset";

/** The system probes the network for a clash before it registers a name. */
const REGISTER_MS = 250;

const android = handset.os === "android";
const multicast = createNodeDiscovery(handset.bind);
const registered = new Map<string, Cancel>();
let stopSearch: Cancel | undefined;

function expectOurs(type: string, protocol: string) {
  if (type !== SERVICE_TYPE || protocol !== "tcp") throw new Error(`_${type}._${protocol}`);
}

/** react-native-zeroconf's native half, over real multicast DNS. */
export const zeroconf = {
  scan(type: string, protocol: string) {
    expectOurs(type, protocol);
    zeroconf.stop();
    if (!handset.localNetworkAllowed) {
      const refusal =
        '{\n    NSNetServicesErrorCode = "-72008";\n    NSNetServicesErrorDomain = 10;\n}';
      if (!android) setImmediate(() => deviceEvents.emit("RNZeroconfError", refusal));
      return;
    }
    // A service is resolved once per search, however often it speaks.
    const resolved = new Set<string>();
    stopSearch = multicast.browse({
      onSighting({ hosts, port, txt }) {
        const name = JSON.stringify([hosts, port, txt]);
        if (resolved.has(name)) return;
        resolved.add(name);
        const addresses = android ? hosts.slice(0, 1) : ["fe80::1", ...hosts];
        deviceEvents.emit("RNZeroconfResolved", { name, addresses, port, txt });
      },
      onDenied() {},
    });
  },

  stop() {
    stopSearch?.();
    stopSearch = undefined;
  },

  registerService(
    type: string,
    protocol: string,
    _domain: string,
    asked: string,
    port: number,
    txt: Record<string, string>,
  ) {
    expectOurs(type, protocol);
    // iOS reads TXT values as ASCII, and drops any other.
    const ascii = Object.entries(txt).filter(([, value]) => /^[ -~]*$/.test(value));
    setTimeout(() => {
      const name = registered.has(asked) ? `${asked} (2)` : asked;
      const announcement = { instance: name, port, txt: Object.fromEntries(ascii) };
      registered.set(name, multicast.publish(announcement));
      deviceEvents.emit("RNZeroconfServiceRegistered", { name, port, txt });
    }, REGISTER_MS);
  },

  /** Does nothing for a name that is not registered yet. */
  unregisterService(name: string) {
    registered.get(name)?.();
    registered.delete(name);
  },
};
