import type { Channel } from "../channel/channel";
import { Failure } from "../failure";
import type { Socket } from "../ports/sockets";

/** Every connection of the engine, so that stopping leaves none behind. */
export class OpenSockets {
  private readonly shaking = new Set<Socket>();
  private readonly channels = new Set<Channel>();
  private isStopped = false;

  async track(socket: Socket, shakeHands: () => Promise<Channel>): Promise<Channel> {
    if (this.isStopped) socket.close();
    this.shaking.add(socket);
    const channel = await shakeHands().finally(() => this.shaking.delete(socket));
    if (this.isStopped) {
      channel.destroy();
      throw new Failure("connection-lost");
    }
    this.channels.add(channel);
    void channel.closed.then(() => this.channels.delete(channel));
    return channel;
  }

  async closeAll(): Promise<void> {
    this.isStopped = true;
    for (const socket of this.shaking) socket.close();
    const channels = [...this.channels];
    for (const channel of channels) channel.close();
    await Promise.all(channels.map((channel) => channel.closed));
  }
}
