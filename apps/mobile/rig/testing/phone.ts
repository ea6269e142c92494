import "@dfs/guest/embed";
import { randomUUID } from "node:crypto";
import { copyFileSync, mkdtempSync, realpathSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { cached } from "../../../../bin/build-cache.js";
import { bundleRig } from "../bundle.js";
import type { handset } from "../handset";
import type { boot } from "./entry";

export const SYSTEMS = ["android", "ios"] as const;

const bundle = await cached("phone-rig-tests", (folder) => bundleRig("testing/entry.ts", folder));

/** A new folder that goes when the test ends. */
export function scratchFolder(): string {
  const folder = realpathSync(mkdtempSync(join(tmpdir(), "dfs-phone-")));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}

/** Starts the app's code afresh in this process, on a phone that uses loopback only. */
export async function startPhone(settings: Partial<typeof handset> = {}) {
  // Node loads a module once for each file name. An import would have Vite transform it again.
  const copy = join(scratchFolder(), `${randomUUID()}.mjs`);
  copyFileSync(bundle, copy);
  const entry: { boot: typeof boot } = createRequire(import.meta.url)(copy);
  const code = await entry.boot({ home: scratchFolder(), ...settings, bind: "127.0.0.1" });
  code.i18n.loadAndActivate({ locale: "en", messages: {} });
  onTestFinished(async () => void (await code.stopTcpThread()));
  return {
    ...code,
    /** The arguments of each native call of that name so far. */
    calls: (name: string) =>
      code.handset.calls.filter((it) => it.name === name).map((it) => it.args),
    setAppState(state: string) {
      code.handset.appState = state;
      code.deviceEvents.emit("appState", state);
    },
  };
}

export async function startPlatform(settings: Partial<typeof handset> = {}) {
  const phone = await startPhone(settings);
  return { ...phone, ...phone.createPhonePlatform() };
}
