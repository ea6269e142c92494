import * as fc from "fast-check";
import { expect, test } from "vitest";
import { loseStagedBytes } from "../testing/power-cut";
import { RoomWorld } from "../testing/room-scene";
import { bytesOf, MIB, sha256 } from "../testing/scene";
import { INBOX } from "../testing/world";
import { hasEnded } from "../transfer/status";
import { ignore } from "../util/ignore";

const RUNS = Number(process.env.DFS_SEEDS ?? 150);
const FIRST_SEED = Number(process.env.DFS_FIRST_SEED ?? 1);
const STAGING = `${INBOX}/.dfs-staging`;

const sizes = fc.oneof(
  { weight: 12, arbitrary: fc.nat(3000) },
  { weight: 1, arbitrary: fc.constantFrom(0, MIB, MIB + 1) },
  { weight: 1, arbitrary: fc.integer({ min: MIB, max: 3 * MIB + 9 }) },
);
const steps = fc.record({
  // Counted in timers, not in time, so that faults land between any two steps of the engine.
  after: fc.oneof(fc.nat(12), fc.nat(60), fc.nat(200), fc.nat(30), fc.constant("midFile")),
  who: fc.nat(2),
  amount: fc.nat(1 << 30),
  sizes: fc.array(sizes, { minLength: 1, maxLength: 3 }),
  kind: fc.constantFrom(
    ...["drop", "drop", "drop", "reset", "cut", "flip", "linkDown", "longAbsence", "fillDisk"],
    ...["restart", "kill", "kill", "crash", "crash", "withdraw", "cancel", "changeSource", "wait"],
    ...["pause", "pause", "resume", "saveEach", "saveEach", "retry", "clearHistory", "rejoin"],
  ),
});
const scenarios = fc.record({
  seed: fc.nat(),
  delayMs: fc.constantFrom(0, 1, 30),
  operationMs: fc.constantFrom(0.05, 2),
  splitsReads: fc.boolean(),
  savesByHand: fc.boolean(),
  first: steps,
  steps: fc.array(steps, { maxLength: 9, size: "max" }),
});

class Run {
  /** For each dropped path, the hash of every content that it has had. */
  versions = new Map();
  /** The folders whose drop was answered with an id. */
  promised = new Map();
  mayBeCutShort = false;
  oneShot;

  constructor(scenario) {
    this.scenario = scenario;
    this.world = new RoomWorld(scenario.seed);
    this.clock = this.world.clock;
    this.parties = ["Host", "Blue", "Red"].map((name) => this.world.addParty(name));
    this.world.network.delayMs = scenario.delayMs;
    this.world.network.tamper = (bytes, socket) => this.tamper(bytes, socket);
  }

  async begin() {
    const [host, ...members] = this.parties;
    for (const party of this.parties) {
      party.device.disk.operationMs = this.scenario.operationMs;
      party.device.disk.put(`${INBOX}/older`, "older");
      await party.boot();
    }
    await host.host();
    for (const [at, member] of members.entries()) {
      await member.join(host.link, { autoSave: at === 0 || !this.scenario.savesByHand });
    }
    this.roomId = host.room.id;
  }

  write({ device }, path, size) {
    const known = this.versions.get(path) ?? [];
    const bytes = bytesOf(size, `${path} ${known.length}`);
    device.disk.put(`/source/${path}`, bytes);
    this.versions.set(path, [...known, sha256(bytes)]);
  }

  tamper(bytes, socket) {
    const { kind, amount } = this.oneShot ?? {};
    this.oneShot = undefined;
    const at = amount % bytes.length;
    if (kind === "flip") bytes[at] ^= 1 << (amount % 8);
    if (kind === "cut") this.clock.after(50, () => socket.close());
    if (kind === "cut") return [bytes.subarray(0, at)];
    const middle = this.scenario.splitsReads ? bytes.length >> 1 : 0;
    return [bytes.subarray(0, middle), bytes.subarray(middle)];
  }

  drop(party, sizes) {
    const folder = `drop ${this.versions.size}`;
    for (const [at, size] of sizes.entries()) this.write(party, `${folder}/${at}.bin`, size);
    party.startDrop(`/source/${folder}`).then((id) => this.promised.set(folder, id), ignore);
  }

  async take({ after, who, kind, amount, sizes }) {
    const party = this.parties[who];
    const { device } = party;
    if (after === "midFile") this.drop(this.parties[(who + 1) % 3], [3 * MIB + 9]);
    let left = after === "midFile" ? 300 : after;
    const isMidFile = () => device.disk.below(STAGING).some(({ bytes }) => bytes.length > 2 * MIB);
    await this.clock.until(() => left-- <= 0 || (after === "midFile" && isMidFile()), 600_000);
    const any = (choices) => choices[amount % choices.length];

    if (kind === "drop") this.drop(party, sizes);
    if (kind === "reset") this.world.network.resetConnections();
    if (kind === "cut" || kind === "flip") this.oneShot = { kind, amount };
    if (kind === "wait") await this.clock.advance(amount % 3000);
    if (kind === "fillDisk") device.disk.capacity = device.disk.usedBytes + (amount % MIB);
    if (kind === "linkDown" || kind === "longAbsence") {
      device.station.isUp = false;
      this.clock.after((amount % 9000) + (kind === "linkDown" ? 0 : 45_000), () => {
        device.station.isUp = true;
        device.station.changed.emit();
      });
    }
    if (kind === "changeSource") {
      const path = any(
        [...this.versions.keys()].filter((key) => device.disk.node(`/source/${key}`)),
      );
      if (path)
        this.write(
          party,
          path,
          amount % 2 ? amount % 5000 : device.disk.node(`/source/${path}`).bytes.length,
        );
    }
    if (kind === "withdraw") {
      const drop = any([...party.drops.values()]);
      if (drop)
        party.api.withdraw(this.roomId, drop.id, amount % 2 ? [0] : undefined).catch(ignore);
      this.mayBeCutShort = true;
    }
    if (kind === "cancel" && device.transfers.length > 0) {
      await device.api.transfers.cancel(any(device.transfers).id);
      this.mayBeCutShort = true;
    }
    if (kind === "pause" || kind === "resume") await this.pressOnAll(party, kind);
    if (kind === "retry" && who > 0) await this.pressOnAll(party, kind);
    if (kind === "saveEach") {
      const { api, drops } = this.parties.at(-1);
      for (const { id, preview } of drops.values()) {
        for (const { index } of preview.slice(amount % 2)) {
          api.save(this.roomId, id, [index]).catch(ignore);
        }
      }
    }
    if (kind === "clearHistory") {
      await this.clock.run(device.api.transfers.clearHistory());
      this.mayBeCutShort = true;
    }
    if (kind === "rejoin" && who > 0) await this.rejoin(party);
    if (["restart", "kill", "crash"].includes(kind)) {
      if (kind === "restart") await party.halt();
      else device.kill();
      if (kind === "crash") loseStagedBytes(device.disk, STAGING, amount);
      await this.clock.advance(amount % 400);
      await party.boot();
    }
    for (const each of this.parties) this.filesOf(each);
  }

  async rejoin(party) {
    this.mayBeCutShort = true;
    await this.clock.run(party.api.close(this.roomId));
    while (!(await party.join(this.parties[0].link).catch(ignore))) await this.clock.advance(5000);
  }

  async pressOnAll({ device }, action) {
    for (const { id } of device.transfers) await device.api.transfers[action](id);
  }

  /** Faults stop, and the members retry what a full disk or a changing source made fail. */
  async finish() {
    this.oneShot = undefined;
    for (const { device } of this.parties) device.disk.capacity = Number.POSITIVE_INFINITY;
    for (const party of this.parties) await this.pressOnAll(party, "resume");
    await this.parties.at(-1).api.setAutoSave(this.roomId, true);
    await this.settle();
    for (const direction of ["out", "in"]) {
      for (const { device } of this.parties.slice(1)) {
        for (const transfer of device.transfers) {
          if (!transfer.canRetry || transfer.direction !== direction) continue;
          expect(["no-space", "items-failed", "abandoned"]).toContain(transfer.errorCode);
          await device.api.transfers.retry(transfer.id);
        }
      }
      await this.settle();
    }
    if (!this.mayBeCutShort) return;
    for (const member of this.parties.slice(1))
      await this.clock.run(member.api.saveAll(this.roomId));
    await this.settle();
  }

  async settle() {
    const isQuiet = ({ device, room }) =>
      device.station.isUp &&
      room.status === "open" &&
      room.members.every(({ online, busy }) => online && !busy) &&
      device.transfers.every(({ status }) => hasEnded(status));
    const areQuiet = () => this.parties.every(isQuiet);
    do {
      let turn = 0;
      await this.clock.until(() => turn++ % 20 === 0 && areQuiet(), 200_000);
      // Long enough for a dead link that nobody has noticed yet to show.
      await this.clock.advance(16_000);
    } while (!areQuiet());
  }

  /** What has arrived, each file once and equal to its source. */
  filesOf({ device }) {
    const { older, ...added } = device.disk.tree(INBOX);
    expect(sha256(older)).toBe(sha256("older"));
    const paths = Object.keys(added).filter((path) => !path.startsWith(".dfs-staging/"));
    for (const path of paths) expect(this.versions.get(path), path).toContain(sha256(added[path]));
    return paths;
  }

  async checkOutcome() {
    const [host] = this.parties;
    const feedOf = ({ drops }) =>
      [...drops.values()]
        .map(({ id, number, status, unavailable }) => ({ id, number, status, unavailable }))
        .sort((a, b) => a.number - b.number);
    if (!this.mayBeCutShort) {
      for (const id of this.promised.values()) expect(host.drops.get(id).unavailable).toEqual([]);
    }
    for (const party of this.parties) {
      expect(feedOf(party)).toEqual(feedOf(host));
      const files = this.filesOf(party);
      for (const drop of [...party.drops.values()].filter(({ mine }) => !mine)) {
        const available = drop.preview.filter(({ index }) => !drop.unavailable.includes(index));
        for (const { path } of available) expect(files, party.device.name).toContain(path);
      }
      for (const { status, direction, title, itemCount } of party.device.transfers) {
        const receiver = direction === "in" ? party : party !== host && host;
        if (status !== "completed" || !receiver || !title) continue;
        const arrived = this.filesOf(receiver).filter((path) => path.startsWith(`${title}/`));
        expect(arrived.length).toBeGreaterThanOrEqual(itemCount);
      }
    }

    await this.clock.run(host.api.close(this.roomId));
    await this.clock.until(() => this.parties.every(({ room }) => room.status === "ended"));
    for (const { device } of this.parties) {
      await this.clock.run(device.engine.context.ledger.sweepLeftovers());
      expect(device.disk.below(STAGING).map(({ path }) => path)).toEqual([]);
    }
  }
}

async function simulate(scenario) {
  const run = new Run(scenario);
  await run.begin();
  for (const step of [{ ...scenario.first, kind: "drop" }, ...scenario.steps]) await run.take(step);
  await run.finish();
  await run.checkOutcome();
  expect(await run.world.end()).toEqual([]);
}

test(`${RUNS} seeded rooms lose nothing`, { timeout: 600_000 + RUNS * 2000 }, async () => {
  for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++) {
    const options = { seed, numRuns: 1, unbiased: true, endOnFailure: true };
    await fc.assert(fc.asyncProperty(scenarios, simulate), options);
  }
});
