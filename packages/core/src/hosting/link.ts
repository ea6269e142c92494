import { base64urlnopad, hex } from "@scure/base";
import { stringify as uuidText } from "uuid";
import { Failure } from "../failure";
import { formatAddress, parseAddress } from "../nearby/address";
import type { Address } from "../ports/sockets";
import { USUAL_ROOM_PORT } from "./limits";

/** What gets a member into one room. */
export interface Ticket {
  roomId: string;
  hostFingerprint: string;
  /** In hex. Null for a member who is known by their own key. */
  sessionKey: string | null;
}

export interface RoomLink {
  address: Address;
  /** Null for a typed address. */
  ticket: Ticket | null;
}

export const SESSION_KEY_BYTES = 16;

/** Three parts of 16 bytes, in base64url. */
const FRAGMENT = /^[\w-]{64}/;
const MAX_TEXT_LENGTH = 4096;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SCHEME = /https?:\/\//i;
/** A path, a query that a chat app added, or the end of a sentence. */
const AFTER_ADDRESS = /[/?].*|[.,;!)>"'’”`]+$/;

/** The secrets go in the fragment, which a browser never sends. */
export function formatRoomLink(address: Address, ticket: Ticket & { sessionKey: string }): string {
  const parts = ticket.roomId.replaceAll("-", "") + ticket.hostFingerprint + ticket.sessionKey;
  return `http://${formatAddress(address)}/#${base64urlnopad.encode(hex.decode(parts))}`;
}

/** Takes a link or an address as people paste or type it: quoted, wrapped, or in a sentence. */
export function parseRoomLink(text: string): RoomLink {
  if (text.length > MAX_TEXT_LENGTH) throw new Failure("bad-link", "it is too long");
  const plain = text.normalize("NFKC").replace(INVISIBLE, "");
  const link = (plain.split(SCHEME)[1] ?? plain).replace(/^[\s<("'‘“`]+/, "");
  const [place = "", fragment = ""] = link.replace(/\s+/g, "").split(/#|%23/);
  const address = parsePlace(place.replace(AFTER_ADDRESS, ""));
  return { address, ticket: fragment ? parseTicket(fragment) : null };
}

/** Whether a scanned code opens a room or a QR session. */
export function isRoomLink(text: string): boolean {
  try {
    return parseRoomLink(text).ticket !== null;
  } catch {
    return false;
  }
}

export function endsMidLink(text: string): boolean {
  return /#[\w-]{1,63}$/.test(text.replace(/\s+/g, ""));
}

function parsePlace(place: string): Address {
  try {
    const { host, port } = parseAddress(
      /:\d+$/.test(place) ? place : `${place}:${USUAL_ROOM_PORT}`,
    );
    return { host, port };
  } catch {
    throw new Failure("bad-link", "it has no valid address");
  }
}

function parseTicket(fragment: string): Ticket {
  try {
    const bytes = base64urlnopad.decode(FRAGMENT.exec(fragment)?.[0] ?? "");
    return {
      roomId: uuidText(bytes),
      hostFingerprint: hex.encode(bytes.subarray(16, 32)),
      sessionKey: hex.encode(bytes.subarray(32)),
    };
  } catch {
    throw new Failure("bad-link", "the part after # is cut short or changed");
  }
}
