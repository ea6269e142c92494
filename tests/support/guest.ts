/// <reference lib="dom" />
/// <reference lib="dom.iterable" />
import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { ElementHandle, type Page } from "puppeteer-core";
import { until } from "./until.ts";

const WAIT_MS = 120_000;
const POLL = { polling: 50, timeout: WAIT_MS };

/** The guest page in one tab, used as a person would. */
export class Guest {
  readonly page: Page;
  /** Uncaught exceptions, and anything that the content security policy refused. */
  readonly errors: string[] = [];
  private readonly downloads: string;

  constructor(page: Page, downloads: string) {
    this.page = page;
    this.downloads = downloads;
    page.setDefaultTimeout(WAIT_MS);
    page.on("pageerror", (error) => this.errors.push(String(error)));
    page.on("console", (message) => {
      if (/Content.Security.Policy/i.test(message.text())) this.errors.push(message.text());
    });
  }

  async open(url: string): Promise<void> {
    await this.page.goto(url);
  }

  /** The page drops the key from its address once it is in. */
  async joined(): Promise<void> {
    await this.page.waitForFunction(() => document.querySelector(".shell") && !location.hash, POLL);
  }

  /** Empty while the page reloads. */
  text(): Promise<string> {
    return this.page
      .evaluate(() => document.getElementById("page")?.textContent ?? "")
      .catch(() => "");
  }

  async sees(wanted: string | RegExp, timeoutMs = WAIT_MS): Promise<void> {
    const matches = (text: string) =>
      typeof wanted === "string" ? text.includes(wanted) : wanted.test(text);
    await until(async () => matches(await this.text()), String(wanted), timeoutMs).catch(
      async (error) => {
        throw new Error(`${error.message}. The page says: ${await this.text()} ${this.errors}`);
      },
    );
  }

  /** Presses the enabled button or label with this name, inside the top sheet if there is one. */
  async press(name: string): Promise<void> {
    await this.page.bringToFront();
    const found = await this.page.waitForFunction(
      (wanted) => {
        const top = [...document.querySelectorAll("dialog[open]")].at(-1) ?? document;
        return [...top.querySelectorAll("button:enabled, label")].find(
          (one) => (one.ariaLabel ?? one.textContent?.trim()) === wanted && one.checkVisibility(),
        );
      },
      POLL,
      name,
    );
    if (found instanceof ElementHandle) await found.click();
  }

  async sendFiles(paths: string[]): Promise<void> {
    await (await this.page.waitForSelector("input[name=files]"))?.uploadFile(...paths);
  }

  /** Chromium only. */
  async sendFolder(path: string): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForFileChooser(),
      this.press("Send folder"),
    ]);
    await chooser.accept([path]);
  }

  /** Chromium only. */
  async dropFromDesktop(paths: string[]): Promise<void> {
    await this.page.bringToFront();
    const session = await this.page.createCDPSession();
    const data = { items: [], files: paths, dragOperationsMask: 1 };
    for (const type of ["dragEnter", "dragOver", "drop"] as const) {
      await session.send("Input.dispatchDragEvent", { type, x: 200, y: 200, data });
    }
  }

  async sendText(text: string): Promise<void> {
    await this.press("Send text");
    await this.page.locator("textarea").fill(text);
    await this.press("Send");
  }

  async setName(name: string): Promise<void> {
    await this.page.bringToFront();
    await this.page.locator(".welcome input").fill(name);
    await this.press("Set name");
  }

  /** Waits until a running send or save has come this far. */
  async reached(percent: number): Promise<void> {
    await this.page.waitForFunction(
      (least) =>
        (document.querySelector<HTMLProgressElement>("[data-phase=moving] progress")?.value ?? 0) >=
        least,
      POLL,
      percent,
    );
  }

  /** Waits until the browser has finished writing a download, and returns its path. */
  async downloaded(name: string, timeoutMs = WAIT_MS): Promise<string> {
    const path = join(this.downloads, name);
    const isWriting = () => readdirSync(this.downloads).some((n) => /\.(part|crdownload)$/.test(n));
    await this.sees(/In your downloads/, timeoutMs);
    await until(() => existsSync(path) && !isWriting(), `the download ${name}`, timeoutMs);
    return path;
  }
}
