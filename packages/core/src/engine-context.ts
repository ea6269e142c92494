import { base64 } from "@scure/base";
import type { EngineEvent } from "./api/events";
import { CodeAttempts } from "./channel/code-attempts";
import type { CodeServices } from "./channel/code-check";
import type { Endpoint } from "./channel/handshake";
import { cleanName, deviceIdOf, fingerprintOf, keyPairOf } from "./channel/identity";
import { Questions } from "./channel/questions";
import { Failure } from "./failure";
import type { Platform } from "./ports/platform";
import { migrate, toStorageFailure } from "./storage/database";
import { Settings } from "./storage/settings";
import { Temporaries } from "./storage/temporaries";
import { Drafts } from "./transfer/drafts";
import { Ledger } from "./transfer/ledger";
import { Emitter } from "./util/emitter";
import { newId } from "./util/ids";

export const DEVICE_NAME_KEY = "device-name";

/** This device on the network. Its profile changes with its name and its port. */
export interface Self extends Endpoint {
  id: string;
  fingerprint: string;
}

/** What direct transfers, rooms and the library share. */
export interface EngineContext extends CodeServices {
  platform: Platform;
  self: Self;
  events: Emitter<EngineEvent>;
  /** Tells of each file that was deleted, or moved into or out of Private, with its old uri. */
  departures: Emitter<{ id: string; uri: string }>;
  settings: Settings;
  temporaries: Temporaries;
  ledger: Ledger;
  drafts: Drafts;
}

export async function createContext(platform: Platform, name?: string): Promise<EngineContext> {
  const { clock, crypto, database } = platform;
  const settings = new Settings(database);
  let storedName: string | null;
  try {
    migrate(database);
    storedName = settings.read(DEVICE_NAME_KEY);
  } catch (error) {
    throw toStorageFailure(error);
  }
  const ownName = cleanName(name ?? storedName ?? platform.defaultName);
  if (!ownName) throw new Failure("bad-name");

  const keys = keyPairOf(crypto, await loadPrivateKey(platform));
  const events = new Emitter<EngineEvent>();
  const temporaries = new Temporaries(platform);
  const questions = new Questions(clock, () => newId(crypto));
  questions.changed.subscribe((list) => events.emit({ type: "questions", questions: list }));

  return {
    platform,
    crypto,
    events,
    departures: new Emitter(),
    settings,
    temporaries,
    questions,
    self: {
      crypto,
      clock,
      keys,
      id: deviceIdOf(crypto, keys.publicKey),
      fingerprint: fingerprintOf(crypto, keys.publicKey),
      profile: { name: ownName, platform: platform.kind, port: 0 },
    },
    attempts: new CodeAttempts(clock, (change) =>
      settings.change("code-attempts", (times) =>
        JSON.stringify(change(JSON.parse(times ?? "[]"))),
      ),
    ),
    ledger: new Ledger(platform, events, temporaries),
    drafts: new Drafts(platform, events, temporaries),
  };
}

async function loadPrivateKey({ secrets, crypto }: Platform): Promise<Uint8Array> {
  const stored = await secrets.getOrCreate("identity", () => base64.encode(crypto.randomBytes(32)));
  if (!/^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/.test(stored)) throw new Failure("identity-damaged");
  return base64.decode(stored);
}
