import { execFileSync, spawnSync } from "node:child_process";
import { accessSync, constants } from "node:fs";
import { delimiter, join } from "node:path";

/** Runs a short command to its end. Throws, with what it said, if it fails. */
export function exec([program = "", ...args]: string[], input?: string): string {
  return execFileSync(program, args, { input, encoding: "utf8", stdio: "pipe" });
}

/** A program's full path, or null if it is not installed. */
export function findProgram(name: string): string | null {
  const paths = (process.env.PATH ?? "").split(delimiter).map((folder) => join(folder, name));
  return paths.find(isExecutable) ?? null;
}

function isExecutable(path: string): boolean {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

const mayUnshare = (kind: string) => spawnSync("unshare", [kind, "true"]).status === 0;

/** Needs Linux, root, iproute2 and nftables. */
export const canMakeNetworks = ["ip", "tc", "nft"].every(findProgram) && mayUnshare("--net");

/** Needs Linux and root. */
export const canMakeDisks = mayUnshare("--mount");
