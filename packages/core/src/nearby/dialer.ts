import type { Channel, ChannelMode } from "../channel/channel";
import { openChannel } from "../channel/handshake";
import type { Peer } from "../channel/identity";
import type { EngineContext } from "../engine-context";
import { Failure, toFailure } from "../failure";
import type { Address, Socket } from "../ports/sockets";
import { Emitter } from "../util/emitter";
import { formatAddress } from "./address";
import type { KnownDevices } from "./known-devices";
import type { OpenSockets } from "./open-sockets";

const CONNECT_MS = 3000;
const ADDRESSES_PER_DEVICE = 6;
const MAX_DEVICES = 2048;

export interface Contact {
  peer: Peer;
  /** Where it listens, if it does. */
  address: Address | undefined;
}

/** Calls devices by id, at each address that they were last seen or announced at. */
export class Dialer {
  /** A key has answered or called. */
  readonly contacts = new Emitter<Contact>();
  private readonly proven = new Map<string, Contact>();
  private readonly hinted = new Map<string, Address[]>();

  constructor(
    private readonly context: EngineContext,
    private readonly known: KnownDevices,
    private readonly sockets: OpenSockets,
  ) {}

  lastContact(id: string): Contact | undefined {
    return this.proven.get(id);
  }

  /** Returns whether any of the addresses is new. */
  hint(id: string, addresses: Address[]): boolean {
    const earlier = this.hinted.get(id) ?? [];
    const all = distinct([...addresses, ...earlier]);
    setNewest(this.hinted, id, all.slice(0, ADDRESSES_PER_DEVICE));
    return all.length > earlier.length;
  }

  private addressesOf(id: string): Address[] {
    const { host, port } = this.known.get(id) ?? {};
    const proven = this.proven.get(id)?.address;
    return distinct([
      ...(proven ? [proven] : []),
      ...(this.hinted.get(id) ?? []),
      ...(host && port ? [{ host, port }] : []),
    ]);
  }

  /** Tries all of its addresses at once. Another key at one of them learns nothing. */
  async call(id: string, mode: ChannelMode): Promise<Channel> {
    const tried = this.addressesOf(id);
    try {
      return await this.callAny(id, tried, mode);
    } catch (error) {
      // A device that has just moved is often announced while its old address times out.
      const learnt = distinct([...tried, ...this.addressesOf(id)]).slice(tried.length);
      if (learnt.length === 0) throw error;
      return this.callAny(id, learnt, mode);
    }
  }

  private callAny(id: string, addresses: Address[], mode: ChannelMode): Promise<Channel> {
    return new Promise((resolve, reject) => {
      let failure = new Failure("unreachable");
      let isTaken = false;
      const isExpected = (peer: Peer) => peer.id === id && !isTaken;
      const attempts = addresses.map(async (address) => {
        try {
          const channel = await this.callAddress(address, mode, isExpected);
          if (isTaken) channel.close();
          isTaken = true;
          resolve(channel);
        } catch (error) {
          if (toFailure(error).code === "update-needed") failure = toFailure(error);
        }
      });
      void Promise.all(attempts).then(() => reject(failure));
    });
  }

  async callAddress(
    address: Address,
    mode: ChannelMode,
    isExpected: (peer: Peer) => boolean,
  ): Promise<Channel> {
    const socket: Socket = await this.context.platform.sockets.connect(address, CONNECT_MS);
    const open = () => openChannel(socket, this.context.self, { mode, isExpected });
    const channel = await this.sockets.track(socket, open);
    this.met({ peer: channel.peer, address });
    return channel;
  }

  /** For a channel that the other side opened. */
  answered({ peer }: Channel): void {
    this.met({ peer, address: peer.port > 0 ? { host: peer.host, port: peer.port } : undefined });
  }

  /** Stores the device, so that it can be called again after a restart. */
  remember(peer: Peer, changes?: Parameters<KnownDevices["remember"]>[2]): void {
    this.known.remember(peer, this.proven.get(peer.id)?.address, changes);
  }

  private met({ peer, address }: Contact): void {
    setNewest(this.proven, peer.id, {
      peer,
      address: address ?? this.proven.get(peer.id)?.address,
    });
    try {
      if (this.known.of(peer)) this.remember(peer);
    } catch {
      // A full disk must not keep a device from being reached.
    }
    this.contacts.emit({ peer, address });
  }
}

function distinct(addresses: Address[]): Address[] {
  return [...new Map(addresses.map((address) => [formatAddress(address), address])).values()];
}

/** Keys are free to make, so the oldest entry gives way. */
function setNewest<T>(map: Map<string, T>, id: string, value: T): void {
  map.delete(id);
  map.set(id, value);
  const [oldest] = map.keys();
  if (map.size > MAX_DEVICES && oldest) map.delete(oldest);
}
