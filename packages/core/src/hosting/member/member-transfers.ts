import type { DeviceLabel } from "../../api/devices";
import type { EngineContext } from "../../engine-context";
import { Failure, toFailure } from "../../failure";
import type { Item } from "../../transfer/item";
import { canPause, type TransferRecord, type TransferRow } from "../../transfer/transfer-record";
import { ignore } from "../../util/ignore";
import type { Drop } from "../feed";
import { endingFor, endingOf, endRecord, scopeOf } from "../records";
import type { Job, RoomClient } from "./client-types";
import type { JoinedRow } from "./joined-store";

interface Work {
  start(): Promise<Job>;
  /** Comes before the record's last status is stored. */
  onEnd?(): void;
  /** From now on it can be reopened. `failure` is unset if it ran to its end. */
  onReleased(failure: Failure | undefined): void;
}

interface Running {
  abort(failure: Failure): void;
  ended: Promise<void>;
}

/** Ties an app member's uploads and saves to their rows in History. */
export class MemberTransfers {
  private readonly running = new Map<TransferRecord, Running>();

  constructor(
    private readonly context: EngineContext,
    private readonly room: JoinedRow,
    readonly client: RoomClient,
    private readonly onChange: (dropId: string) => void,
  ) {}

  get roomId(): string {
    return this.room.id;
  }

  get scope(): string {
    return scopeOf("member", this.room.id);
  }

  /** A save is from whoever dropped it; an upload is to the host. */
  create(direction: "in" | "out", drop: Drop | null, key: string): TransferRecord {
    const { members } = this.client.state();
    const member = members.find(({ id, isHost }) => (drop ? id === drop.senderId : isHost));
    const peer: DeviceLabel = {
      id: drop?.senderId ?? member?.id ?? this.room.id,
      name: drop?.senderName ?? this.room.hostName,
      platform: member?.platform ?? "browser",
    };
    const { mode, inbox } = this.room;
    const record = this.context.ledger.create({ direction, mode, peer, offerId: this.scope + key });
    if (direction === "in" && inbox) record.row.inbox = inbox;
    return record;
  }

  /** Gives the record up if `work` fails. */
  async prepare(record: TransferRecord, work: () => Promise<void>): Promise<void> {
    try {
      await work();
    } catch (error) {
      const { code } = toFailure(error);
      await endRecord(this.context, record, { type: "end", status: "cancelled", code });
      throw error;
    }
  }

  /** Takes over a stored transfer, and gives its failed items another go. */
  async reopen(row: TransferRow): Promise<TransferRecord> {
    const record = this.context.ledger.claim(row.id);
    await record.loadItems();
    record.apply({ type: "unpause", isConnected: false });
    record.apply({ type: "interrupt" });
    if (!record.apply({ type: "retry" })) return record;
    for (const item of record.items.filter(({ status }) => status === "failed")) {
      Object.assign(item, { status: "queued", errorCode: null });
      record.itemChanged(item);
    }
    return record;
  }

  run(record: TransferRecord, dropId: string, work: Work): void {
    let job: Job | undefined;
    let reason: Failure | undefined;
    let isPausing = false;
    const abort = (failure: Failure) => {
      reason ??= failure;
      job?.cancel();
    };
    const attempt = async () => {
      job = await work.start();
      if (reason) job.cancel();
      else if (isPausing) job.interrupt();
      await job.finished;
    };
    const perform = async (): Promise<void> => {
      const failure = await attempt().catch(toFailure);
      // Nothing may be awaited between this look and the end, or a Resume in between is lost.
      const isResumed = isPausing && !reason && record.row.status !== "paused";
      if (!failure) return this.end(record, work, undefined);
      if (!isResumed) return this.end(record, work, reason ?? failure);
      isPausing = false;
      return perform();
    };
    const ended = perform()
      .catch(ignore)
      .then(() => this.onChange(dropId));
    record.controls = { cancel: () => abort(new Failure("cancelled")) };
    if (canPause(record.row)) {
      record.controls.pause = () => {
        if (!record.apply({ type: "pause" })) return;
        isPausing = true;
        job?.interrupt();
      };
      record.controls.resume = () => record.apply({ type: "unpause", isConnected: false });
    }
    this.running.set(record, { abort, ended });
    this.onChange(dropId);
  }

  markStarted(record: TransferRecord): void {
    record.apply({ type: "start" });
    if (this.client.state().status !== "open") record.apply({ type: "interrupt" });
  }

  itemChanged(record: TransferRecord, dropId: string, item: Item): void {
    record.itemChanged(item);
    this.onChange(dropId);
  }

  setConnected(isConnected: boolean): void {
    for (const record of this.running.keys()) {
      if (record.row.acceptedAt !== null)
        record.apply({ type: isConnected ? "start" : "interrupt" });
    }
  }

  abort(failure: Failure): void {
    for (const running of this.running.values()) running.abort(failure);
  }

  async released(record: TransferRecord): Promise<void> {
    await this.running.get(record)?.ended;
  }

  /** Resolves once none runs. */
  async idle(): Promise<void> {
    await Promise.all([...this.running.values()].map(({ ended }) => ended));
  }

  private async end(record: TransferRecord, work: Work, failure: Failure | undefined) {
    try {
      work.onEnd?.();
    } catch (error) {
      // Its receipt is not stored, so it must stay resumable.
      failure = toFailure(error);
    }
    const ending = failure ? endingFor(failure, record) : endingOf(record.items);
    // Only a stop or a pause ends a job with this code, and either leaves it to be taken up again.
    const isStop = failure?.code === "connection-lost";
    await endRecord(this.context, record, isStop ? { type: "interrupt" } : ending);
    this.running.delete(record);
    work.onReleased(failure);
  }
}
