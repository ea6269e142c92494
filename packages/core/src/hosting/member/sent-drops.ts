import type { EngineContext } from "../../engine-context";
import type { Failure } from "../../failure";
import type { TakenDraft } from "../../transfer/drafts";
import { pickedSource } from "../../transfer/item-source";
import { isOver } from "../../transfer/ledger";
import type { TransferRecord, TransferRow } from "../../transfer/transfer-record";
import { newId } from "../../util/ids";
import { ignore } from "../../util/ignore";
import { makeThumbnail } from "../open-room";
import { discardDraft, rowsIn, selectionOf } from "../records";
import type { MemberTransfers } from "./member-transfers";

/** What an app member drops into a room. */
export class SentDrops {
  /** The History row of each, by drop. */
  private readonly rows = new Map<string, TransferRow>();
  /** For each upload that runs: settles once the host has taken or refused it. */
  private readonly offers = new Map<string, Promise<void>>();
  private readonly preparing = new Set<Promise<unknown>>();

  constructor(
    private readonly context: EngineContext,
    private readonly transfers: MemberTransfers,
  ) {
    for (const row of rowsIn(context, transfers.scope)) {
      if (row.direction === "out") this.rows.set(row.offerId.slice(transfers.scope.length), row);
    }
  }

  rowOf(dropId: string): TransferRow | undefined {
    return this.rows.get(dropId);
  }

  /** Resolves once the drop is in the feed. */
  async drop(draft: TakenDraft): Promise<string> {
    const { dropId, offer } = await this.track(this.begin(draft));
    await offer;
    return dropId;
  }

  resumeWhere(isDue: (row: TransferRow) => boolean): void {
    for (const [dropId, row] of this.rows) if (isDue(row)) this.resume(dropId);
  }

  /** Resolves once each upload that was asked for has begun. */
  async idle(): Promise<void> {
    await Promise.allSettled(this.preparing);
  }

  private track<T>(work: Promise<T>): Promise<T> {
    this.preparing.add(work);
    return work.finally(() => this.preparing.delete(work));
  }

  private async begin(draft: TakenDraft) {
    const { context, transfers } = this;
    const selection = await selectionOf(context, draft);
    const whole = transfers.client.feed().filter((drop) => drop.unavailable.length === 0);
    const inFeed = new Set(whole.map((drop) => drop.id));
    for (const [dropId, row] of this.rows) {
      if (row.selection !== selection || !(this.resume(dropId) || inFeed.has(dropId))) continue;
      const offer = this.offers.get(dropId);
      await discardDraft(context, draft);
      return { dropId, offer };
    }

    const dropId = newId(context.crypto);
    const record = transfers.create("out", null, dropId);
    await transfers.prepare(record, async () => {
      await record.setItems(draft.items);
      record.save({ selection });
      await draft.handOver(record.id);
    });
    this.upload(dropId, Promise.resolve(record));
    return { dropId, offer: this.offers.get(dropId) };
  }

  /** False if it is over for good. */
  private resume(dropId: string): boolean {
    if (this.offers.has(dropId)) return true;
    const row = this.context.ledger.get(this.rows.get(dropId)?.id ?? "");
    if (!row || isOver(row)) return false;
    this.upload(dropId, this.transfers.reopen(row));
    return true;
  }

  private upload(dropId: string, opening: Promise<TransferRecord>): void {
    const offer = new Promise<void>((resolve, reject) => {
      this.track(opening.then((record) => this.run(dropId, record, resolve, reject))).catch(reject);
    });
    offer.catch(ignore);
    this.offers.set(dropId, offer);
  }

  private run(
    dropId: string,
    record: TransferRecord,
    onAccepted: () => void,
    onEnded: (failure: Failure | undefined) => void,
  ): void {
    const { platform } = this.context;
    const { transfers } = this;
    this.rows.set(dropId, record.row);
    transfers.run(record, dropId, {
      start: async () =>
        transfers.client.upload({
          id: dropId,
          items: record.items,
          source: pickedSource(platform.files, record.items),
          thumbnail: ({ index }) => makeThumbnail(platform, record.items[index]),
          onItem: (item) => transfers.itemChanged(record, dropId, item),
          onAccepted() {
            transfers.markStarted(record);
            onAccepted();
          },
        }),
      onReleased: (failure) => {
        this.offers.delete(dropId);
        onEnded(failure);
      },
    });
  }
}
