import { join } from "node:path";
import { type BrowserOptions, LabBrowser } from "./browser.ts";
import { type Content, makeTree } from "./files.ts";
import type { Lab } from "./lab.ts";

/** A room on `dfs` with these paths dropped, and a Chromium to join it from. */
export async function openRoom(lab: Lab, paths: string[] = [], options?: BrowserOptions) {
  const host = lab.device("Kitchen laptop");
  const hosting = host.run(["room", "host", "--out", host.inbox, ...paths]);
  const browser = await LabBrowser.start(lab, "Chromium", options);
  const { url } = await hosting.next({ event: "link" });
  return { host, hosting, browser, url: String(url) };
}

/** Makes loose files in a new folder, and returns their paths in order. */
export async function makeFiles(lab: Lab, files: Record<string, Content>): Promise<string[]> {
  const folder = await makeTree(lab.folder(), files);
  return Object.keys(files).map((name) => join(folder, name));
}
