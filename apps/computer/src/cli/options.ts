import { isIPv4 } from "node:net";
import { homedir } from "node:os";
import { resolve } from "node:path";
import { InvalidArgumentError, Option } from "commander";

export function parseNumber(least: number, most: number, what: string) {
  return (typed: string): number => {
    const value = /^\s*\d+\s*$/.test(typed) ? Number(typed) : Number.NaN;
    if (value >= least && value <= most) return value;
    throw new InvalidArgumentError(`Give ${what} from ${least} to ${most}.`);
  };
}

export const parsePort = parseNumber(0, 65_535, "a port");

/** Shells leave the `~` of `--out=~/x` alone, and Windows always does. */
export function parseFolder(typed: string): string {
  if (typed === "") throw new InvalidArgumentError("Name a folder.");
  return resolve(typed.replace(/^~(?=$|[\\/])/, homedir));
}

export function parseBind(typed: string): string {
  const address = typed.trim().replace(/^localhost$/i, "127.0.0.1");
  if (isIPv4(address)) return address;
  throw new InvalidArgumentError("Give one of this computer's IPv4 addresses, without a port.");
}

export function parseName(typed: string): string {
  if (typed.trim() === "") throw new InvalidArgumentError("It is empty.");
  return typed.trim();
}

export const outOption = () =>
  new Option(
    "-o, --out <dir>",
    "where to save (default: ~/Downloads/Device File Sharing)",
  ).argParser(parseFolder);

export const portOption = () =>
  new Option("-p, --port <n>", "listen on this port (default: 47800, or any free one)").argParser(
    parsePort,
  );
