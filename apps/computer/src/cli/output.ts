import type { Writable } from "node:stream";
import type { FailureCode } from "@dfs/core/failure";
import { safeMessage, safeText } from "@dfs/core/util/safe-text";
import type { Tone } from "@dfs/view/tokens";
import { FAILURE_WORDING } from "@dfs/view/wording";
import picocolors from "picocolors";

export type Stream = Writable & { isTTY?: boolean; columns?: number };

const COLOR_OF_TONE = {
  neutral: "dim",
  accent: "cyan",
  success: "green",
  warning: "yellow",
  danger: "red",
  info: "bold",
} as const satisfies Record<Tone, string>;

const LISTED_AT_MOST = 10;

/** All that a command prints. Every method but `draw` makes its text harmless in a terminal. */
export class Output {
  /** Set while progress bars are drawn. Erases them, so that a line can take their place. */
  eraseBars: (() => void) | null = null;
  /** A background job leaves the terminal to the shell. */
  isInBackground = false;
  /** Lines wait here while a question is being typed. */
  private held: (() => void)[] | null = null;
  private readonly results: Stream;

  constructor(
    private readonly stdout: Stream,
    readonly stderr: Stream,
    readonly json: boolean,
  ) {
    this.results = json ? stderr : stdout;
    // A reader that went away, as in `dfs history | head`, must not end a transfer.
    for (const stream of [stdout, stderr]) stream.on("error", () => {});
  }

  /** Whether progress bars may be drawn now. */
  get isLive(): boolean {
    return this.stderr.isTTY === true && this.held === null && !this.isInBackground;
  }

  /** Either stream will do: through `| tee`, results still reach the terminal. */
  get hasTerminal(): boolean {
    return this.results.isTTY === true || this.stderr.isTTY === true;
  }

  /** One JSON line, with `--json` only. */
  event(event: string, fields: object = {}): void {
    if (!this.json) return;
    const line = JSON.stringify({ event, ...fields }).replace(/[\p{Cc}\p{Bidi_C}]/gu, (found) => {
      return `\\u${found.charCodeAt(0).toString(16).padStart(4, "0")}`;
    });
    if (this.stdout.isTTY) this.eraseBars?.();
    this.stdout.write(`${line}\n`);
  }

  /** A line of the result: on standard output, unless `--json` has taken that. */
  say(line: string, tone?: Tone): void {
    this.print(this.results, safeText(line), tone);
  }

  /** A line about the work, on standard error. */
  note(line: string, tone?: Tone): void {
    this.print(this.stderr, safeText(line), tone);
  }

  /** A heading over its first few lines. Prints nothing for no lines. */
  list(heading: string, lines: string[], tone?: Tone): void {
    if (lines.length === 0) return;
    this.note(heading, tone);
    for (const line of lines.slice(0, LISTED_AT_MOST)) this.note(`  ${line}`);
    if (lines.length > LISTED_AT_MOST) this.note(`  and ${lines.length - LISTED_AT_MOST} more`);
  }

  /** Someone's text, with its lines and tabs. */
  message(text: string): void {
    this.print(this.results, safeMessage(text).replace(/\n$/, ""));
  }

  /** Our own drawing, such as a QR code, as it is. */
  draw(picture: string): void {
    this.print(this.results, picture);
  }

  /** What went wrong, and what to do next. */
  failure(code: FailureCode, detail?: string | null): void {
    const { title, next } = FAILURE_WORDING[code];
    this.note(detail ? `${title}: ${detail}` : title, "danger");
    this.note(next);
    if (code === "database-damaged") this.note("To repair them, run dfs again with --repair.");
  }

  /** Keeps the terminal to one prompt until it is over. */
  async holding<Result>(prompt: () => Promise<Result>): Promise<Result> {
    this.eraseBars?.();
    const held: (() => void)[] = [];
    this.held = held;
    try {
      return await prompt();
    } finally {
      this.held = null;
      for (const print of held) print();
    }
  }

  async flush(): Promise<void> {
    this.eraseBars?.();
    const streams = [this.stdout, this.stderr];
    await Promise.all(streams.map((stream) => new Promise((done) => stream.write("", done))));
  }

  private print(stream: Stream, text: string, tone?: Tone): void {
    if (this.held && stream.isTTY) {
      this.held.push(() => this.print(stream, text, tone));
      return;
    }
    this.eraseBars?.();
    const colors = picocolors.createColors(stream.isTTY === true && picocolors.isColorSupported);
    stream.write(`${tone ? colors[COLOR_OF_TONE[tone]](text) : text}\n`);
  }
}
