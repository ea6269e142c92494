import type { Drop } from "@dfs/core/hosting/feed";
import type { ClientEvent, RoomClient } from "@dfs/core/hosting/member/client-types";
import { batch, computed, type Signal, signal } from "@preact/signals";
import type { TabSession } from "./session";

/** The member's view of the room. Each drop has its own signal, so progress redraws one card. */
export class RoomStore {
  readonly state;
  /** Newest first. */
  readonly feed = signal<Signal<Drop>[]>([]);
  readonly chosenName;
  readonly host = computed(() => this.state.value.members.find((member) => member.isHost));
  readonly selfId = computed(() => this.state.value.selfId);
  readonly names = computed(() => new Map(this.state.value.members.map((m) => [m.id, m.name])));
  readonly isRoom = computed(() => this.state.value.mode === "room");
  readonly hasEnded = computed(() => this.state.value.status === "ended");
  private readonly drops = new Map<string, Signal<Drop>>();

  constructor(
    readonly client: RoomClient,
    private readonly session: TabSession,
  ) {
    this.state = signal(client.state());
    this.chosenName = signal(session.data.name);
    client.subscribe((event) => batch(() => this.take(event)));
  }

  rename(name: string): void {
    this.client.rename(name);
    this.chosenName.value = name;
    this.session.update({ name });
  }

  senderOf(drop: Drop): string {
    return this.names.value.get(drop.senderId) ?? drop.senderName;
  }

  private take(event: ClientEvent): void {
    if (event.type === "state") {
      this.state.value = event.state;
      return;
    }
    let isListChanged = false;
    for (const id of event.removed) isListChanged = this.drops.delete(id) || isListChanged;
    for (const drop of event.changed) {
      const known = this.drops.get(drop.id);
      if (known) known.value = drop;
      else this.drops.set(drop.id, signal(drop));
      isListChanged ||= !known;
    }
    if (!isListChanged) return;
    this.feed.value = [...this.drops.values()].sort((a, b) => b.peek().number - a.peek().number);
  }
}
