import type { Channel } from "../channel/channel";
import { acceptChannel } from "../channel/handshake";
import type { EngineContext } from "../engine-context";
import { toFailure } from "../failure";
import { LIMITS } from "../limits";
import type { Listener, Socket } from "../ports/sockets";
import { USUAL_PORT } from "./address";
import type { KnownDevices } from "./known-devices";
import type { OpenSockets } from "./open-sockets";

const LAST_PORT_KEY = "last-port";

/** Listens, and bounds what unproven and untrusted callers can take up. */
export class FrontDoor {
  private listener: Listener | undefined;
  private readonly shaking = new Set<Socket>();
  private readonly strangers = new Set<Channel>();

  constructor(
    private readonly context: EngineContext,
    private readonly known: KnownDevices,
    private readonly sockets: OpenSockets,
    private readonly onChannel: (channel: Channel) => void,
  ) {}

  /** Also replaces a listener that the system may have closed. A given port must be free. */
  async open(port: number | undefined): Promise<void> {
    const { self, settings } = this.context;
    const earlier = this.listener?.port;
    await this.close();
    // Others remember our address, so a port that worked before is worth keeping.
    const last = Number(settings.read(LAST_PORT_KEY) ?? USUAL_PORT);
    const choices = port === undefined ? [earlier ?? USUAL_PORT, last, 0] : [earlier ?? port];
    this.listener = await this.listenOnFirst([...new Set(choices)]);
    self.profile.port = this.listener.port;
    const isNewFallback = port === undefined && ![USUAL_PORT, last].includes(this.listener.port);
    if (isNewFallback) settings.write(LAST_PORT_KEY, String(this.listener.port));
  }

  async close(): Promise<void> {
    const listener = this.listener;
    this.listener = undefined;
    await listener?.close();
  }

  private async listenOnFirst([port = 0, ...others]: number[]): Promise<Listener> {
    try {
      return await this.context.platform.sockets.listen(port, (socket) => {
        this.greet(socket).catch(() => socket.close());
      });
    } catch (error) {
      if (others.length === 0 || toFailure(error).code !== "port-taken") throw error;
      return this.listenOnFirst(others);
    }
  }

  private async greet(socket: Socket): Promise<void> {
    // The oldest gives way, so that idle connections cannot lock real ones out.
    makeRoom(this.shaking, LIMITS.handshakes)?.close();
    this.shaking.add(socket);
    const accept = () =>
      acceptChannel(socket, this.context.self, ["presence", "transfer", "pairing"]);
    const channel = await this.sockets.track(socket, accept).catch(() => undefined);
    this.shaking.delete(socket);
    if (!channel) return;
    if (!this.known.trusts(channel.peer)) {
      const oldest = makeRoom(this.strangers, LIMITS.strangerConnections);
      if (oldest && !this.known.trusts(oldest.peer)) oldest.destroy();
      this.strangers.add(channel);
      void channel.closed.then(() => this.strangers.delete(channel));
    }
    this.onChannel(channel);
  }
}

function makeRoom<T>(members: Set<T>, limit: number): T | undefined {
  const [oldest] = members;
  if (members.size < limit || oldest === undefined) return undefined;
  members.delete(oldest);
  return oldest;
}
