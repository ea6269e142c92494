import { randomBytes } from "node:crypto";
import { mkdtempSync, realpathSync, rmSync } from "node:fs";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Device, type DeviceOptions } from "./device.ts";
import { exec } from "./machine.ts";
import { type Host, Network } from "./network.ts";
import { Run, type RunOptions } from "./run.ts";

const REMOVE_ALL = { recursive: true, force: true, maxRetries: 5 };
const openLabs = new Set<Lab>();

// Also after a crash or Ctrl-C, no process, namespace or mount stays behind.
process.on("exit", () => {
  for (const lab of openLabs) lab.release();
});
for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => process.exit(130));

/** Owns the processes, folders, disks and networks of one test or benchmark. */
export class Lab {
  private readonly root: string;
  private readonly runs: Run[] = [];
  private readonly cleanUps: (() => void)[] = [];

  constructor(parent = tmpdir()) {
    this.root = realpathSync(mkdtempSync(join(parent, "dfs-lab-")));
    openLabs.add(this);
  }

  /** A new empty folder. */
  folder(): string {
    return mkdtempSync(join(this.root, "f"));
  }

  /** The name gets a random ending, since other tests announce on the same loopback. */
  device(name: string, options: DeviceOptions = {}): Device {
    const unique = options.host ? name : `${name} ${randomBytes(3).toString("hex")}`;
    return new Device(this, unique, options);
  }

  /** Any program, such as a peer or a browser, on a host if one is given. */
  spawn(command: string[], { host, ...options }: RunOptions & { host?: Host } = {}): Run {
    const run = new Run(host ? host.wrap(command) : command, options);
    this.runs.push(run);
    return run;
  }

  /** Needs `canMakeNetworks`. */
  network(): Network {
    return new Network((cleanUp) => this.onClose(cleanUp));
  }

  /** A folder on a disk of its own that really fills up. Needs `canMakeDisks`. */
  disk(bytes: number): { path: string } {
    const path = this.folder();
    exec(["mount", "-t", "tmpfs", "-o", `size=${bytes}`, "tmpfs", path]);
    this.onClose(() => exec(["umount", "--lazy", path]));
    return { path };
  }

  /** Clean-ups run last first, after the processes have been killed. */
  onClose(cleanUp: () => void): void {
    this.cleanUps.push(cleanUp);
  }

  async close(): Promise<void> {
    await Promise.all(this.runs.map((run) => run.kill()));
    this.undoSetUp();
    // Deleting many files takes long, and tests that run beside this one must not be held up.
    await rm(this.root, REMOVE_ALL);
    openLabs.delete(this);
  }

  /** Closes without waiting, for when the process is ending. */
  release(): void {
    for (const run of this.runs) run.kill();
    this.undoSetUp();
    rmSync(this.root, REMOVE_ALL);
  }

  private undoSetUp(): void {
    for (const cleanUp of this.cleanUps.splice(0).reverse()) {
      try {
        cleanUp();
      } catch (error) {
        console.error(error);
      }
    }
  }
}
