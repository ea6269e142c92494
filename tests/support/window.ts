import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { basename, dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import type Axe from "axe-core";
import { chromium, type Locator, type Page } from "playwright-core";
import type { Device } from "./device.ts";
import type { Lab } from "./lab.ts";
import { canMakeNetworks, findProgram } from "./machine.ts";
import type { Host, Network } from "./network.ts";
import type { Run } from "./run.ts";

const SCREENS =
  process.env.DFS_WINDOW_DIR || fileURLToPath(new URL("../../apps/mobile/dist", import.meta.url));
const AXE = createRequire(import.meta.url).resolve("axe-core/axe.min.js");

/** Needs Chromium and the web export, which `npm test` makes. */
export const canOpenWindows =
  findProgram("chromium") !== null && existsSync(join(SCREENS, "index.html"));

export const PHONE_SIZE = { width: 390, height: 844 };
const WIDE_SIZE = { width: 1180, height: 760 };

export interface WindowOptions {
  /** Without one, the window binds to loopback. */
  host?: Host;
  size?: { width: number; height: number };
  scale?: number;
}

/** A real `dfs`, and a Chromium that shows its window. Both end with the lab. */
export class AppWindow {
  readonly device: Device;
  readonly run: Run;
  readonly page: Page;
  readonly host: Host | undefined;
  /** Uncaught errors and error logs of the page. */
  readonly errors: string[] = [];

  private constructor(device: Device, run: Run, page: Page, host?: Host) {
    this.device = device;
    this.run = run;
    this.page = page;
    this.host = host;
    page.on("pageerror", (error) => this.errors.push(String(error)));
    page.on("console", (line) => line.type() === "error" && this.errors.push(line.text()));
  }

  static async open(lab: Lab, name: string, options: WindowOptions = {}): Promise<AppWindow> {
    const { host, size = WIDE_SIZE, scale } = options;
    const device = lab.device(name, { host });
    const run = device.run(["window", "--no-open", "--out", device.inbox], {
      env: { HOME: lab.folder() },
    });

    const launcher = join(lab.folder(), "chromium");
    const line = (host ? host.wrap(["chromium"]) : ["chromium"]).join(" ");
    writeFileSync(launcher, `#!/bin/sh\nexec ${line} "$@"\n`, { mode: 0o755 });
    const browser = await chromium.launch({
      executablePath: launcher,
      args: ["--no-proxy-server", "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1"],
    });
    lab.onClose(() => void browser.close());
    const page = await browser.newPage({
      viewport: size,
      deviceScaleFactor: scale,
      permissions: ["clipboard-read", "clipboard-write"],
    });
    page.setDefaultTimeout(45_000);

    const window = new AppWindow(device, run, page, host);
    await page.goto(String((await run.next({ event: "link" })).url));
    await window.heading("Home").waitFor();
    return window;
  }

  get name(): string {
    return this.device.name;
  }

  /** Screens that were left stay in the page, hidden. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  heading(name: string | RegExp): Locator {
    return this.page.getByRole("heading", { name, exact: true }).first();
  }

  button(name: string | RegExp): Locator {
    const usable = this.page.locator("*:not([inert] *)");
    return this.page.getByRole("button", { name, exact: true }).and(usable).first();
  }

  field(name: string): Locator {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  press(name: string | RegExp): Promise<void> {
    return this.button(name).click();
  }

  tab(name: string): Promise<void> {
    return this.page.getByRole("tab", { name, exact: true }).click();
  }

  /** Waits until this text is on the screen. */
  shows(text: string | RegExp): Promise<void> {
    return this.text(text).waitFor();
  }

  clipboard(): Promise<string> {
    return this.page.evaluate("navigator.clipboard.readText()");
  }

  async goHome(): Promise<void> {
    await this.page.goto(new URL("/", this.page.url()).href);
    await this.heading("Home").waitFor();
  }

  /** From Home. */
  startSendTo(other: { name: string }): Promise<void> {
    return this.press(new RegExp(`^${other.name} Online`));
  }

  /** On Send: adds files or folders, which share a parent, through the path browser. */
  async choose(...paths: [string, ...string[]]): Promise<void> {
    await this.tab("Files");
    await this.press("Choose files");
    await this.field("Folder path").fill(dirname(paths[0]));
    await this.field("Folder path").press("Enter");
    for (const path of paths) {
      await this.page.getByRole("checkbox", { name: basename(path), exact: true }).click();
    }
    await this.press(/^Add \d+ items?$/);
  }

  async shownCode(): Promise<string> {
    return this.page.getByTestId("code").innerText();
  }

  /** What axe finds against WCAG 2.2 AA on the screen as it is, in light and dark. */
  async accessibilityFaults(): Promise<string[]> {
    await this.page.evaluate(`window.axe || (() => { ${readFileSync(AXE, "utf8")} })()`);
    const faults = [];
    for (const colorScheme of ["dark", "light"] as const) {
      await this.page.emulateMedia({ colorScheme });
      const { violations } = await this.page.evaluate<Axe.AxeResults>(
        'axe.run({ runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"] })',
      );
      faults.push(
        ...violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}, ${colorScheme}: ${html.slice(0, 200)}`),
        ),
      );
    }
    return faults;
  }
}

/** A wide window and a phone-sized one that see each other, on a LAN of their own where one can be made. */
export async function openTwoWindows(
  lab: Lab,
  scale?: number,
): Promise<{ laptop: AppWindow; phone: AppWindow; network?: Network }> {
  const network = canMakeNetworks ? lab.network() : undefined;
  const [laptop, phone] = await Promise.all([
    AppWindow.open(lab, "Kitchen laptop", { host: network?.addHost(), scale }),
    AppWindow.open(lab, "Blue phone", { host: network?.addHost(), scale, size: PHONE_SIZE }),
  ]);
  return { laptop, phone, network };
}
