import type { AppEvent } from "@dfs/core/app";
import { Failure, toFailure } from "@dfs/core/failure";
import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { parse, stringify } from "devalue";

// What the page and the command agree on. This file runs in both.

export const ROUTES = {
  /** Tells a wrong token from a command that is gone, which a WebSocket's error cannot. */
  check: "/_dfs/check",
  rpc: "/_dfs/rpc",
  file: "/_dfs/file",
  stage: "/_dfs/stage",
  launch: "/_dfs/launch",
} as const;

export interface CommandFunctions {
  call(group: string, method: string, args: unknown[]): Promise<unknown>;
}

export interface PageFunctions {
  event(event: AppEvent): void;
}

/** Unlike JSON, this keeps `undefined`, bytes and the codes of failures. */
export function serialize(value: unknown): string {
  return stringify(value, {
    Failure: (error) => {
      if (!(error instanceof Error)) return false;
      const { code, detail } = toFailure(error);
      return [code, detail];
    },
  });
}

export function deserialize(text: string) {
  return parse(text, { Failure: ([code, detail]) => new Failure(code, detail) });
}

/** A file's URL can end up in an address bar, so it opens that file and does not hold the token. */
export function signPath(token: string, path: string): string {
  return bytesToHex(hmac(sha256, utf8ToBytes(token), utf8ToBytes(path)));
}
