import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { type Browser, type LaunchOptions, launch } from "puppeteer-core";
import { Guest } from "./guest.ts";
import type { Lab } from "./lab.ts";
import { findProgram } from "./machine.ts";
import type { Host } from "./network.ts";

export const BROWSER_PROGRAMS = { Chromium: "chromium", Firefox: "firefox-esr" } as const;

export type BrowserName = keyof typeof BROWSER_PROGRAMS;

export const hasBrowser = (name: BrowserName) => findProgram(BROWSER_PROGRAMS[name]) !== null;

/** Browsers trust loopback as they trust HTTPS. Under this name it is like any LAN address. */
const LAN_NAME = "peer.test";

export interface BrowserOptions {
  /** Chromium only, since Firefox is driven through a port on its own loopback. */
  host?: Host;
  /** Chromium only. */
  flags?: string[];
}

function chromium(
  lab: Lab,
  downloads: string,
  { host, flags = [] }: BrowserOptions,
): LaunchOptions {
  const command = [BROWSER_PROGRAMS.Chromium];
  const launcher = join(lab.folder(), "chromium");
  const line = (host ? host.wrap(command) : command).join(" ");
  writeFileSync(launcher, `#!/bin/sh\nexec ${line} "$@"\n`, { mode: 0o755 });
  return {
    executablePath: launcher,
    pipe: true,
    // It would back shared memory with files on disk, as no user's browser does.
    ignoreDefaultArgs: ["--disable-dev-shm-usage"],
    downloadBehavior: { policy: "allow", downloadPath: downloads },
    args: [
      "--no-sandbox",
      "--no-first-run",
      "--no-proxy-server",
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      "--disable-quic",
      `--host-resolver-rules=MAP ${LAN_NAME} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 192.168.*`,
      ...flags,
    ],
  };
}

function firefox(downloads: string): LaunchOptions {
  return {
    browser: "firefox",
    executablePath: findProgram(BROWSER_PROGRAMS.Firefox) ?? "",
    extraPrefsFirefox: {
      "browser.download.dir": downloads,
      "browser.download.folderList": 2,
      "browser.download.alwaysOpenPanel": false,
      "network.dns.localDomains": LAN_NAME,
      // Whatever Firefox might fetch for itself resolves to loopback and stays on this machine.
      "network.dns.forceResolve": "127.0.0.1",
      "network.proxy.type": 0,
      "network.trr.mode": 5,
      "network.captive-portal-service.enabled": false,
      "network.connectivity-service.enabled": false,
      "dom.push.connection.enabled": false,
    },
  };
}

/** A real browser with an ordinary profile of its own, which ends with the lab. */
export class LabBrowser {
  readonly downloads: string;
  readonly driver: Browser;

  private constructor(driver: Browser, downloads: string) {
    this.driver = driver;
    this.downloads = downloads;
  }

  static async start(lab: Lab, name: BrowserName, options: BrowserOptions = {}) {
    const downloads = lab.folder();
    const ending = new AbortController();
    lab.onClose(() => ending.abort());
    const driver = await launch({
      ...(name === "Chromium" ? chromium(lab, downloads, options) : firefox(downloads)),
      userDataDir: lab.folder(),
      defaultViewport: { width: 1280, height: 800 },
      // Watching requests would copy every upload to the driver.
      networkEnabled: false,
      timeout: 90_000,
      protocolTimeout: 900_000,
      signal: ending.signal,
    });
    return new LabBrowser(driver, downloads);
  }

  async newGuest({ isPrivate = false } = {}): Promise<Guest> {
    const downloadBehavior = { policy: "allow", downloadPath: this.downloads } as const;
    const context = isPrivate
      ? await this.driver.createBrowserContext({ downloadBehavior })
      : this.driver.defaultBrowserContext();
    return new Guest(await context.newPage(), this.downloads);
  }

  /** Opens a link in a new tab, and waits until it has been let in. */
  async join(link: string): Promise<Guest> {
    const guest = await this.newGuest();
    await guest.open(lanLink(link));
    await guest.joined();
    return guest;
  }
}

/** The link as another device on the network would have it. */
export function lanLink(link: string): string {
  return link.replace("127.0.0.1", LAN_NAME);
}
