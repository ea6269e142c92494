import { type ChildProcessWithoutNullStreams, spawn } from "node:child_process";
import { EventEmitter, once } from "node:events";
import { readFileSync } from "node:fs";
import { createInterface } from "node:readline";
import { isDeepStrictEqual } from "node:util";

/** One line of `--json` output, with the time (`performance.now()`) at which it was read. */
export interface RunEvent {
  event: string;
  at: number;
  [field: string]: unknown;
}

export type EventMatch = Record<string, unknown> | ((event: RunEvent) => boolean);

export interface RunOptions {
  /** Written at once, and then standard input ends. Without it, `answer` writes lines. */
  input?: string;
  cwd?: string;
  env?: Record<string, string>;
}

const WAIT_MS = 90_000;

/** A running program, and all that it has printed. */
export class Run {
  readonly events: RunEvent[] = [];
  readonly startedAt = performance.now();
  /** The exit code, or null after a signal. Output is complete by then. */
  readonly exited: Promise<number | null>;
  stdout = "";
  stderr = "";
  endedAt: number | null = null;
  private readonly child: ChildProcessWithoutNullStreams;
  private readonly taken = new Set<RunEvent>();
  private readonly changes = new EventEmitter().setMaxListeners(0);

  constructor([program = "", ...args]: string[], { input, cwd, env }: RunOptions = {}) {
    this.child = spawn(program, args, { cwd, env: { ...process.env, ...env } });
    const { stdin, stdout, stderr } = this.child;
    // An answer may come after the program has gone.
    stdin.on("error", () => {});
    if (input !== undefined) stdin.end(input);
    stdout.setEncoding("utf8").on("data", (text) => {
      this.stdout += text;
      this.changes.emit("change");
    });
    createInterface({ input: stdout }).on("line", (line) => this.onLine(line));
    stderr.setEncoding("utf8").on("data", (text) => {
      this.stderr += text;
      this.changes.emit("change");
    });
    this.child.on("error", (error) => {
      this.stderr += error.message;
    });
    this.exited = new Promise((resolve) => {
      this.child.on("close", (code) => {
        this.endedAt = performance.now();
        this.changes.emit("change");
        resolve(code);
      });
    });
  }

  get pid(): number | undefined {
    return this.child.pid;
  }

  /** The statuses so far, in order. */
  get statuses(): unknown[] {
    return this.all({ event: "status" }).map((event) => event.status);
  }

  all(match: EventMatch): RunEvent[] {
    return this.events.filter((event) => matches(event, match));
  }

  /** The first matching event, past or future, that no earlier call has returned. */
  next(match: EventMatch, timeoutMs = WAIT_MS): Promise<RunEvent> {
    const take = () => {
      const found = this.events.find((event) => !this.taken.has(event) && matches(event, match));
      if (found) this.taken.add(found);
      return found;
    };
    return this.until(take, JSON.stringify(match) ?? String(match), timeoutMs);
  }

  /** Waits for text on either stream. */
  printed(pattern: RegExp, timeoutMs = WAIT_MS): Promise<RegExpExecArray> {
    return this.until(() => pattern.exec(this.stdout + this.stderr), String(pattern), timeoutMs);
  }

  /** Waits until a transfer has come this far. */
  reached(bytes: number, timeoutMs = WAIT_MS): Promise<RunEvent> {
    return this.next((e) => e.event === "progress" && Number(e.sentBytes) >= bytes, timeoutMs);
  }

  answer(line: string): void {
    this.type(`${line}\n`);
  }

  type(keys: string): void {
    this.child.stdin.write(keys);
  }

  kill(signal: NodeJS.Signals = "SIGKILL"): Promise<number | null> {
    this.child.kill(signal);
    return this.exited;
  }

  /** Throws, with the program's output, unless it exits with 0. */
  async succeeded(): Promise<this> {
    const code = await this.exited;
    if (code !== 0) throw this.error(`Exit code ${code}`);
    return this;
  }

  /** A file of the process under `/proc` (Linux), or "" once it has gone. */
  procFile(name: string): string {
    try {
      return readFileSync(`/proc/${this.pid}/${name}`, "utf8");
    } catch {
      return "";
    }
  }

  /** Follows the peak of resident memory. The result reads it, in bytes. */
  watchMemory(): () => number {
    let peak = 0;
    const read = () => {
      const kibibytes = /VmHWM:\s*(\d+)/.exec(this.procFile("status"))?.[1] ?? 0;
      peak = Math.max(peak, Number(kibibytes) * 1024);
      return peak;
    };
    const timer = setInterval(read, 25).unref();
    this.exited.then(() => clearInterval(timer));
    return read;
  }

  private onLine(line: string): void {
    if (line.startsWith('{"event"'))
      this.events.push({ ...JSON.parse(line), at: performance.now() });
    this.changes.emit("change");
  }

  private async until<Found>(
    look: () => Found | null | undefined,
    what: string,
    timeoutMs: number,
  ): Promise<Found> {
    const signal = AbortSignal.timeout(timeoutMs);
    for (;;) {
      const found = look();
      if (found) return found;
      if (this.endedAt !== null) throw this.error(`It exited before ${what}`);
      await once(this.changes, "change", { signal }).catch(() => {
        throw this.error(`No ${what} within ${timeoutMs} ms`);
      });
    }
  }

  private error(problem: string): Error {
    const output = `${this.stdout.slice(-1500)}${this.stderr.slice(-2500)}`;
    return new Error(`${problem}: ${this.child.spawnargs.join(" ")}\n${output}`);
  }
}

function matches(event: RunEvent, match: EventMatch): boolean {
  if (typeof match === "function") return match(event);
  return Object.entries(match).every(([field, value]) => isDeepStrictEqual(event[field], value));
}
