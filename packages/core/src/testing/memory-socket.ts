import { Failure } from "../failure";
import type { Socket, SocketReader } from "../ports/sockets";
import { concatBytes } from "../util/bytes";
import type { Life } from "./life";
import type { MemoryNetwork, Station } from "./memory-network";

type Piece = Uint8Array | "closed";

const RETRANSMIT_MS = 500;
const GIVE_UP_MS = 60_000;

export class MemorySocket implements Socket {
  other: MemorySocket | undefined;
  private reader: SocketReader | undefined;
  private readonly inbox: Piece[] = [];
  private readonly outbox: { pieces: Piece[]; done(ok: boolean): void }[] = [];
  private readonly release: () => void;
  private readonly inFlight: Piece[][] = [];
  private arrival = 0;
  private isPaused = false;
  private isClosed = false;

  constructor(
    private readonly network: MemoryNetwork,
    readonly station: Station,
    private readonly life: Life,
    readonly remoteHost: string,
  ) {
    network.sockets.add(this);
    this.release = life.hold("socket", () => this.close());
  }

  read(reader: SocketReader): void {
    this.reader = reader;
    this.network.clock.after(0, () => this.drain());
  }

  write(parts: readonly Uint8Array[]): Promise<void> {
    return new Promise((resolve, reject) => {
      if (this.isClosed) throw new Failure("connection-lost");
      const bytes = concatBytes(parts);
      this.enqueue(this.network.tamper?.(bytes, this) ?? [bytes], (ok) => {
        if (!this.life.isAlive) return;
        if (ok) resolve();
        else reject(new Failure("connection-lost"));
      });
    });
  }

  pause(): void {
    this.isPaused = true;
  }

  resume(): void {
    this.isPaused = false;
    this.network.clock.after(0, () => this.drain());
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.release();
    this.network.sockets.delete(this);
    for (const { done } of this.outbox.splice(0)) done(false);
    this.enqueue(["closed"], () => {});
    this.inbox.length = 0;
    this.network.clock.after(0, () => this.life.isAlive && this.reader?.onClose());
  }

  private enqueue(pieces: Piece[], done: (ok: boolean) => void): void {
    this.outbox.push({ pieces, done });
    if (this.outbox.length === 1) this.transmit(0);
  }

  private transmit(waitedMs: number): void {
    const { network, other } = this;
    const [write] = this.outbox;
    if (!write || !other || waitedMs > GIVE_UP_MS) return;
    const size = write.pieces.reduce(
      (sum, piece) => sum + (piece === "closed" ? 0 : piece.length),
      0,
    );
    network.clock.after(waitedMs ? RETRANSMIT_MS : size / network.bytesPerMs, () => {
      if (this.outbox[0] !== write) return;
      const isRouted =
        other.station.host === this.remoteHost && this.station.host === other.remoteHost;
      if (!this.station.isUp || !other.station.isUp || !isRouted) {
        return this.transmit(waitedMs + RETRANSMIT_MS);
      }
      this.outbox.shift();
      network.bytesCarried += size;
      this.arrival = Math.max(this.arrival, network.clock.now() + network.delayMs);
      other.inFlight.push(write.pieces);
      network.clock.after(this.arrival - network.clock.now(), () => other.arrive());
      write.done(true);
      this.transmit(0);
    });
  }

  private arrive(): void {
    this.inbox.push(...(this.inFlight.shift() ?? []));
    this.drain();
  }

  private drain(): void {
    while (this.reader && !this.isPaused && !this.isClosed) {
      const piece = this.inbox.shift();
      if (piece === undefined) return;
      if (piece === "closed") this.close();
      else if (piece.length > 0) this.reader.onData(piece);
    }
  }
}
