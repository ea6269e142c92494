import pLimit from "p-limit";
import type { EngineContext } from "../engine-context";
import { Failure } from "../failure";
import { hasEnded } from "../transfer/status";
import { Emitter } from "../util/emitter";
import { ignore } from "../util/ignore";
import type { LibraryApi, LibraryEvent } from "./api";
import { describeFile, listFiles } from "./catalogue";
import { hideSentPrivateFiles } from "./history-privacy";
import { relistInbox, relistVault } from "./relist";
import { Shelf } from "./shelf";
import { createTools } from "./tools";
import { VaultLock } from "./vault-lock";

/** Files, the Private Folder and the tools. */
export function createLibrary(context: EngineContext) {
  const { platform } = context;
  const events = new Emitter<LibraryEvent>();
  const lock = new VaultLock(platform, (vault) => events.emit({ type: "vault", vault }));
  const shelf = new Shelf(context, () => lock.isOpen);

  const inTurn = pLimit(1);
  const change = (work: () => Promise<void>) =>
    inTurn(work).finally(() => events.emit({ type: "files-changed" }));

  context.events.subscribe((event) => {
    if (event.type !== "transfer" || event.transfer.direction !== "out") return;
    if (hasEnded(event.transfer.status)) {
      change(async () => hideSentPrivateFiles(context, event.transfer.id)).catch(ignore);
    }
  });

  /** Brings the lists in step with the disk. Call it before the API is used. */
  async function start(): Promise<void> {
    await relistVault(platform, lock);
    // A file that still cannot be moved stays listed as private, and is tried again next time.
    await shelf.finishMoves().catch(ignore);
    await relistInbox(platform);
  }

  const api: LibraryApi = {
    files: {
      async list(query, page) {
        if (query.isPrivate && !lock.isOpen) throw new Failure("locked");
        return listFiles(platform.database, query, page);
      },
      get: async (fileId) => describeFile(shelf.find(fileId)),
      readText: (fileId) => shelf.readText(fileId),
      remove: (fileId) => change(() => shelf.remove(fileId)),
    },
    vault: {
      status: async () => lock.status(),
      setPasscode: (passcode, current) => lock.setPasscode(passcode, current),
      setBiometrics: (on, passcode) => lock.setBiometrics(on, passcode),
      unlock: (passcode) => lock.unlock(passcode),
      unlockWithBiometrics: async () => lock.unlockWithBiometrics(),
      lock: async () => lock.lock(),
      async moveIn(fileId) {
        await lock.keepCopy();
        await change(() => shelf.moveIn(fileId));
      },
      moveOut: (fileId) => change(() => shelf.moveOut(fileId)),
    },
    tools: createTools(context, (event) => events.emit(event)),
  };
  return { api, start, subscribe: events.subscribe };
}
