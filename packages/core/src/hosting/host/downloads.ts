import pLimit from "p-limit";
import type { DeviceLabel } from "../../api/devices";
import type { Lane } from "../../channel/lane";
import type { EngineContext } from "../../engine-context";
import { Failure, toFailure } from "../../failure";
import { type Item, isSettled } from "../../transfer/item";
import { ItemSender } from "../../transfer/item-sender";
import type { ItemSource } from "../../transfer/item-source";
import { isOver } from "../../transfer/ledger";
import { pickItems } from "../feed-items";
import { DownloadAccepted } from "../messages";
import { found } from "../open-room";
import type { Pace } from "../pace";
import { endingFor, endingOf, endRecord, scopeOf } from "../records";
import { toRuns } from "../runs";
import { openDropItem } from "./drop-reader";
import type { HostedDrop } from "./hosted-drop";
import type { HostedRow } from "./room-store";

/**
 * A phone runs its file calls and socket events in one queue. A crowd's reads wait here instead,
 * so that a new drop or a tap does not wait behind hundreds of them.
 */
const READS_AT_ONCE = 4;

export interface DownloadRequest {
  member: DeviceLabel;
  lane: Lane;
  drop: HostedDrop;
  saveId: string;
  indexes: number[];
}

/** Serves drops to members, each on a lane and at a pace of their own. */
export class Downloads {
  private readonly serving = new Set<Promise<void>>();
  private readonly inTurn = pLimit(READS_AT_ONCE);

  constructor(
    private readonly context: EngineContext,
    private readonly room: HostedRow,
    private readonly pace: () => Pace,
  ) {}

  serve(request: DownloadRequest): void {
    const serving = this.send(request)
      .catch((error) => request.lane.close(toFailure(error)))
      .then(() => void this.serving.delete(serving));
    this.serving.add(serving);
  }

  /** Close the lanes first. Resolves once every file is closed. */
  async end(): Promise<void> {
    await Promise.all(this.serving);
  }

  private async send(request: DownloadRequest): Promise<void> {
    const { lane, drop, indexes } = request;
    const { crypto, platform } = this.context;
    const picked = pickItems(drop.items, indexes);
    // A member who saves the host's own files is a transfer in History. Relaying is not.
    const record = drop.isOwn ? await this.recordFor(request, picked) : undefined;
    const source: ItemSource = {
      open: async (item) =>
        openDropItem(platform, drop, found(indexes[item.index]), lane, this.inTurn),
    };
    const items = record?.items ?? picked;
    const { chunkBytes } = this.pace();
    const onChange = record?.itemChanged;
    const sender = new ItemSender(items, { crypto, source, chunkBytes, onChange });
    sender.serve(lane);
    const stalled = indexes.flatMap((index, at) =>
      drop.isStalled(found(drop.items[index])) ? at : [],
    );
    lane.send(DownloadAccepted, { stalled: toRuns(stalled) });

    const failure = await new Promise<Failure>((resolve) => lane.onClose(resolve));
    await sender.dispose();
    if (!record) return;
    const ending = items.every(isSettled) ? endingOf(items) : endingFor(failure, record);
    await endRecord(this.context, record, ending);
  }

  private async recordFor({ member, saveId, lane }: DownloadRequest, items: Item[]) {
    const { ledger } = this.context;
    const offerId = scopeOf("host", this.room.id) + saveId;
    const earlier = ledger.findByOffer("out", member.id, offerId);
    // The lane that this one replaces may still be closing its files.
    if (earlier && !ledger.isUnowned(earlier)) throw new Failure("connection-lost");
    if (earlier && isOver(earlier)) return undefined;
    const record = earlier
      ? ledger.claim(earlier.id)
      : ledger.create({ direction: "out", mode: this.room.mode, peer: member, offerId });
    try {
      await record.setItems(items);
    } catch {
      // A full disk costs the row in History, and need not stop the files from leaving.
      await ledger.release(record);
      return undefined;
    }
    record.controls = { cancel: () => lane.close(new Failure("cancelled")) };
    record.apply({ type: "retry" });
    record.apply({ type: "start" });
    return record;
  }
}
