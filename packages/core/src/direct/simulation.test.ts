import * as fc from "fast-check";
import { expect, test } from "vitest";
import { loseStagedBytes } from "../testing/power-cut";
import { bytesOf, MIB, sha256 } from "../testing/scene";
import { INBOX, World } from "../testing/world";
import { hasEnded } from "../transfer/status";

const RUNS = Number(process.env.DFS_SEEDS ?? 1000);
const FIRST_SEED = Number(process.env.DFS_FIRST_SEED ?? 1);
const STAGING = `${INBOX}/.dfs-staging`;
/** A bit flipped in the version of a first call reads as `update-needed`. */
const EXPLAINED = ["no-space", "items-failed", "code-interrupted", "unreachable", "update-needed"];
const NAMES = ["a.jpg", "A.jpg", "a.mov", "b", "sub/a.jpg", "sub/deep/c.txt"];

const sizes = fc.oneof(
  { weight: 12, arbitrary: fc.nat(3000) },
  { weight: 2, arbitrary: fc.constantFrom(0, MIB - 1, MIB, MIB + 1) },
  { weight: 3, arbitrary: fc.integer({ min: MIB, max: 3 * MIB + 9 }) },
);
const sends = fc.record({
  from: fc.nat(1),
  asFolder: fc.boolean(),
  files: fc.uniqueArray(fc.record({ name: fc.constantFrom(...NAMES), size: sizes }), {
    selector: ({ name }) => name.toLowerCase(),
    minLength: 1,
    maxLength: 4,
  }),
});
const faults = fc.record({
  // Counted in timers, not in time, so that faults land between any two steps of the engine.
  after: fc.oneof(fc.nat(12), fc.nat(60), fc.nat(150)),
  // Most of those steps move no data, so half of the faults first wait for a write.
  waitsForWrite: fc.boolean(),
  who: fc.nat(1),
  amount: fc.nat(1 << 30),
  kind: fc.constantFrom(
    ...[
      "reset",
      "cut",
      "flip",
      "linkDown",
      "readdress",
      "restart",
      "kill",
      "kill",
      "crash",
      "crash",
    ],
    ...["fillDisk", "changeSource", "pause", "resume", "cancel", "wait"],
  ),
});
const scenarios = fc.record({
  seed: fc.nat(),
  delayMs: fc.constantFrom(0, 1, 30),
  bytesPerMs: fc.constantFrom(4000, 50_000),
  operationMs: fc.constantFrom(0.05, 2),
  splitsReads: fc.boolean(),
  foldsNames: fc.boolean(),
  thinkMs: fc.constantFrom(0, 0, 700),
  sends: fc.array(sends, { minLength: 1, maxLength: 2 }),
  faults: fc.array(faults, { maxLength: 8, size: "max" }),
});

class Run {
  /** The hash of every content that each source has had. */
  versions = new Map();
  writes = 0;
  oneShot;

  constructor(scenario) {
    this.scenario = scenario;
    this.world = new World(scenario.seed);
    this.clock = this.world.clock;
    this.devices = [this.world.addDevice("One"), this.world.addDevice("Two")];
    this.world.network.delayMs = scenario.delayMs;
    this.world.network.bytesPerMs = scenario.bytesPerMs;
    this.world.network.tamper = (bytes, socket) => this.tamper(bytes, socket);
  }

  async begin() {
    const { scenario, devices } = this;
    for (const device of devices) {
      Object.assign(device.disk, {
        foldsNames: scenario.foldsNames,
        operationMs: scenario.operationMs,
      });
      for (const path of ["a.jpg", "trip/kept"]) device.disk.put(`${INBOX}/${path}`, "older");
      device.disk.onOperation = (name) => {
        if (name === "write") this.writes++;
      };
      device.answer = ({ id }) => {
        const { api, life } = device;
        life.after(scenario.thinkMs, () => api.questions.answer(id, true));
      };
      await device.boot();
    }
    await this.clock.advance(300);
    for (const [at, { from, asFolder, files }] of scenario.sends.entries()) {
      const root = `/source ${at}/trip`;
      for (const { name, size } of files) this.write(devices[from], `${root}/${name}`, size);
      const picks = asFolder ? [root] : files.map(({ name }) => `${root}/${name}`);
      await devices[from].send(devices[1 - from], ...picks);
    }
  }

  write(device, path, size) {
    const known = this.versions.get(path) ?? [];
    const bytes = bytesOf(size, `${path} ${known.length}`);
    device.disk.put(path, bytes);
    this.versions.set(path, [...known, sha256(bytes)]);
  }

  tamper(bytes, socket) {
    const { kind, amount } = this.oneShot ?? {};
    this.oneShot = undefined;
    const at = amount % bytes.length;
    if (kind === "flip") bytes[at] ^= 1 << (amount % 8);
    if (kind === "cut") {
      this.clock.after(50, () => socket.close());
      return [bytes.subarray(0, at)];
    }
    const cuts = this.scenario.splitsReads ? [0, 1, 7, 9, 16_384, bytes.length >> 1] : [0];
    cuts.sort((a, b) => a - b);
    return cuts.map((start, index) => bytes.subarray(start, cuts[index + 1]));
  }

  async inflict({ after, waitsForWrite, who, kind, amount }) {
    let steps = after;
    if (waitsForWrite) {
      const [writes, deadline] = [this.writes + 1 + (amount % 2), this.clock.now() + 2000];
      await this.clock.until(() => this.writes >= writes || this.clock.now() > deadline, 600_000);
      steps %= 10;
    }
    await this.clock.until(() => steps-- <= 0, 600_000);
    const { network } = this.world;
    const device = this.devices[who];
    const transfer = device.transfers[amount % device.transfers.length];

    if (kind === "reset") network.resetConnections();
    if (kind === "cut" || kind === "flip") this.oneShot = { kind, amount };
    if (kind === "readdress") network.readdress(device.station);
    if (kind === "wait") await this.clock.advance(amount % 3000);
    if (kind === "fillDisk") device.disk.capacity = device.disk.usedBytes + (amount % MIB);
    if (kind === "linkDown") {
      device.station.isUp = false;
      this.clock.after(amount % 9000, () => {
        device.station.isUp = true;
        device.station.changed.emit();
      });
    }
    if (kind === "changeSource") {
      const paths = [...this.versions.keys()].filter((path) => device.disk.node(path));
      const path = paths[amount % paths.length];
      const isSameSize = amount % 2 === 0;
      if (path)
        this.write(device, path, isSameSize ? device.disk.node(path).bytes.length : amount % MIB);
    }
    if (transfer && ["pause", "resume", "cancel"].includes(kind)) {
      await this.clock.run(device.api.transfers[kind](transfer.id));
    }
    if (["restart", "kill", "crash"].includes(kind)) {
      if (kind === "restart") await device.halt();
      else device.kill();
      if (kind === "crash") loseStagedBytes(device.disk, STAGING, amount);
      await this.clock.advance(amount % 400);
      await device.boot();
    }
    this.checkFiles();
  }

  /** Faults stop, and the users resume what is paused and retry what failed. */
  async finish() {
    this.oneShot = undefined;
    for (const device of this.devices) device.disk.capacity = Number.POSITIVE_INFINITY;
    await this.clock.until(() => this.devices.every(({ station }) => station.isUp));
    await this.settle();
    for (let round = 0; round < 2; round++) {
      for (const device of this.devices) {
        for (const { id, canRetry, direction, errorCode } of device.transfers) {
          if (!canRetry) continue;
          expect(EXPLAINED).toContain(errorCode);
          const isTurn = direction === (round === 0 && this.scenario.seed % 2 ? "in" : "out");
          if (isTurn) await this.clock.run(device.api.transfers.retry(id));
        }
      }
      await this.settle();
    }
  }

  async settle() {
    let steps = 0;
    const isQuiet = (device) =>
      device.transfers.every(({ id, status }) => {
        if (status === "paused") void device.api.transfers.resume(id);
        return hasEnded(status) && !device.engine.context.ledger.runningRecord(id);
      });
    await this.clock.until(() => steps++ % 25 === 0 && this.devices.every(isQuiet), 120_000);
    for (const { outgoing, incoming } of this.pairs()) {
      // A receiver that gives up a failed transfer says so when the sender retries.
      if (incoming?.status === "cancelled" && outgoing.canRetry) continue;
      if (incoming) expect(incoming.status).toBe(outgoing.status);
      else expect(outgoing.status).not.toBe("completed");
    }
  }

  pairs() {
    return this.devices.flatMap((sender, at) => {
      const receiver = this.devices[1 - at];
      return sender.transfers
        .filter(({ direction }) => direction === "out")
        .map((outgoing) => {
          const { ledger } = receiver.engine.context;
          return {
            sender,
            receiver,
            outgoing,
            incoming: ledger.findByOffer("in", sender.id, outgoing.id),
          };
        });
    });
  }

  /** Returns the hash of each file that has arrived on each device. */
  checkFiles() {
    const sources = new Set([...this.versions.values()].flat());
    return this.devices.map((device) => {
      const { "a.jpg": file, "trip/kept": kept, ...added } = device.disk.tree(INBOX);
      expect([file, kept].map(sha256)).toEqual([sha256("older"), sha256("older")]);
      const arrived = Object.entries(added).filter(([path]) => !path.startsWith(".dfs-staging/"));
      const hashes = new Map(arrived.map(([path, bytes]) => [path, sha256(bytes)]));
      for (const [path, hash] of hashes)
        expect(sources.has(hash), `${path} is a source`).toBe(true);
      return hashes;
    });
  }

  checkOutcome() {
    const arrived = this.checkFiles();
    const mayHaveSpares = new Set();
    for (const { sender, receiver, outgoing, incoming } of this.pairs()) {
      expect(["completed", "cancelled"]).toContain(outgoing.status);
      expect(incoming?.status ?? "cancelled").toBe(outgoing.status);
      if (outgoing.status === "cancelled") {
        mayHaveSpares.add(receiver);
        continue;
      }
      const rows = (device, id) =>
        device.storage.connection
          .prepare("select * from transfer_items where transfer_id = ? order by position")
          .all(id);
      const sent = rows(sender, outgoing.id);
      const received = rows(receiver, incoming.id);
      const files = arrived[this.devices.indexOf(receiver)];
      expect(received.map(({ status }) => status)).toEqual(sent.map(() => "done"));
      for (const [at, { saved_as }] of received.entries()) {
        expect(this.versions.get(sent[at].source)).toContain(files.get(saved_as));
        files.delete(saved_as);
      }
    }
    for (const [at, device] of this.devices.entries()) {
      if (!mayHaveSpares.has(device)) expect([...arrived[at].keys()]).toEqual([]);
      expect(device.disk.below(STAGING).map(({ path }) => path)).toEqual([]);
      expect(device.questions).toEqual([]);
    }
  }
}

async function simulate(scenario) {
  const run = new Run(scenario);
  await run.begin();
  for (const fault of scenario.faults) await run.inflict(fault);
  await run.finish();
  run.checkOutcome();
  expect(await run.world.end()).toEqual([]);
}

test(`${RUNS} seeded runs of faults lose nothing`, { timeout: 600_000 + RUNS * 1000 }, async () => {
  for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++) {
    await fc.assert(fc.asyncProperty(scenarios, simulate), { seed, numRuns: 1, unbiased: true });
  }
});
