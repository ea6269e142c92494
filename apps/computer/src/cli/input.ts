import { spawnSync } from "node:child_process";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";
import { setImmediate, setTimeout as sleep } from "node:timers/promises";
import type { ReadStream } from "node:tty";
import type { Cancel } from "@dfs/core/ports/clock";
import type { Output } from "./output";

export interface Input {
  readonly isTerminal: boolean;
  /** Null at the end of input, or once `withdrawn` fires. The prompt is printed as it is. */
  readLine(prompt: string, withdrawn?: AbortSignal): Promise<string | null>;
  /** Drops what was typed at a terminal before now. Piped lines stay. */
  forgetTypedAhead(): Promise<void>;
  /** Single key presses, between prompts. Null where there is no keyboard to listen to. */
  onKey(listener: (key: string) => void): Cancel | null;
}

/** Nothing is read until it is asked for, so a command in a shell loop leaves the loop's input alone. */
export function createPipedInput(stdin: Readable, output: Output): Input {
  let lines: AsyncIterator<string> | undefined;
  // A read that outlives its question serves the next one, so no line is lost.
  let reading: Promise<IteratorResult<string>> | undefined;

  return {
    isTerminal: false,
    onKey: () => null,
    forgetTypedAhead: async () => {},
    async readLine(prompt, withdrawn) {
      if (prompt) output.note(prompt);
      lines ??= createInterface({ input: stdin })[Symbol.asyncIterator]();
      reading ??= lines.next();
      const gone = new Promise<null>((resolve) => {
        withdrawn?.addEventListener("abort", () => resolve(null));
      });
      const read = await Promise.race([gone, reading]);
      if (!read) return null;
      reading = undefined;
      return read.done ? null : read.value;
    },
  };
}

const CTRL_C = "\x03";
const CTRL_Z = "\x1a";

export function createTerminalInput(stdin: ReadStream, output: Output): Input {
  let keyListener: ((key: string) => void) | null = null;
  let prompting = false;
  let nextLook: NodeJS.Timeout | undefined;

  function onData(keys: Buffer) {
    const key = keys.toString();
    if (key === CTRL_C) process.emit("SIGINT", "SIGINT");
    else if (key === CTRL_Z && process.platform !== "win32") suspend();
    else keyListener?.(key.toLowerCase());
  }

  function listenForKeys(on: boolean) {
    stdin.off("data", onData).setRawMode(on);
    if (on) stdin.on("data", onData).resume();
    else stdin.pause();
  }

  /** Nothing tells a running job that it was brought to the foreground, so it looks now and then. */
  function takeKeysInForeground() {
    clearTimeout(nextLook);
    if (!keyListener || prompting) return;
    output.isInBackground = !isForeground();
    if (output.isInBackground) nextLook = setTimeout(takeKeysInForeground, 2000).unref();
    else listenForKeys(true);
  }

  function suspend() {
    output.eraseBars?.();
    listenForKeys(false);
    process.once("SIGCONT", takeKeysInForeground);
    process.kill(0, "SIGTSTP");
  }

  async function prompt(text: string, withdrawn?: AbortSignal) {
    prompting = true;
    if (keyListener) listenForKeys(false);
    const reader = createInterface({ input: stdin, output: output.stderr, prompt: `${text} ` });
    const close = () => reader.close();
    let answer: string | null = null;
    reader.once("line", (line) => {
      answer = line;
      close();
    });
    reader.once("SIGINT", () => process.emit("SIGINT", "SIGINT"));
    reader.on("SIGCONT", () => reader.prompt());
    withdrawn?.addEventListener("abort", close);
    reader.prompt();
    await new Promise((resolve) => reader.once("close", resolve));
    withdrawn?.removeEventListener("abort", close);
    if (answer === null) output.stderr.write("\n");
    prompting = false;
    takeKeysInForeground();
    return answer;
  }

  return {
    isTerminal: true,
    readLine: async (text, withdrawn) =>
      stdin.readableEnded ? null : output.holding(() => prompt(text, withdrawn)),
    async forgetTypedAhead() {
      if (stdin.readableEnded) return;
      listenForKeys(true);
      await sleep(30);
      // A busy process may run the timer before it has looked at the terminal.
      await setImmediate();
      listenForKeys(false);
      takeKeysInForeground();
    },
    onKey(listener) {
      keyListener = listener;
      // Before the first bar is drawn, and late enough that a short transfer never pays for it.
      nextLook = setTimeout(takeKeysInForeground, 150).unref();
      return () => {
        keyListener = null;
        if (!prompting && stdin.isRaw) listenForKeys(false);
      };
    },
  };
}

/** A background job that touches the keyboard is stopped by the system, mid-transfer. */
function isForeground(): boolean {
  if (process.platform === "win32") return true;
  const { stdout } = spawnSync("ps", ["-o", "pgid=", "-o", "tpgid=", "-p", String(process.pid)]);
  const [own, foreground] = String(stdout).trim().split(/\s+/);
  return own === foreground;
}
