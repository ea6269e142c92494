import type { Channel } from "../channel/channel";
import { CodeCheck } from "../channel/code-check";
import type { BodyOf } from "../channel/message";
import { Failure, type FailureCode } from "../failure";
import type { Neighbourhood } from "../nearby/neighbourhood";
import { RetrySchedule } from "../transfer/retry-schedule";
import { type Ending, hasEnded } from "../transfer/status";
import type { TransferRecord, TransferRow } from "../transfer/transfer-record";
import { type Ended, Pause } from "./messages";

/** After these, another connection may work. */
const PASSING: readonly FailureCode[] = ["connection-lost", "bad-record", "busy"];

export function endingOf({ status, errorCode }: TransferRow): BodyOf<typeof Ended> | null {
  return hasEnded(status) ? { status, code: errorCode } : null;
}

/** What both ends of a direct transfer share. It outlives its connections. */
export abstract class Session {
  protected channel: Channel | undefined;
  protected check: CodeCheck;
  protected readonly retries: RetrySchedule;
  /** The engine is stopping, or the session has wound up. */
  protected isClosed = false;

  constructor(
    protected readonly nearby: Neighbourhood,
    readonly record: TransferRecord,
  ) {
    this.check = this.newCheck();
    this.retries = new RetrySchedule(nearby.context.platform.clock, {
      onDue: () => this.poke(),
      onGiveUp: () => (this.channel ? this.retries.start() : this.giveUp()),
      isOnHold: () => this.row.status === "paused",
    });
    record.controls = {
      pause: () => this.choosePause(true),
      resume: () => this.choosePause(false),
      cancel: () => this.end("cancelled", new Failure("cancelled")),
    };
  }

  /** Tries to reach the other side now, if that is this end's job. */
  abstract poke(): void;
  abstract end(status: Ending, failure?: Failure): void;
  /** Lets go of the transfer. An unfinished one stays resumable. */
  abstract close(): Promise<void>;
  protected abstract giveUp(): void;
  protected abstract get isFlowing(): boolean;
  protected onPauseChange(): void {}

  protected get row(): TransferRow {
    return this.record.row;
  }

  protected get pauseState(): BodyOf<typeof Pause> {
    return { paused: this.row.status === "paused", turn: this.row.pauseTurn };
  }

  /** Makes `channel` the current one, and says what its end means. */
  protected use(channel: Channel, onInterrupted: () => void): void {
    const earlier = this.channel;
    this.channel = channel;
    earlier?.destroy();
    channel.main.on(Pause, (pause) => this.takePause(pause));
    channel.main.onClose((failure) => {
      if (this.channel !== channel) return;
      this.channel = undefined;
      if (this.isClosed) return;
      if (!PASSING.includes(failure.code)) this.end(endingFor(failure), failure);
      this.record.apply({ type: "interrupt" });
      onInterrupted();
    });
  }

  /** The later choice wins, and on a tie the pause. */
  protected takePause({ paused, turn }: BodyOf<typeof Pause>): void {
    if (turn < this.row.pauseTurn || (turn === this.row.pauseTurn && !paused)) return;
    this.row.pauseTurn = turn;
    if (!this.applyPause(paused)) this.record.flush(true);
  }

  protected newCheck(): CodeCheck {
    return new CodeCheck(this.nearby.context, {
      transferId: this.record.id,
      onBegin: () => this.record.apply({ type: "verify" }),
      onRefused: (failure) => this.end("declined", failure),
    });
  }

  private choosePause(paused: boolean): void {
    const from = paused ? ["active", "resuming"] : ["paused"];
    if (!from.includes(this.row.status)) return;
    this.row.pauseTurn += 1;
    this.applyPause(paused);
    this.channel?.main.send(Pause, this.pauseState);
    this.poke();
  }

  private applyPause(paused: boolean): boolean {
    const isConnected = this.isFlowing;
    const applied = this.record.apply(
      paused ? { type: "pause" } : { type: "unpause", isConnected },
    );
    this.onPauseChange();
    return applied;
  }
}

export function endingFor({ code }: Failure): Ending {
  if (code === "cancelled") return "cancelled";
  return code === "codes-differ" || code === "code-expired" ? "declined" : "failed";
}
