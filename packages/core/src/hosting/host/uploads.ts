import type { DeviceLabel } from "../../api/devices";
import type { Lane } from "../../channel/lane";
import type { EngineContext } from "../../engine-context";
import { Failure, type FailureCode, toFailure } from "../../failure";
import { totalSize } from "../../transfer/item";
import { receiveItemList } from "../../transfer/item-list";
import { isOver } from "../../transfer/ledger";
import type { TransferRecord } from "../../transfer/transfer-record";
import { ROOM_LIMITS } from "../limits";
import { ListNeeded } from "../messages";
import type { Pace } from "../pace";
import { endingFor, endRecord, scopeOf } from "../records";
import type { FeedKeeper } from "./feed-keeper";
import type { HostedDrop } from "./hosted-drop";
import { Intake } from "./intake";
import type { HostedRow } from "./room-store";

/** Decides on the drops that members offer, and runs an intake for each one that it takes. */
export class Uploads {
  private readonly intakes = new Map<HostedDrop, Intake>();
  /** Offers whose list is still being read or stored, by drop. */
  private readonly deciding = new Map<string, Promise<void>>();

  constructor(
    private readonly context: EngineContext,
    private readonly room: HostedRow,
    private readonly feed: FeedKeeper,
    private readonly pace: () => Pace,
  ) {}

  async restore(): Promise<void> {
    for (const drop of this.feed.list()) if (!drop.isOwn) await this.intakeOf(drop).restore();
  }

  offer(sender: DeviceLabel, lane: Lane, dropId: string, itemCount: number): void {
    const decision = Promise.resolve(this.deciding.get(dropId))
      .then(() => this.decide(sender, lane, dropId, itemCount))
      .catch((error) => lane.close(toFailure(error)))
      .then(() => {
        if (this.deciding.get(dropId) === decision) this.deciding.delete(dropId);
      });
    this.deciding.set(dropId, decision);
  }

  /** Follows the withdrawal of a drop, or of some of its items. */
  withdrew(drop: HostedDrop): void {
    const intake = this.intakes.get(drop);
    if (drop.row.withdrawn) void intake?.abort("withdrawn");
    else intake?.restart();
  }

  abortFrom(senderId: string, reason: FailureCode): void {
    for (const [drop, intake] of this.intakes) {
      if (drop.row.senderId === senderId) void intake.abort(reason);
    }
  }

  /** Close the lanes first. Without a reason, the uploads stay resumable. */
  async end(reason: FailureCode | null): Promise<void> {
    await Promise.all(this.deciding.values());
    for (const intake of this.intakes.values())
      await (reason ? intake.abort(reason) : intake.stop());
  }

  private intakeOf(drop: HostedDrop): Intake {
    const intake = this.intakes.get(drop) ?? new Intake(this.context, this.feed, drop, this.pace);
    this.intakes.set(drop, intake);
    return intake;
  }

  private async decide(sender: DeviceLabel, lane: Lane, dropId: string, itemCount: number) {
    if (!lane.isOpen) return;
    const drop = this.feed.get(dropId) ?? (await this.take(sender, lane, dropId, itemCount));
    if (drop.row.senderId !== sender.id || drop.isOwn) throw new Failure("not-found");
    if (drop.row.withdrawn) throw new Failure("withdrawn");
    if (drop.items.length !== itemCount) throw new Failure("bad-message", "item count");
    this.intakeOf(drop).receive(lane);
  }

  private async take(sender: DeviceLabel, lane: Lane, id: string, itemCount: number) {
    const { context } = this;
    const freePlace = this.feed.reserve(itemCount);
    let record: TransferRecord | undefined;
    try {
      const listing = receiveItemList(lane, itemCount);
      lane.send(ListNeeded, {});
      // Until its list is here, an offer holds places that others' drops may need.
      const stopTimer = context.platform.clock.after(ROOM_LIMITS.listMs, () => lane.close());
      const offered = await listing.finally(stopTimer);
      record = this.recordFor(sender, id);
      await record.setItems(offered);
      if (!(await context.ledger.hasRoomFor(record, totalSize(offered)))) {
        throw new Failure("no-space");
      }
      // Its sender may have cancelled, or been removed, while the list was being stored.
      if (lane.failure) throw lane.failure;
      record.apply({ type: "start" });
      const drop = this.feed.add({
        id,
        senderId: sender.id,
        senderName: sender.name,
        transferId: record.id,
        inbox: record.row.inbox,
        selection: null,
        items: record.items,
      });
      this.intakeOf(drop).begin(record);
      return drop;
    } catch (error) {
      if (record) await endRecord(context, record, endingFor(toFailure(error), record));
      throw error;
    } finally {
      freePlace();
    }
  }

  /** An offer that was refused, or cut short by a crash, keeps its row in History. */
  private recordFor(peer: DeviceLabel, dropId: string): TransferRecord {
    const { ledger, platform } = this.context;
    const offerId = scopeOf("host", this.room.id) + dropId;
    const earlier = ledger.findByOffer("in", peer.id, offerId);
    if (earlier && isOver(earlier)) throw new Failure("cancelled");
    const record = earlier
      ? ledger.claim(earlier.id)
      : ledger.create({ direction: "in", mode: this.room.mode, peer, offerId });
    record.row.inbox = this.room.inbox ?? platform.folders.inbox;
    record.apply({ type: "retry" });
    return record;
  }
}
