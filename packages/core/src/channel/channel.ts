import * as v from "valibot";
import { Failure, toFailure } from "../failure";
import type { Cancel, Clock } from "../ports/clock";
import type { Socket } from "../ports/sockets";
import { NO_BYTES } from "../util/bytes";
import { Signal } from "../util/signal";
import type { FrameReader } from "./frames";
import { Heartbeat } from "./heartbeat";
import type { Peer } from "./identity";
import { Lane, type LaneCarrier } from "./lane";
import { FailureCodeSchema, message, parseInput } from "./message";
import { RecordWriter } from "./record-writer";
import { decodeRecord, type Envelope, MAX_RECORD_BYTES, type RecordKeys } from "./records";

const MAX_LANES = 256;
const GOODBYE_MS = 3000;
const GOODBYE_TURNS = 5;
const BEAT = "beat";
const Close = message("close", { code: v.nullable(FailureCodeSchema) });

/** What a connection is for. It is part of the handshake's prologue. */
export const CHANNEL_MODES = ["presence", "transfer", "pairing", "hosted"] as const;
export type ChannelMode = (typeof CHANNEL_MODES)[number];

export interface ChannelParts {
  clock: Clock;
  socket: Socket;
  frames: FrameReader;
  sendKeys: RecordKeys;
  receiveKeys: RecordKeys;
  peer: Peer;
  mode: ChannelMode;
  isCaller: boolean;
  handshakeHash: Uint8Array;
}

/** An encrypted connection to a proven key. Each of its lanes carries one conversation. */
export class Channel {
  readonly peer: Peer;
  readonly mode: ChannelMode;
  readonly isCaller: boolean;
  readonly handshakeHash: Uint8Array;
  /** Lane 0. It closes with the channel. */
  readonly main: Lane;
  /** Resolves once the socket is closed, after any goodbye. */
  readonly closed: Promise<void>;
  /** Whether the other side closed on purpose. */
  heardGoodbye = false;

  private readonly lanes = new Map<number, Lane>();
  private readonly writer: RecordWriter;
  private readonly heartbeat: Heartbeat;
  private readonly changed = new Signal();
  private reading: Promise<void> = Promise.resolve();
  private nextLaneId: number;
  private isDestroyed = false;
  private cancelGoodbye: Cancel | undefined;

  private readonly carrier: LaneCarrier = {
    send: (envelope) => this.send(envelope),
    ready: (lane) => this.changed.until(() => this.writer.hasRoom || !lane.isOpen),
    close: (lane, reason) => this.closeLane(lane, reason),
    fail: (failure) => this.close(failure),
  };

  constructor(private readonly parts: ChannelParts) {
    const { clock, socket, frames } = parts;
    this.peer = parts.peer;
    this.mode = parts.mode;
    this.isCaller = parts.isCaller;
    this.handshakeHash = parts.handshakeHash;
    this.nextLaneId = parts.isCaller ? 1 : 2;
    this.main = this.addLane(0);
    this.closed = this.changed.until(() => this.isDestroyed);
    this.writer = new RecordWriter(socket, parts.sendKeys, {
      onRoom: () => this.changed.notify(),
      onFailure: (failure) => this.lose(failure),
    });
    this.heartbeat = new Heartbeat(clock, {
      onBeatDue: () => this.main.send({ type: BEAT, schema: v.null() }, null),
      onDead: () => this.destroy(),
    });
    frames.onFrame = (frame) => this.receive(frame);
    if (parts.isCaller) this.allowLargeRecords();
  }

  get lastHeardAt(): number {
    return this.heartbeat.lastHeardAt;
  }

  /** A caller may send only small records until it is admitted with this. */
  allowLargeRecords(): void {
    this.parts.frames.maxBytes = MAX_RECORD_BYTES;
  }

  /** How long a silence means a dead link: 5 s unless both sides set another. */
  setPatience(ms: number): void {
    this.heartbeat.setPatience(ms);
  }

  /** Smaller records, and fewer bytes waiting to leave, for one of many busy channels. */
  setChunkBytes(bytes: number): void {
    this.writer.chunkBytes = bytes;
  }

  /** Name its id in a message, in whose handler the other side calls `acceptLane`. */
  openLane(): Lane {
    this.nextLaneId += 2;
    return this.addLane(this.nextLaneId - 2);
  }

  acceptLane(id: number): Lane {
    if (id % 2 === this.nextLaneId % 2 || this.lanes.has(id) || this.lanes.size >= MAX_LANES) {
      throw new Failure("bad-message", "lane");
    }
    return this.addLane(id);
  }

  /** Says goodbye after what was already sent. The other side acknowledges by hanging up. */
  close(reason?: Failure): void {
    this.main.close(reason);
  }

  destroy(failure = new Failure("connection-lost")): void {
    if (this.isDestroyed) return;
    this.isDestroyed = true;
    this.cancelGoodbye?.();
    this.heartbeat.stop();
    this.parts.socket.close();
    this.endLanes(failure);
  }

  /** For the handshake, which owns the socket's reader. */
  heard(): void {
    this.heartbeat.heard();
  }

  /** Ends the channel once the records that already came have been handled. */
  lose(failure?: Failure): void {
    void this.reading.then(() => this.destroy(failure));
  }

  private addLane(id: number): Lane {
    const lane = new Lane(id, this.carrier);
    const failure = id === 0 ? undefined : this.main.failure;
    if (failure) lane.end(failure);
    else this.lanes.set(id, lane);
    return lane;
  }

  private send(envelope: Envelope): void {
    this.heartbeat.sent();
    this.writer.add(envelope);
  }

  private closeLane(lane: Lane, reason?: Failure): void {
    const body = { code: reason?.code ?? null };
    this.send({ lane: lane.id, type: Close.type, body, bytes: NO_BYTES });
    const failure = reason ?? new Failure("connection-lost");
    if (lane === this.main) {
      this.awaitHangUp(GOODBYE_TURNS);
      this.endLanes(failure);
    } else {
      this.endLane(lane, failure);
    }
  }

  /** A side that still answers may be reading the data ahead of the goodbye, over a slow link. */
  private awaitHangUp(turns: number): void {
    const { lastHeardAt } = this;
    this.cancelGoodbye = this.parts.clock.after(GOODBYE_MS, () => {
      if (turns > 1 && this.lastHeardAt !== lastHeardAt) this.awaitHangUp(turns - 1);
      else this.destroy();
    });
  }

  private endLane(lane: Lane, failure: Failure): void {
    this.lanes.delete(lane.id);
    lane.end(failure);
    this.changed.notify();
  }

  private endLanes(failure: Failure): void {
    for (const lane of [...this.lanes.values()]) this.endLane(lane, failure);
    this.changed.notify();
  }

  private receive(frame: Uint8Array): void {
    const { cipher, nonce } = this.parts.receiveKeys.next();
    const opening = (async () => cipher.open(nonce, frame))().catch(() => undefined);
    this.reading = this.reading.then(async () => {
      const record = await opening;
      if (this.isDestroyed) return;
      if (!record) return this.destroy(new Failure("bad-record", "not authentic"));
      try {
        for (const envelope of decodeRecord(record)) this.dispatch(envelope);
      } catch (error) {
        this.close(toFailure(error));
      }
    });
  }

  private dispatch(envelope: Envelope): void {
    const lane = this.lanes.get(envelope.lane);
    if (envelope.type === Close.type) {
      const { code } = parseInput(Close.schema, envelope.body, Close.type);
      const failure = new Failure(code ?? "connection-lost");
      if (envelope.lane === 0) {
        this.heardGoodbye = true;
        this.destroy(failure);
      } else if (lane) {
        this.endLane(lane, failure);
      }
    } else if (envelope.type !== BEAT) {
      // Messages can still be on their way when a lane closes.
      lane?.deliver(envelope);
    }
  }
}
