import { existsSync } from "node:fs";
import { BlockList, isIPv4 } from "node:net";
import { type NetworkInterfaceInfo, networkInterfaces } from "node:os";
import type { Cancel } from "@dfs/core/ports/clock";
import type { Network } from "@dfs/core/ports/sockets";

/** One IPv4 address of this computer. */
export interface Link {
  address: string;
  prefix: number;
  /** A VPN or a mobile network, where nothing is announced. */
  remote: boolean;
}

type Interfaces = NodeJS.Dict<NetworkInterfaceInfo[]>;

const POLL_MS = 1000;
const NO_HARDWARE_ADDRESS = "00:00:00:00:00:00";

const WIFI = /^(wl|wi-?fi|wireless|ap\d)/i;
const VIRTUAL =
  /^(docker|br-|virbr|veth|vmnet|vboxnet|lx[cd]br|podman|cni|flannel|bridge\d)|vmware|virtualbox/i;
const REMOTE =
  /^(u?tun|tap|wg|ppp|ipsec|zt|ww|rmnet|pdp_ip)|vpn|tailscale|wireguard|zerotier|nordlynx|cellular/i;

function rankOf(name: string, info: NetworkInterfaceInfo, remote: boolean): number {
  if (remote) return 4;
  if (VIRTUAL.test(name)) return 3;
  // Self-assigned, as on a direct cable or a Wi-Fi that gave no address.
  if (info.address.startsWith("169.254.")) return 2;
  return WIFI.test(name) || existsSync(`/sys/class/net/${name}/wireless`) ? 0 : 1;
}

function prefixOf(info: NetworkInterfaceInfo): number {
  return Number(info.cidr?.split("/")[1] ?? 32);
}

/** Wi-Fi, then cables, then containers and virtual machines, then VPNs and mobile networks. */
export function rankLinks(interfaces: Interfaces, bind?: string): Link[] {
  if (bind?.startsWith("127.")) return [{ address: bind, prefix: 8, remote: false }];
  return Object.entries(interfaces)
    .flatMap(([name, infos = []]) => infos.map((info) => ({ name, info })))
    .filter(({ info }) => (bind ? info.address === bind : info.family === "IPv4" && !info.internal))
    .map(({ name, info }) => {
      const remote = !bind && (REMOTE.test(name) || info.mac === NO_HARDWARE_ADDRESS);
      const link = { address: info.address, prefix: prefixOf(info), remote };
      return { link, rank: rankOf(name, info, remote) };
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ link }) => link);
}

export function currentLinks(bind?: string): Link[] {
  return rankLinks(networkInterfaces(), bind);
}

export function isOwnAddress(address: string): boolean {
  return isIPv4(address) && currentLinks(address).length > 0;
}

export function isOnLink(link: Link, address: string): boolean {
  const subnet = new BlockList();
  subnet.addSubnet(link.address, link.prefix);
  return subnet.check(address);
}

/** No system tells Node of a change, so this looks once a second. */
export function watchLinks(bind: string | undefined, listener: () => void): Cancel {
  const describe = () => JSON.stringify(currentLinks(bind));
  let known = describe();
  const timer = setInterval(() => {
    const now = describe();
    if (now === known) return;
    known = now;
    listener();
  }, POLL_MS).unref();
  return () => clearInterval(timer);
}

export function createNodeNetwork(bind?: string): Network {
  return {
    addresses: async () => currentLinks(bind).map((link) => link.address),
    onChange: (listener) => watchLinks(bind, listener),
  };
}
