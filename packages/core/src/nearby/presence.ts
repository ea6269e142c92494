import type { Channel } from "../channel/channel";
import { type Peer, ProfileSchema } from "../channel/identity";
import { message } from "../channel/message";
import type { EngineContext } from "../engine-context";
import type { Cancel } from "../ports/clock";
import { Emitter } from "../util/emitter";
import type { Hint } from "./announcement";
import type { Dialer } from "./dialer";
import type { KnownDevices } from "./known-devices";

const UNSEEN_MS = 15_000;
const PROBE_DELAYS_MS = [1000, 2000, 4000, 8000, 15_000, 15_000, 30_000, 30_000];
/** Trusted devices are looked for without end, in case multicast is blocked. */
const SLOW_PROBE_MS = 60_000;
/** For a device that an interrupted transfer waits for. */
const SEEK_MS = 500;
const MAX_NEIGHBOURS = 512;

const Renamed = message("renamed", { name: ProfileSchema.entries.name });

interface Neighbour {
  id: string;
  /** Set while it is listed. */
  peer?: Peer;
  /** Set if it was announced and has never answered. */
  claimedName?: string;
  links: Set<Channel>;
  seekers: Set<() => void>;
  misses: number;
  isProbing: boolean;
  cancelProbe?: Cancel;
  cancelExpiry?: Cancel;
}

/**
 * Who is nearby. Multicast only says where to look: a device is listed while a kept-open channel
 * to its key is alive, and for the rest of 15 s after it was last heard.
 */
export class Presence {
  readonly changed = new Emitter();
  private readonly neighbours = new Map<string, Neighbour>();
  private isStopped = false;

  constructor(
    private readonly context: EngineContext,
    private readonly known: KnownDevices,
    private readonly dialer: Dialer,
  ) {}

  online(): Peer[] {
    return [...this.neighbours.values()].flatMap(({ peer }) => peer ?? []);
  }

  unreachableNames(): string[] {
    return [...this.neighbours.values()].flatMap(({ claimedName, misses }) =>
      claimedName && misses > 1 ? claimedName : [],
    );
  }

  sighted({ id, name, addresses }: Hint): void {
    const isNews = this.dialer.hint(id, addresses);
    const isFull = this.neighbours.size >= MAX_NEIGHBOURS && !this.neighbours.has(id);
    if (id === this.context.self.id || isFull) return;
    const neighbour = this.neighbour(id);
    if (neighbour.links.size > 0) return;
    if (!this.dialer.lastContact(id)) neighbour.claimedName = name;
    if (isNews) neighbour.misses = 0;
    void this.probe(neighbour, isNews);
  }

  /** Looks at once for every device that is trusted or was seen. */
  lookAround(): void {
    for (const { id } of this.known.trusted()) if (id !== this.context.self.id) this.neighbour(id);
    for (const neighbour of this.neighbours.values()) {
      neighbour.misses = 0;
      void this.probe(neighbour);
    }
  }

  /** Looks hard for a device, and calls each time that it answers. */
  seek(id: string, onSeen: () => void): Cancel {
    const neighbour = this.neighbour(id);
    neighbour.seekers.add(onSeen);
    this.planProbe(neighbour);
    return () => {
      neighbour.seekers.delete(onSeen);
      this.planProbe(neighbour);
    };
  }

  /** Takes a presence channel, whichever side opened it. */
  hold(channel: Channel): void {
    channel.setPatience(UNSEEN_MS);
    const { peer } = channel;
    // A device that does not listen only came to look.
    if (peer.port === 0 || this.isStopped) return;
    const neighbour = this.neighbour(peer.id);
    neighbour.links.add(channel);
    neighbour.cancelExpiry?.();
    Object.assign(neighbour, { peer, claimedName: undefined, misses: 0 });
    // Two devices may call each other at once. More links than that are stale.
    const [oldest] = neighbour.links;
    if (neighbour.links.size > 2) oldest?.close();

    channel.main.on(Renamed, ({ name }) => {
      neighbour.peer = { ...peer, name };
      if (this.known.of(peer)) this.known.update(peer.id, { name });
      this.changed.emit();
    });
    channel.main.onClose(() => this.drop(neighbour, channel));
    this.changed.emit();
    for (const onSeen of [...neighbour.seekers]) onSeen();
    this.planProbe(neighbour);
  }

  tellName(): void {
    const { name } = this.context.self.profile;
    for (const { links } of this.neighbours.values()) {
      for (const link of links) link.main.send(Renamed, { name });
    }
  }

  stop(): void {
    this.isStopped = true;
    for (const neighbour of this.neighbours.values()) {
      neighbour.cancelProbe?.();
      neighbour.cancelExpiry?.();
    }
  }

  private neighbour(id: string): Neighbour {
    const fresh = { id, links: new Set<Channel>(), seekers: new Set<() => void>() };
    const neighbour = this.neighbours.get(id) ?? { ...fresh, misses: 0, isProbing: false };
    this.neighbours.set(id, neighbour);
    return neighbour;
  }

  private drop(neighbour: Neighbour, channel: Channel): void {
    neighbour.links.delete(channel);
    if (neighbour.links.size > 0 || this.isStopped) return;
    const { clock } = this.context.platform;
    const unseenMs = Math.max(0, clock.now() - channel.lastHeardAt);
    const remainingMs = channel.heardGoodbye ? 0 : Math.max(0, UNSEEN_MS - unseenMs);
    neighbour.cancelExpiry = clock.after(remainingMs, () => {
      neighbour.peer = undefined;
      this.changed.emit();
    });
    this.planProbe(neighbour);
  }

  /** A link that has not yet timed out proves nothing to a seeker, whose own link just died. */
  private needsProbe(neighbour: Neighbour): boolean {
    return !this.isStopped && (neighbour.links.size === 0 || neighbour.seekers.size > 0);
  }

  private planProbe(neighbour: Neighbour): void {
    neighbour.cancelProbe?.();
    if (!this.needsProbe(neighbour) || neighbour.isProbing) return;
    const delay = neighbour.seekers.size > 0 ? SEEK_MS : PROBE_DELAYS_MS[neighbour.misses];
    if (delay === undefined && !this.known.get(neighbour.id)?.trusted) {
      this.neighbours.delete(neighbour.id);
      this.changed.emit();
      return;
    }
    const probe = () => void this.probe(neighbour);
    neighbour.cancelProbe = this.context.platform.clock.after(delay ?? SLOW_PROBE_MS, probe);
  }

  private async probe(neighbour: Neighbour, evenIfProbing = false): Promise<void> {
    if (!this.needsProbe(neighbour) || (neighbour.isProbing && !evenIfProbing)) return;
    neighbour.cancelProbe?.();
    neighbour.isProbing = true;
    const channel = await this.dialer.call(neighbour.id, "presence").catch(() => undefined);
    neighbour.isProbing = false;
    if (channel) return this.hold(channel);
    neighbour.misses += 1;
    if (neighbour.claimedName && neighbour.misses === 2) this.changed.emit();
    this.planProbe(neighbour);
  }
}
