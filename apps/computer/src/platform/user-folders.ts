import { existsSync, readFileSync } from "node:fs";
import { homedir } from "node:os";
import { join } from "node:path";
import envPaths from "env-paths";

const USUAL = {
  desktop: { xdg: "DESKTOP", name: "Desktop" },
  documents: { xdg: "DOCUMENTS", name: "Documents" },
  downloads: { xdg: "DOWNLOAD", name: "Downloads" },
  pictures: { xdg: "PICTURES", name: "Pictures" },
  videos: { xdg: "VIDEOS", name: process.platform === "darwin" ? "Movies" : "Videos" },
};

export type UsualFolder = keyof typeof USUAL;

/** Linux desktops name these folders in the user's language, and record that in one file. */
function recordedFolder(key: string): string | undefined {
  const file = join(process.env.XDG_CONFIG_HOME || join(homedir(), ".config"), "user-dirs.dirs");
  if (!existsSync(file)) return undefined;
  const line = new RegExp(`^XDG_${key}_DIR="(.+)"`, "m").exec(readFileSync(file, "utf8"));
  return line?.[1]?.replace(/^\$HOME/, homedir);
}

export function usualFolder(kind: UsualFolder): string {
  const { xdg, name } = USUAL[kind];
  return recordedFolder(xdg) ?? join(homedir(), name);
}

export function defaultInbox(): string {
  return join(usualFolder("downloads"), "Device File Sharing");
}

export function defaultDataFolder(): string {
  return envPaths("device-file-sharing", { suffix: "" }).data;
}
