import type { DevicePlatform } from "../../api/devices";
import type { Channel } from "../../channel/channel";
import type { Cancel, Clock } from "../../ports/clock";
import type { Socket } from "../../ports/sockets";
import { ignore } from "../../util/ignore";

/** A browser with no connection to spare cannot even send heartbeats while it tries. */
const OPEN_MS = 5000;
const IDLE_MS = 30_000;
/** All of a browser's tabs share six connections to a host. */
const BROWSER_IDLE_MS = 2000;
/** A second connection that breaks this soon gives way to the first, whose retries are spaced. */
const STEADY_MS = 1000;

interface Caller {
  clock: Clock;
  platform: DevicePlatform;
  dial(): Promise<Socket>;
  enter(socket: Socket): Promise<Channel>;
}

interface Call {
  channel: Promise<Channel>;
  hangUp(): void;
}

/**
 * A member's second connection, open while it saves. On the first, news and thumbnails would wait
 * for seconds behind the files, since a whole room shares the host's link.
 */
export class DownloadChannel {
  private call: Call | undefined;
  private users = 0;
  private stopTimer: Cancel = ignore;

  constructor(
    private readonly first: Channel,
    private readonly caller: Caller,
  ) {
    first.main.onClose(() => this.hangUp());
  }

  /** `run` gets the first connection if no second can be had. */
  async use(run: (channel: Channel) => Promise<void>): Promise<void> {
    this.users++;
    this.stopTimer();
    this.call ??= this.open();
    try {
      await run(await this.call.channel);
    } finally {
      if (--this.users === 0 && this.call) {
        const idleMs = this.caller.platform === "browser" ? BROWSER_IDLE_MS : IDLE_MS;
        this.stopTimer = this.caller.clock.after(idleMs, () => this.hangUp());
      }
    }
  }

  private hangUp(): void {
    const { call } = this;
    this.call = undefined;
    this.stopTimer();
    call?.hangUp();
  }

  private open(): Call {
    const { clock, dial, enter } = this.caller;
    const dialling = dial();
    let hangUp = ignore;
    const channel = new Promise<Channel>((resolve) => {
      hangUp = () => {
        dialling.then((socket) => socket.close(), ignore);
        resolve(this.first);
      };
      dialling.then(enter).then((second) => {
        const openedAt = clock.now();
        second.main.onClose(() => {
          if (this.call?.channel !== channel) return;
          if (clock.now() - openedAt < STEADY_MS) this.call.channel = Promise.resolve(this.first);
          else this.hangUp();
        });
        resolve(second);
      }, hangUp);
    });
    void channel.then(clock.after(OPEN_MS, hangUp));
    return { channel, hangUp };
  }
}
