import { existsSync } from "node:fs";
import { join, resolve } from "node:path";
import { createApp } from "@dfs/core/app";
import { loadGuestPage } from "../platform/guest-page";
import { INSTALL_ROOT } from "../platform/installation";
import { createNodePlatform, type NodePlatformOptions } from "../platform/node-platform";
import { openInSystem } from "./system-opener";
import { startWindowServer } from "./window-server";

export class WindowMissing extends Error {
  constructor() {
    super(
      'This copy has no window: run "npm start" in a clone of the repository, or install the package that "npm run package" makes there.',
    );
  }
}

export interface WindowOptions extends NodePlatformOptions {
  name?: string;
  /** Where other devices connect. */
  port?: number;
  /** Where the browser connects. */
  windowPort?: number;
  /** Whether to open the default browser. */
  browser: boolean;
}

export interface OpenWindow {
  url: string;
  port: number | null;
  close(): Promise<void>;
}

/** Runs the app, and serves its screens to this computer alone. */
export async function openWindow(options: WindowOptions): Promise<OpenWindow> {
  const screens = resolve(process.env.DFS_WINDOW_DIR || join(INSTALL_ROOT, "apps/mobile/dist"));
  if (!existsSync(join(screens, "index.html"))) throw new WindowMissing();

  const guestPage = await loadGuestPage();
  const platform = await createNodePlatform(options);
  const closers = [() => platform.close()];
  const close = async () => {
    for (const closeOne of closers.splice(0).reverse()) await closeOne();
  };
  try {
    const app = await createApp(platform, { name: options.name, port: options.port, guestPage });
    closers.push(() => app.stop());
    await app.start();
    const server = await startWindowServer({ app, platform, screens, port: options.windowPort });
    closers.push(() => server.close());
    // Without a browser to open, as over SSH, the printed address is the way in.
    if (options.browser) openInSystem(server.launchUrl).catch(() => {});
    const { self } = await app.api.devices.nearby();
    return { url: server.url, port: self.port, close };
  } catch (error) {
    await close();
    throw error;
  }
}
