import { base64 } from "@scure/base";
import type { Device, DevicesApi, Nearby } from "../api/devices";
import { cleanName, fingerprintOf, type Peer } from "../channel/identity";
import { DEVICE_NAME_KEY } from "../engine-context";
import { Failure, toFailure } from "../failure";
import { connectLink, formatAddress, parseAddress } from "./address";
import type { DeviceRow } from "./known-devices";
import type { Neighbourhood } from "./neighbourhood";
import { askToPair } from "./pairing";

export interface DeviceHooks {
  onUnpair(deviceId: string): Promise<void>;
  onRefresh(): void;
}

export function createDevicesApi(nearby: Neighbourhood, hooks: DeviceHooks): DevicesApi {
  const { context, known, dialer, presence } = nearby;
  const { self, platform, settings } = context;

  const deviceOf = ({ alias, host, port, ...row }: DeviceRow, online: boolean): Device => ({
    ...row,
    name: alias ?? row.name,
    fingerprint: fingerprintOf(context.crypto, base64.decode(row.publicKey)),
    online,
    address: host && port ? formatAddress({ host, port }) : null,
  });
  const onlineDevice = (peer: Peer) =>
    deviceOf(known.describe(peer, dialer.lastContact(peer.id)?.address), true);
  const stored = (id: string) => {
    const row = known.get(id);
    if (!row) throw new Failure("not-found");
    return row;
  };

  return {
    async nearby(): Promise<Nearby> {
      const hosts = await platform.network.addresses();
      const devices = new Map(known.trusted().map((row) => [row.id, deviceOf(row, false)]));
      for (const peer of presence.online()) devices.set(peer.id, onlineDevice(peer));
      devices.delete(self.id);
      const { name, port } = self.profile;
      const [host] = hosts;
      return {
        self: {
          id: self.id,
          name,
          platform: platform.kind,
          fingerprint: self.fingerprint,
          port: port || null,
          hosts,
          connectLink: host && port ? connectLink({ host, port }, self.fingerprint) : null,
        },
        devices: [...devices.values()].sort(byRank),
        unreachable: presence.unreachableNames(),
        discoveryDenied: nearby.isDiscoveryDenied,
      };
    },

    async connect(typed) {
      const { fingerprint, ...address } = parseAddress(typed);
      const isExpected = (peer: Peer) => !fingerprint || peer.fingerprint === fingerprint;
      const channel = await dialer.callAddress(address, "presence", isExpected).catch((error) => {
        const { code } = toFailure(error);
        const isTelling = code === "update-needed" || code === "wrong-device";
        throw new Failure(isTelling ? code : "unreachable", formatAddress(address));
      });
      presence.hold(channel);
      return onlineDevice(channel.peer);
    },

    pair: (deviceId) => askToPair(nearby, deviceId),

    async unpair(deviceId) {
      known.update(stored(deviceId).id, {
        trusted: false,
        paired: false,
        oneTap: false,
        alias: null,
      });
      await hooks.onUnpair(deviceId);
    },

    async rename(deviceId, name) {
      known.update(stored(deviceId).id, { alias: cleanName(name) || null });
    },

    async setOneTap(deviceId, on) {
      known.update(deviceId, { oneTap: on && stored(deviceId).paired });
    },

    async renameSelf(typed) {
      const name = cleanName(typed);
      if (!name) throw new Failure("bad-name");
      settings.write(DEVICE_NAME_KEY, name);
      self.profile.name = name;
      nearby.announce();
      presence.tellName();
      nearby.changed.emit();
    },

    async refresh() {
      await nearby.refresh();
      hooks.onRefresh();
    },
  };
}

function byRank(a: Device, b: Device): number {
  return (
    Number(b.paired) - Number(a.paired) ||
    Number(b.online) - Number(a.online) ||
    (a.name.toLowerCase() + a.id < b.name.toLowerCase() + b.id ? -1 : 1)
  );
}
