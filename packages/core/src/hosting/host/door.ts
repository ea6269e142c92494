import type { Channel } from "../../channel/channel";
import { acceptChannel, type Endpoint } from "../../channel/handshake";
import { LIMITS } from "../../limits";
import type { Listener, Socket, Sockets } from "../../ports/sockets";
import { ignore } from "../../util/ignore";
import type { GuestPage } from "../guest-page";
import { Inflow } from "../http/inflow";
import { Site } from "../http/site";
import { ROOM_LIMITS } from "../limits";

const TLS_HANDSHAKE = 0x16;

interface DoorParts {
  sockets: Sockets;
  page: GuestPage;
  endpoint(): Endpoint;
}

/** Takes a channel whose key is proven. Resolves once it is let in, turned away or shown a code. */
type Greeter = (channel: Channel) => Promise<void>;

/** One listening port, shared by browsers and apps. It bounds what strangers can hold open. */
export class Door {
  private listener: Listener | undefined;
  private isClosed = false;
  private readonly site: Site;
  private readonly sockets = new Set<Socket>();
  /** Sockets that carry no channel, oldest first. */
  private readonly spare = new Set<Socket>();
  /** Sockets whose channel is not yet greeted, oldest first. */
  private readonly knocking = new Set<Socket>();

  constructor(
    private readonly parts: DoorParts,
    private readonly greet: Greeter,
  ) {
    const { crypto, clock } = parts.endpoint();
    this.site = new Site({
      crypto,
      clock,
      page: parts.page,
      onStream: (stream, down) => this.knock(stream, down),
    });
  }

  get port(): number {
    return this.listener?.port ?? 0;
  }

  /**
   * Takes the first free one of `ports`. Call it again to listen afresh: a suspended phone loses
   * its listeners without a word.
   */
  async listen([port = 0, ...others]: number[]): Promise<void> {
    await this.listener?.close();
    try {
      this.listener = await this.parts.sockets.listen(port, (socket) => this.accept(socket));
    } catch (error) {
      if (others.length === 0) throw error;
      await this.listen(others);
    }
    if (this.isClosed) await this.listener?.close();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.listener?.close();
    for (const socket of [...this.sockets, ...this.knocking]) socket.close();
  }

  private accept(raw: Socket): void {
    const inflow = new Inflow();
    const socket: Socket = {
      remoteHost: raw.remoteHost,
      read: (reader) => inflow.read(reader),
      write: (parts) => raw.write(parts),
      pause: () => raw.pause(),
      resume: () => raw.resume(),
      close: () => {
        forget();
        raw.close();
      },
    };
    const stopTimer = this.parts.endpoint().clock.after(LIMITS.handshakeMs, socket.close);
    const forget = () => {
      stopTimer();
      this.sockets.delete(socket);
      this.spare.delete(socket);
    };
    this.sockets.add(socket);
    this.spare.add(socket);

    let isSorted = false;
    raw.read({
      onData: (bytes) => {
        if (!isSorted && bytes.length > 0) {
          isSorted = true;
          stopTimer();
          this.sort(socket, bytes[0]);
        }
        // Moved to the back, so that the one closed to make room is the longest unused.
        if (this.spare.delete(socket)) this.spare.add(socket);
        inflow.push(bytes);
      },
      onClose: () => {
        forget();
        inflow.close();
      },
    });
    if (this.sockets.size > ROOM_LIMITS.connections) closeOldest(this.spare);
  }

  /** A channel's first byte is 0, which starts no HTTP request. */
  private sort(socket: Socket, firstByte: number | undefined): void {
    if (firstByte === 0) this.knock(socket, socket);
    // A browser that tries HTTPS first falls back to HTTP only once that has failed.
    else if (firstByte === TLS_HANDSHAKE) socket.close();
    else this.site.serve(socket);
  }

  private knock(socket: Socket, carrier: Socket): void {
    this.spare.delete(carrier);
    this.knocking.add(socket);
    if (this.knocking.size > ROOM_LIMITS.members) closeOldest(this.knocking);
    void acceptChannel(socket, this.parts.endpoint(), ["hosted"])
      .then((channel) => this.greet(channel))
      .catch(ignore)
      .then(() => this.knocking.delete(socket));
  }
}

/** The newcomer stays: otherwise a few idle connections would keep everyone out. */
function closeOldest(sockets: Set<Socket>): void {
  const [oldest] = sockets;
  if (!oldest) return;
  sockets.delete(oldest);
  oldest.close();
}
