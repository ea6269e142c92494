import { deepStrictEqual, ok } from "node:assert";
import { rm, statfs } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import type { Device } from "../support/device.ts";
import { hashTree, MIB, makeFile } from "../support/files.ts";
import type { Lab } from "../support/lab.ts";
import type { Host } from "../support/network.ts";
import type { Run } from "../support/run.ts";

export interface Setting {
  lab: Lab;
  program: string[];
  video: { path: string; bytes: number; hash: string };
  faults: number;
  /** From 0 up to 1, seeded. */
  random(): number;
}

const STUCK_MS = 120_000;

/** One send between two hosts, either end of which can be started again. */
class Scene {
  readonly from: Host;
  readonly to: Host;
  readonly sender: Device;
  readonly receiver: Device;
  private readonly video: Setting["video"];

  constructor({ lab, program, video }: Setting, home?: string) {
    const network = lab.network();
    this.video = video;
    this.from = network.addHost();
    this.to = network.addHost();
    this.sender = lab.device("Study desktop", { host: this.from, program });
    this.receiver = lab.device("Kitchen laptop", { host: this.to, program, home });
  }

  async start(): Promise<[Run, Run]> {
    await this.sender.trust(this.receiver);
    const receiving = await this.receive();
    return [this.send(), receiving];
  }

  receive = (): Promise<Run> => this.receiver.receive(["--yes"], { input: "" });
  send = (): Run => this.sender.send(this.receiver.name, [this.video.path]);

  /** Checks what is on the disk and in both histories, and returns the figures. */
  async finish(sending: Run, receiving: Run): Promise<string> {
    await sending.succeeded();
    await receiving.next({ event: "status", status: "completed" });
    await receiving.kill("SIGINT");
    deepStrictEqual(await hashTree(this.receiver.inbox), { "video.mp4": this.video.hash });
    for (const device of [this.sender, this.receiver]) {
      const entries = (await device.history()).filter(({ title }) => title === "video.mp4");
      deepStrictEqual(
        entries.map(({ status }) => status),
        ["completed"],
      );
    }
    const extra = (this.from.bytes().sent / this.video.bytes - 1) * 100;
    return `identical, once; ${extra.toFixed(1)}% extra bytes on the link, headers included`;
  }
}

async function killsAndCuts(setting: Setting): Promise<string> {
  const { faults, random, video } = setting;
  const scene = new Scene(setting);
  // Slow enough that every fault lands before the end.
  scene.from.shape(200);
  let [sending, receiving] = await scene.start();
  const counts = new Map<string, number>();

  const cut = (host: Host) => async () => {
    host.cut();
    await sleep(random() * 7000);
    host.restore();
  };
  const kinds = Object.entries({
    async "sender killed"() {
      await sending.kill();
      sending = scene.send();
    },
    async "receiver killed"() {
      await receiving.kill();
      receiving = await scene.receive();
    },
    async "both killed"() {
      await Promise.all([sending.kill(), receiving.kill()]);
      receiving = await scene.receive();
      sending = scene.send();
    },
    "sender's link cut": cut(scene.from),
    "receiver's link cut": cut(scene.to),
  });

  for (let fault = 1; fault <= faults; fault += 1) {
    const since = performance.now();
    const due = (video.bytes * 0.9 * (fault - random())) / faults;
    await sending.next(
      ({ event, at, sentBytes }) => event === "progress" && at > since && Number(sentBytes) >= due,
      STUCK_MS,
    );
    await sleep(random() * 200);
    const [kind, cause] = kinds[Math.floor(random() * kinds.length)] ?? [];
    ok(kind && cause);
    counts.set(kind, (counts.get(kind) ?? 0) + 1);
    await cause();
  }
  const tally = Array.from(counts, ([kind, count]) => `${kind} ${count}`).join(", ");
  return `${await scene.finish(sending, receiving)} (${tally})`;
}

async function packetLoss(setting: Setting): Promise<string> {
  const scene = new Scene(setting);
  scene.from.lose(5);
  scene.to.lose(5);
  const [sending, receiving] = await scene.start();
  const figures = await scene.finish(sending, receiving);
  return `${figures}; ${sending.all({ status: "resuming" }).length} reconnections`;
}

async function addressChanges(setting: Setting): Promise<string> {
  const scene = new Scene(setting);
  scene.from.shape(1000);
  const [sending, receiving] = await scene.start();
  await sending.reached(setting.video.bytes * 0.3, STUCK_MS);
  scene.to.changeAddress();
  await sending.reached(setting.video.bytes * 0.6, STUCK_MS);
  scene.from.changeAddress();
  return scene.finish(sending, receiving);
}

async function fullDisk(setting: Setting): Promise<string> {
  const { lab, video } = setting;
  const disk = lab.disk(video.bytes + 64 * MIB).path;
  // The database is on that disk too, as on a phone or a laptop.
  const scene = new Scene(setting, disk);
  scene.from.shape(400);
  const [sending, receiving] = await scene.start();
  await sending.reached(video.bytes * 0.2, STUCK_MS);
  scene.from.shape(10);
  const { bavail, bsize } = await statfs(disk);
  const filler = join(disk, "filler");
  // The transfer is writing too, so either may be the one that meets the end of the disk.
  await makeFile(filler, bavail * bsize).catch((error) => ok(error.code === "ENOSPC", error));

  scene.from.shape(null);

  await Promise.all([sending, receiving].map((run) => run.printed(/Not enough storage/)));
  deepStrictEqual(await sending.exited, 1);
  await rm(filler);
  return scene.finish(scene.send(), receiving);
}

export const SCENARIOS = {
  "kills and cuts": killsAndCuts,
  "5% packet loss": packetLoss,
  "address changes": addressChanges,
  "full disk": fullDisk,
};
