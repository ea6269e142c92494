import type * as v from "valibot";
import { Failure, toFailure } from "../failure";
import type { Cancel } from "../ports/clock";
import { NO_BYTES } from "../util/bytes";
import { Emitter } from "../util/emitter";
import { type BodyOf, type MessageKind, parseInput } from "./message";
import type { Envelope } from "./records";

/** How many messages may wait for a handler that an `await` has delayed. */
const MAX_PARKED = 16;

export interface LaneCarrier {
  send(envelope: Envelope): void;
  ready(lane: Lane): Promise<void>;
  close(lane: Lane, reason?: Failure): void;
  fail(failure: Failure): void;
}

/** One conversation on a channel. A handler that throws ends the whole channel. */
export class Lane {
  /** Why it closed: the code that either side gave, or else `connection-lost`. */
  failure: Failure | undefined;
  private readonly handlers = new Map<string, (envelope: Envelope) => void>();
  private readonly closing = new Emitter<Failure>();
  private parked: Envelope[] = [];

  constructor(
    readonly id: number,
    private readonly carrier: LaneCarrier,
  ) {}

  get isOpen(): boolean {
    return this.failure === undefined;
  }

  /** Does nothing on a closed lane. The bytes, at most one chunk, must stay unchanged. */
  send<Kind extends MessageKind>(
    kind: Kind,
    body: v.InferInput<Kind["schema"]>,
    bytes = NO_BYTES,
  ): void {
    if (this.isOpen) this.carrier.send({ lane: this.id, type: kind.type, body, bytes });
  }

  /** Resolves when the channel has room for another chunk, and rejects if the lane closes. */
  async ready(): Promise<void> {
    await this.carrier.ready(this);
    if (this.failure) throw this.failure;
  }

  /** Sets the one handler of a kind. The bytes are the handler's to keep. */
  on<Kind extends MessageKind>(
    kind: Kind,
    handle: (body: BodyOf<Kind>, bytes: Uint8Array) => void,
  ): void {
    this.handlers.set(kind.type, ({ body, bytes }) =>
      handle(parseInput(kind.schema, body, kind.type), bytes),
    );
    const parked = this.parked;
    this.parked = [];
    try {
      for (const envelope of parked) this.deliver(envelope);
    } catch (error) {
      this.carrier.fail(toFailure(error));
    }
  }

  /** Waits for one message of a kind, and rejects if the lane closes first. */
  next<Kind extends MessageKind>(kind: Kind): Promise<BodyOf<Kind>> {
    return new Promise((resolve, reject) => {
      let stopWatching: Cancel | undefined;
      this.on(kind, (body) => {
        this.handlers.delete(kind.type);
        stopWatching?.();
        resolve(body);
      });
      if (this.handlers.has(kind.type)) stopWatching = this.onClose(reject);
    });
  }

  /** Calls at once if the lane is already closed. */
  onClose(listener: (failure: Failure) => void): Cancel {
    if (this.failure) listener(this.failure);
    return this.closing.subscribe(listener);
  }

  /** What was sent before still arrives. Closing the main lane closes the channel. */
  close(reason?: Failure): void {
    if (this.isOpen) this.carrier.close(this, reason);
  }

  /** For the channel: hands over a message. */
  deliver(envelope: Envelope): void {
    const handle = this.handlers.get(envelope.type);
    if (handle) {
      handle(envelope);
    } else if (envelope.bytes.length === 0 && this.parked.length < MAX_PARKED) {
      this.parked.push(envelope);
    } else {
      throw new Failure("bad-message", "a message came out of turn");
    }
  }

  /** For the channel: marks the lane closed. */
  end(failure: Failure): void {
    if (!this.isOpen) return;
    this.failure = failure;
    this.closing.emit(failure);
  }
}
