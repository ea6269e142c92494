import { Failure } from "../failure";
import type { Announcement, Browsing, Discovery } from "../ports/discovery";
import type { Network, Socket, Sockets } from "../ports/sockets";
import { Emitter } from "../util/emitter";
import type { FakeClock } from "./fake-clock";
import type { Life } from "./life";
import { MemorySocket } from "./memory-socket";

/** A device's place on the network. Tests change its fields. */
export class Station {
  /** While false, nothing gets in or out, and nobody is told. */
  isUp = true;
  readonly listeners = new Map<number, { life: Life; onSocket(socket: Socket): void }>();
  readonly changed = new Emitter();

  constructor(public host: string) {}
}

/** An in-memory LAN with settable drops and delays. */
export class MemoryNetwork {
  delayMs = 1;
  bytesPerMs = 50_000;
  hasMulticast = true;
  /** Devices hear each other's announcements but cannot connect. */
  isolatesClients = false;
  bytesCarried = 0;
  /** Sees each write, and returns the pieces that arrive in its place. */
  tamper: ((bytes: Uint8Array, from: MemorySocket) => Uint8Array[]) | undefined;
  readonly sockets = new Set<MemorySocket>();

  private readonly stations: Station[] = [];
  private readonly announced = new Set<{ station: Station; announcement: Announcement }>();
  private readonly browsers = new Set<{ station: Station; life: Life; browsing: Browsing }>();
  private nextPort = 50_000;
  private nextHost = 1;

  constructor(readonly clock: FakeClock) {}

  addStation(): Station {
    const station = new Station(this.newHost());
    this.stations.push(station);
    return station;
  }

  /** Its connections go silent, as they do when a router hands out a new address. */
  readdress(station: Station): void {
    station.host = this.newHost();
    station.changed.emit();
  }

  resetConnections(): void {
    for (const socket of [...this.sockets]) socket.close();
  }

  portsFor(
    station: Station,
    life: Life,
  ): { sockets: Sockets; network: Network; discovery: Discovery } {
    return {
      sockets: {
        listen: async (wanted, onSocket) => {
          const port = wanted || this.nextPort++;
          if (station.listeners.has(port)) throw new Failure("port-taken", String(port));
          station.listeners.set(port, { life, onSocket });
          const close = held(life, "listener", () => station.listeners.delete(port));
          return { port, close: async () => close() };
        },
        connect: async ({ host, port }, timeoutMs) => {
          await life.sleep(2 * this.delayMs);
          const target = this.stations.find((other) => other.host === host);
          if (!target?.isUp || !station.isUp || this.isolatesClients) {
            await life.sleep(timeoutMs);
            throw new Failure("unreachable");
          }
          const listener = target.listeners.get(port);
          if (!listener) throw new Failure("unreachable");
          const near = new MemorySocket(this, station, life, host);
          const far = new MemorySocket(this, target, listener.life, station.host);
          near.other = far;
          far.other = near;
          listener.onSocket(far);
          return near;
        },
      },
      network: {
        addresses: async () => (station.isUp ? [station.host] : []),
        onChange: (listener) => held(life, "network watch", station.changed.subscribe(listener)),
      },
      discovery: {
        publish: (announcement) => this.join(this.announced, { station, announcement }, life),
        browse: (browsing) => this.join(this.browsers, { station, life, browsing }, life),
      },
    };
  }

  private newHost(): string {
    return `192.0.2.${this.nextHost++}`;
  }

  /** Each browser hears of each announcement once, as on a phone. */
  private join<T extends object>(group: Set<T>, member: T, life: Life) {
    group.add(member);
    for (const browser of this.browsers) {
      for (const entry of this.announced) {
        const isNew = [browser, entry].some((one: object) => one === member);
        if (!isNew || !this.hasMulticast || !entry.station.isUp || !browser.station.isUp) continue;
        const { port, txt } = entry.announcement;
        this.clock.after(50, () => {
          if (!this.browsers.has(browser)) return;
          browser.browsing.onSighting({ hosts: [entry.station.host], port, txt });
        });
      }
    }
    return held(life, "discovery", () => group.delete(member));
  }
}

function held(life: Life, kind: string, undo: () => unknown): () => void {
  const release = life.hold(kind, undo);
  let isDone = false;
  return () => {
    release();
    if (!isDone) undo();
    isDone = true;
  };
}
