import type { Network } from "@dfs/core/ports/sockets";
import { ignore } from "@dfs/core/util/ignore";
import { requireNativeModule } from "expo";
import { addNetworkStateListener } from "expo-network";

interface Interface {
  name: string;
  /** IPv4. */
  address: string;
  prefixLength: number;
}

/** Ours, in modules/local-network. expo-network knows only the route to the internet. */
const localNetwork = requireNativeModule<{
  listInterfacesAsync(): Promise<Interface[]>;
  /** Android only. New sockets use that interface's network, or with null the usual routes. */
  routeThroughAsync(name: string | null): Promise<void>;
}>("LocalNetwork");

/** Wi-Fi, a hotspot, then cables. Any other name is cellular, a VPN or internal. */
const LAN_NAMES = [
  /^(wlan\d|wifi\d|en0$)/,
  /^(swlan|softap|ap|bridge)[_\d]/,
  /^(eth|en|rndis|ncm|usb)\d|^bt-pan/,
];
/** Switching a hotspot on or off raises no event. */
const POLL_MS = 3000;

async function lanInterfaces(): Promise<Interface[]> {
  const rank = ({ name }: Interface) => LAN_NAMES.findIndex((names) => names.test(name));
  const all = await localNetwork.listInterfacesAsync();
  return all.filter((one) => rank(one) >= 0).sort((a, b) => rank(a) - rank(b));
}

const addresses = async () => (await lanInterfaces()).map(({ address }) => address);

export const network: Network = {
  addresses,
  onChange(listener) {
    let known: string | undefined;
    let watching = true;
    // Android also reports each change of signal strength, so only other addresses count.
    const compare = (found: string[]) => {
      const changed = known !== undefined && known !== found.join();
      known = found.join();
      if (changed && watching) listener();
    };
    const check = () => void addresses().then(compare, ignore);
    const subscription = addNetworkStateListener(check);
    const timer = setInterval(check, POLL_MS);
    check();
    return () => {
      watching = false;
      subscription.remove();
      clearInterval(timer);
    };
  },
};

function subnetOf(address: string, prefixLength: number): number {
  const value = address.split(".").reduce((sum, part) => sum * 256 + Number(part), 0);
  return Math.floor(value / 2 ** (32 - prefixLength));
}

/**
 * On Wi-Fi without internet, Android sends new connections out over cellular. tcp-socket's own
 * `interface` option would tie the app to that Wi-Fi for good, and so break a later hotspot.
 */
export async function withRouteTo<Result>(host: string, dial: () => Promise<Result>) {
  const route = (await lanInterfaces()).find(
    ({ address, prefixLength }) => subnetOf(address, prefixLength) === subnetOf(host, prefixLength),
  );
  if (!route) return dial();
  await localNetwork.routeThroughAsync(route.name);
  try {
    return await dial();
  } finally {
    await localNetwork.routeThroughAsync(null);
  }
}
