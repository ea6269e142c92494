import { eq } from "drizzle-orm";
import type { TransferItem, TransfersApi } from "../api/transfers";
import type { EngineContext } from "../engine-context";
import { Failure } from "../failure";
import { LIMITS } from "../limits";
import { transfers } from "../storage/schema";
import { selectItems } from "../storage/transfer-items";
import { itemId } from "../util/ids";
import { kindOf } from "./item-kind";
import { snapshotOf, type TransferControls } from "./transfer-record";

/** The part of the API that runs transfers between two apps. */
export type DirectControls = Pick<TransfersApi, "send" | "cancel" | "retry">;

export function createTransfersApi(context: EngineContext, direct: DirectControls): TransfersApi {
  const { ledger, platform } = context;

  const control = (action: keyof TransferControls) => async (id: string) => {
    const row = ledger.get(id);
    if (!row) throw new Failure("not-found");
    if (row.mode === "nearby" && (action === "cancel" || action === "retry")) {
      return direct[action](id);
    }
    const running = ledger.runningRecord(id);
    if (running) return running.controls[action]?.();
    if (!ledger.isUnowned(row)) throw new Failure("busy");
    const revive = ledger.revivers[row.mode];
    if (!revive) return;
    const record = ledger.claim(id);
    revive(record);
    record.controls[action]?.();
  };

  return {
    send: (draftId, deviceId) => direct.send(draftId, deviceId),

    async get(id) {
      const row = ledger.get(id);
      return row && !row.cleared ? snapshotOf(row) : null;
    },

    history: async (page) => ledger.select(eq(transfers.cleared, false), page).map(snapshotOf),

    async items(transferId, page = { offset: 0, limit: LIMITS.itemsPerOffer }) {
      // The table of media types is large, and sending never needs it.
      const { mimeTypeOf } = await import("./mime-type");
      ledger.runningRecord(transferId)?.flush();
      return selectItems(platform.database, transferId, page, false).map(
        (item): TransferItem => ({
          id: itemId(transferId, item.index),
          transferId,
          index: item.index,
          type: item.type,
          relativePath: item.path,
          savedAs: item.status === "done" ? item.savedAs : null,
          kind: item.type === "folder" ? "other" : kindOf(item.path),
          mimeType: item.type === "folder" ? "inode/directory" : mimeTypeOf(item.path),
          sizeBytes: item.size,
          sha256: item.sha256,
          bytesDone: item.bytesDone,
          status: item.status,
          errorCode: item.errorCode,
        }),
      );
    },

    pause: control("pause"),
    resume: control("resume"),
    cancel: control("cancel"),
    retry: control("retry"),
    clearHistory: () => ledger.clearHistory(),
  };
}
