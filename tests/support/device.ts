import { join } from "node:path";
import { fileURLToPath } from "node:url";
import type { Lab } from "./lab.ts";
import type { Host } from "./network.ts";
import type { Run, RunEvent, RunOptions } from "./run.ts";

const inCheckout = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Programs that take the arguments of `dfs`. `DFS_PROGRAM` names another build to test. */
export const COMMAND = [process.execPath, process.env.DFS_PROGRAM ?? inCheckout("bin/dfs.js")];
/** Hermes's is 4 MiB on any phone. V8 sizes its own by the machine, up to 64 MiB twice over. */
export const HERMES_YOUNG_GENERATION = "--max-semi-space-size=4";
export const PHONE_RIG = [
  process.execPath,
  "--jitless",
  HERMES_YOUNG_GENERATION,
  inCheckout("apps/mobile/rig/dfs.js"),
];

export interface DeviceOptions {
  /** Without one, the device binds to loopback. */
  host?: Host;
  program?: string[];
  /** Holds the data folder and, unless that is given, the inbox. */
  home?: string;
  inbox?: string;
  env?: Record<string, string>;
}

export interface DfsOptions extends RunOptions {
  /** False for the output that people see. */
  json?: boolean;
}

/** A `dfs receive` that is listening. */
export type Receiver = Run & { port: number; address: string };

/** An identity with its own data folder and inbox, which any number of runs share. */
export class Device {
  readonly name: string;
  readonly data: string;
  readonly inbox: string;
  private readonly lab: Lab;
  private readonly options: DeviceOptions;

  constructor(lab: Lab, name: string, options: DeviceOptions) {
    const home = options.home ?? lab.folder();
    this.lab = lab;
    this.options = options;
    this.name = name;
    this.data = join(home, "data");
    this.inbox = options.inbox ?? join(home, "inbox");
  }

  get ip(): string {
    return this.options.host?.address ?? "127.0.0.1";
  }

  run(args: string[], { json = true, ...options }: DfsOptions = {}): Run {
    const { host, program = COMMAND, env } = this.options;
    const common = ["--data", this.data, "--name", this.name];
    if (!host) common.push("--bind", this.ip);
    if (json) common.push("--json");
    const settings = { ...options, host, env: { ...env, ...options.env } };
    return this.lab.spawn([...program, ...common, ...args], settings);
  }

  async receive(args: string[] = [], options?: DfsOptions): Promise<Receiver> {
    const run = this.run(["receive", "--out", this.inbox, ...args], options);
    const port = Number((await run.next({ event: "listening" })).port);
    return Object.assign(run, { port, address: `${this.ip}:${port}` });
  }

  /** `to` is a name or an address. Standard input is empty unless `options` says otherwise. */
  send(to: string, args: string[], options: DfsOptions = { input: "" }): Run {
    return this.run(["send", "--to", to, ...args], options);
  }

  /** Confirms the code on both sides, and leaves the other's inbox alone. */
  async trust(other: Device): Promise<void> {
    const receiver = await other.receive(["--once", "--yes", "--out", this.lab.folder()], {
      input: "y\n",
    });
    await this.send(receiver.address, ["--text", "Hello"], { input: "y\n" }).succeeded();
    await receiver.succeeded();
  }

  /** Newest first. */
  async history(): Promise<RunEvent[]> {
    return (await this.run(["history"]).succeeded()).all({ event: "transfer" });
  }

  async devices(waitSeconds = 0): Promise<RunEvent[]> {
    const run = await this.run(["devices", "--wait", String(waitSeconds)]).succeeded();
    return run.all({ event: "device" });
  }
}
