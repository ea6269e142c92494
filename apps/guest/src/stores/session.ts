import type { Ticket } from "@dfs/core/hosting/link";
import { randomBytes } from "@noble/hashes/utils.js";
import { hex } from "@scure/base";
import * as v from "valibot";

const STORAGE_KEY = "dfs-session";

/** Items of one drop, by its number in the feed. Null means all of them. */
const ChoiceSchema = v.object({ drop: v.number(), indexes: v.nullable(v.array(v.number())) });

export type Choice = v.InferOutput<typeof ChoiceSchema>;

const SessionSchema = v.object({
  privateKey: v.pipe(v.string(), v.hexadecimal(), v.length(64)),
  ticket: v.nullable(
    v.object({
      roomId: v.string(),
      hostFingerprint: v.string(),
      sessionKey: v.nullable(v.string()),
    }),
  ),
  name: v.nullable(v.string()),
  saved: v.array(ChoiceSchema),
  unfinished: v.array(v.object({ id: v.string(), choices: v.array(ChoiceSchema) })),
  /** Drops with a higher number are saved unasked. */
  autoSaveAfter: v.nullable(v.number()),
});

const StoredSchema = v.pipe(v.string(), v.parseJson(), SessionSchema);

type Session = v.InferOutput<typeof SessionSchema>;

function readStored(): Session | null {
  try {
    return v.parse(StoredSchema, sessionStorage.getItem(STORAGE_KEY));
  } catch {
    return null;
  }
}

/**
 * What this tab needs to be the same member after a reload. It holds no file name, content or
 * drop id, since a reload may reach another host at the same address.
 */
export class TabSession {
  readonly data: Session;
  private isForgotten = false;

  constructor(linked: Ticket | null) {
    const stored = readStored();
    const isSameRoom = stored?.ticket && (!linked || linked.roomId === stored.ticket.roomId);
    this.data = isSameRoom
      ? { ...stored, ticket: linked ?? stored.ticket }
      : {
          privateKey: hex.encode(randomBytes(32)),
          ticket: linked,
          name: null,
          saved: [],
          unfinished: [],
          autoSaveAfter: null,
        };
  }

  get privateKey(): Uint8Array {
    return hex.decode(this.data.privateKey);
  }

  /** False where storage is off or full. The page then works on, but a reload starts afresh. */
  update(changes: Partial<Session>): boolean {
    Object.assign(this.data, changes);
    return !this.isForgotten && store(JSON.stringify(this.data));
  }

  forget(): void {
    this.isForgotten = true;
    store("");
  }
}

/** Loads the page as if its address had been typed, which leads to the six-digit code. */
export function startOver(): void {
  store("");
  history.replaceState(null, "", "/");
  location.reload();
}

function store(text: string): boolean {
  try {
    sessionStorage.setItem(STORAGE_KEY, text);
    return true;
  } catch {
    return false;
  }
}
