import { base64 } from "@scure/base";
import type { Pick } from "../api/drafts";
import type { EngineEvent } from "../api/events";
import type { Question } from "../api/questions";
import type { Transfer } from "../api/transfers";
import { createEngine, type Engine, type StartOptions } from "../engine";
import type { AppCrypto } from "../ports/crypto";
import type { Platform } from "../ports/platform";
import { baseName } from "../transfer/paths";
import { hasEnded } from "../transfer/status";
import { snapshotOf } from "../transfer/transfer-record";
import { type Transport, transportOf } from "../transport";
import { FakeClock } from "./fake-clock";
import { Life } from "./life";
import { createMemoryDatabase } from "./memory-database";
import { MemoryDisk } from "./memory-disk";
import { MemoryNetwork, type Station } from "./memory-network";
import { seededCrypto } from "./test-crypto";

export const INBOX = "/inbox";

/** Devices that run the real engine over in-memory ports and a fake clock. */
export class World {
  readonly clock = new FakeClock();
  readonly network = new MemoryNetwork(this.clock);
  readonly devices: TestDevice[] = [];
  readonly crypto: AppCrypto;

  constructor(seed: string | number = 0) {
    this.crypto = seededCrypto(seed);
  }

  /** A device that is switched off. */
  addDevice(name: string, kind: Platform["kind"] = "phone"): TestDevice {
    const device = new TestDevice(this, name, kind);
    this.devices.push(device);
    return device;
  }

  /** Two running devices that see each other, and that say yes to everything. */
  async startPair(): Promise<[TestDevice, TestDevice]> {
    const first = await this.addDevice("Blue phone").boot();
    const second = await this.addDevice("Kitchen laptop", "computer").boot();
    await this.clock.advance(500);
    return [first, second];
  }

  /** Stops every device, and returns what they left open. */
  async end(): Promise<string[]> {
    for (const device of this.devices) if (device.life?.isAlive) await device.halt();
    await this.clock.advance(5000);
    const leftovers = this.devices.flatMap((device) => device.life?.leftovers ?? []);
    for (const device of this.devices) device.storage.connection.close();
    return leftovers;
  }
}

/** The spec's loopback pair of transports. Set drops and delays on `world.network`. */
export async function createTransportPair(): Promise<{ world: World; pair: Transport[] }> {
  const world = new World();
  const devices = [world.addDevice("One"), world.addDevice("Two")];
  for (const device of devices) await device.boot(null);
  return { world, pair: devices.map(({ engine }) => transportOf(engine)) };
}

export class TestDevice {
  readonly disk = new MemoryDisk();
  readonly station: Station;
  readonly storage = createMemoryDatabase();
  /** All events, across restarts. */
  readonly events: EngineEvent[] = [];
  /** Answers questions as a user would. `undefined` leaves one open. */
  answer: (question: Question) => boolean | undefined = () => true;
  life: Life | undefined;

  private running: Engine | undefined;
  private readonly secrets = new Map<string, string>();
  private readonly lives = new Map<string, Life>();

  constructor(
    private readonly world: World,
    readonly name: string,
    private readonly kind: Platform["kind"],
  ) {
    this.station = world.network.addStation();
  }

  get engine(): Engine {
    if (!this.running) throw new Error(`${this.name} has not booted`);
    return this.running;
  }

  get api() {
    return this.engine.api;
  }

  get id(): string {
    return this.engine.context.self.id;
  }

  get questions(): Question[] {
    return this.engine.context.questions.list();
  }

  /** Newest first. */
  get transfers(): Transfer[] {
    const query = "select id from transfers order by started_at desc, rowid desc";
    const { ledger } = this.engine.context;
    const rows = this.storage.connection.prepare(query).all();
    return rows.flatMap(({ id }) => ledger.get(String(id)) ?? []).map(snapshotOf);
  }

  /** The ports of a new process on this device. */
  newPlatform(): Platform {
    const { clock, network, crypto } = this.world;
    const life = new Life(clock);
    const self = `process ${this.lives.size}`;
    this.life = life;
    this.lives.set(self, life);
    return {
      ...network.portsFor(this.station, life),
      kind: this.kind,
      defaultName: this.name,
      folders: { inbox: INBOX, scratch: "/scratch", vault: "/vault" },
      clock: life,
      base64,
      crypto: { ...crypto, createHasher: (size) => trackHasher(life, crypto.createHasher(size)) },
      files: this.disk.filesFor(life),
      database: this.storage.database,
      processes: { self, isAlive: (process) => this.lives.get(process)?.isAlive ?? false },
      secrets: {
        getOrCreate: async (name, create) => {
          const secret = this.secrets.get(name) ?? create();
          this.secrets.set(name, secret);
          return secret;
        },
      },
    };
  }

  /** Starts a new process. With `null` its engine is made but not started. */
  async boot(options: StartOptions | null = { listen: true, adopt: ["in", "out"] }): Promise<this> {
    const engine = await createEngine(this.newPlatform());
    this.running = engine;
    engine.subscribe((event) => {
      this.events.push(event);
      if (event.type !== "questions") return;
      for (const question of event.questions) {
        const yes = this.answer(question);
        if (yes !== undefined) void engine.api.questions.answer(question.id, yes);
      }
    });
    if (options) await this.world.clock.run(engine.start(options));
    return this;
  }

  /** As `kill -9` does. */
  kill(): void {
    this.life?.kill();
  }

  halt(): Promise<void> {
    return this.running ? this.world.clock.run(this.running.stop()) : Promise.resolve();
  }

  /** Picks are paths on this device's disk, or full picks. */
  async send(to: { id: string }, ...picks: (string | Pick)[]): Promise<Transfer> {
    const { clock } = this.world;
    const full = picks.map((pick) =>
      typeof pick === "string" ? { uri: pick, name: baseName(pick) } : pick,
    );
    const draft = await clock.run(this.api.drafts.create(full));
    return clock.run(this.api.transfers.send(draft.id, to.id));
  }

  /** Waits until the newest transfer has ended and is wound up. */
  async ended(limitMs?: number): Promise<Transfer> {
    const { ledger } = this.engine.context;
    let newest: Transfer | undefined;
    await this.world.clock.until(() => {
      [newest] = this.transfers;
      return newest && hasEnded(newest.status) && !ledger.runningRecord(newest.id);
    }, limitMs);
    if (!newest) throw new Error("There is no transfer");
    return newest;
  }

  /** The statuses that were told, in order. */
  statuses(): string[] {
    const all = this.events.flatMap((event) =>
      event.type === "transfer" ? event.transfer.status : [],
    );
    return all.filter((status, at) => status !== all[at - 1]);
  }
}

function trackHasher(life: Life, hasher: ReturnType<AppCrypto["createHasher"]>) {
  const release = life.hold("hasher");
  return {
    update: (bytes: Uint8Array) => hasher.update(bytes),
    digest() {
      release();
      return hasher.digest();
    },
    dispose: release,
  };
}
