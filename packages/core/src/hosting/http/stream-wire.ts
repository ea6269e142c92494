import { base64urlnopad } from "@scure/base";
import type { Crypto } from "../../ports/crypto";
import { toUtf8 } from "../../util/bytes";

export const KEY_BYTES = 32;
/** The host's key and padding. Some browsers deliver nothing until they have a kibibyte. */
export const PREAMBLE_BYTES = 1024;
/** More than one, so that the link stays busy while an answer travels back. */
export const POSTS_IN_FLIGHT = 3;

/** `/stream/KEY` to open one, and `/stream/KEY/NUMBER/TAG` to post to it. */
export const STREAM_PATH = /^\/stream\/([\w-]{43})(?:\/(\d{1,15})\/([\w-]{43}))?$/;

export function streamPath(publicKey: Uint8Array): string {
  return `/stream/${base64urlnopad.encode(publicKey)}`;
}

/**
 * Someone who reads the traffic cannot make this tag, so cannot break a stream by posting to it.
 * The body needs none: it holds the channel's own authenticated records.
 */
export function postTag(crypto: Crypto, secret: Uint8Array, number: number, size: number): string {
  return base64urlnopad.encode(crypto.hmacSha256(secret, toUtf8(`dfs post ${number} ${size}`)));
}
