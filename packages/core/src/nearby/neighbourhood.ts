import type { Channel } from "../channel/channel";
import type { CodeCheck } from "../channel/code-check";
import type { EngineContext } from "../engine-context";
import { Failure } from "../failure";
import type { Cancel } from "../ports/clock";
import { Emitter } from "../util/emitter";
import { ignore } from "../util/ignore";
import { announcementOf, readSighting } from "./announcement";
import { Dialer } from "./dialer";
import { FrontDoor } from "./front-door";
import { KnownDevices } from "./known-devices";
import { OpenSockets } from "./open-sockets";
import { answerPairing } from "./pairing";
import { Presence } from "./presence";

/** This device among the others: it listens, announces, searches, and knows whom it trusts. */
export class Neighbourhood {
  readonly known: KnownDevices;
  readonly dialer: Dialer;
  readonly presence: Presence;
  readonly changed = new Emitter();
  readonly transferCalls = new Emitter<Channel>();
  isDiscoveryDenied = false;

  private readonly sockets = new OpenSockets();
  private readonly door: FrontDoor;
  private stopBrowsing: Cancel | undefined;
  private stopAnnouncing: Cancel | undefined;
  private isListening = false;
  private isStopped = false;
  private refreshing: Promise<void> = Promise.resolve();

  constructor(
    readonly context: EngineContext,
    private readonly port: number | undefined,
  ) {
    this.known = new KnownDevices(context.platform);
    this.dialer = new Dialer(context, this.known, this.sockets);
    this.presence = new Presence(context, this.known, this.dialer);
    this.door = new FrontDoor(context, this.known, this.sockets, (channel) => this.route(channel));
    this.known.changed.subscribe(() => this.changed.emit());
    this.presence.changed.subscribe(() => this.changed.emit());
  }

  start(listen: boolean): Promise<void> {
    this.isListening ||= listen;
    return this.refresh();
  }

  /** Phones lose their listener and their discovery without a word, so both start afresh. */
  refresh(): Promise<void> {
    this.refreshing = this.refreshing.catch(ignore).then(async () => {
      if (this.isStopped) return;
      if (this.isListening) await this.door.open(this.port);
      this.announce();
      this.browse();
      this.presence.lookAround();
      this.changed.emit();
    });
    return this.refreshing;
  }

  announce(): void {
    const { platform, self } = this.context;
    this.stopAnnouncing?.();
    if (this.isListening) this.stopAnnouncing = platform.discovery.publish(announcementOf(self));
  }

  /** Looks for a device at its known addresses, and by multicast in case it has moved. */
  seek(deviceId: string, onSeen: () => void): Cancel {
    if (!this.stopBrowsing && !this.isStopped) this.browse();
    return this.presence.seek(deviceId, onSeen);
  }

  /** Runs the code if either side lacks trust. Trust that had to be renewed is no longer a pairing. */
  async verify(channel: Channel, check: CodeCheck): Promise<void> {
    const { peer } = channel;
    const trusts = this.known.trusts(peer);
    // It was unpaired since, which the old code must not undo.
    if (check.hasPassed && !trusts) throw new Failure("cancelled");
    if (await check.run(channel, trusts)) {
      this.dialer.remember(peer, { trusted: true, paired: false, oneTap: false });
    }
    channel.allowLargeRecords();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.refreshing.catch(ignore);
    this.presence.stop();
    this.stopBrowsing?.();
    this.stopAnnouncing?.();
    await Promise.all([this.door.close(), this.sockets.closeAll()]);
  }

  private browse(): void {
    this.stopBrowsing?.();
    this.isDiscoveryDenied = false;
    this.stopBrowsing = this.context.platform.discovery.browse({
      onSighting: (sighting) => {
        const hint = readSighting(sighting);
        if (hint && !this.isStopped) this.presence.sighted(hint);
      },
      onDenied: () => {
        this.isDiscoveryDenied = true;
        this.changed.emit();
      },
    });
  }

  private route(channel: Channel): void {
    this.dialer.answered(channel);
    if (channel.mode === "presence") this.presence.hold(channel);
    else if (channel.mode === "pairing") answerPairing(this, channel).catch(ignore);
    else this.transferCalls.emit(channel);
  }
}
