import { Failure, toFailure } from "@dfs/core/failure";
import type { Drop, FeedItem } from "@dfs/core/hosting/feed";
import { pickItems, withLivePairs } from "@dfs/core/hosting/feed-items";
import { totalSize } from "@dfs/core/transfer/item";
import { toUtf8 } from "@dfs/core/util/bytes";
import { newId, uuidFrom } from "@dfs/core/util/ids";
import { computed, effect, signal, untracked } from "@preact/signals";
import { browserCrypto } from "../platform/crypto";
import { capacityFor } from "../saving/capacity";
import { firstPortion } from "../saving/portion";
import { Save, type Wanted } from "../saving/save";
import { Journal, keepJournals } from "../spool/journal";
import type { Spool } from "../spool/spool";
import { describeItems, describeRest } from "../words";
import { Activity, type ActivityStore } from "./activity";
import { Downloads } from "./downloads";
import type { RoomStore } from "./room";
import type { Choice, TabSession } from "./session";

export type SaveState = "unsaved" | "saving" | "saved";

/** By drop number: some of its indexes, or null for all. */
type Marks = ReadonlyMap<number, ReadonlySet<number> | null>;

function toMarks(choices: readonly Choice[]): Marks {
  const marks = new Map<number, Set<number> | null>();
  for (const { drop, indexes } of choices) {
    const known = marks.get(drop);
    marks.set(drop, indexes && known !== null ? new Set([...(known ?? []), ...indexes]) : null);
  }
  return marks;
}

const isMarked = (marks: Marks, drop: Drop, index: number) =>
  marks.get(drop.number) === null || Boolean(marks.get(drop.number)?.has(index));

export const isTextOnly = (drop: Drop) => drop.itemCount === 1 && drop.preview[0]?.type === "text";

export class SaveStore {
  readonly autoSaveAfter;
  private readonly saved;
  private readonly running = signal<{ id: string; choices: Choice[] }[]>([]);
  private readonly savedMarks = computed(() => toMarks(this.saved.value));
  private readonly runningMarks = computed(() =>
    toMarks(this.running.value.flatMap((save) => save.choices)),
  );
  /** What failed, was cancelled or did not fit, which is not tried again unasked. */
  private readonly givenUp: Choice[] = [];
  private readonly downloads;
  private readonly isAutoSaving = signal(false);

  /** Everyone else's drops, oldest first. */
  private readonly offered = computed(() =>
    this.room.feed.value
      .map((drop) => drop.value)
      .filter((drop) => drop.senderId !== this.room.selfId.value)
      .filter((drop) => drop.unavailable.length < drop.itemCount)
      .reverse(),
  );
  private readonly unsaved = computed(() =>
    this.offered.value.filter((drop) => this.countUnsaved(drop) > 0),
  );
  /** Their items that are neither saved nor on their way. */
  readonly unsavedCount = computed(() =>
    this.unsaved.value.reduce((sum, drop) => sum + this.countUnsaved(drop), 0),
  );
  readonly isAllSaved = computed(
    () =>
      this.offered.value.length > 0 &&
      this.unsavedCount.value === 0 &&
      this.running.value.length === 0,
  );

  constructor(
    private readonly room: RoomStore,
    private readonly session: TabSession,
    private readonly activities: ActivityStore,
  ) {
    this.downloads = new Downloads(activities);
    this.saved = signal(session.data.saved);
    this.autoSaveAfter = signal(session.data.autoSaveAfter);
    void keepJournals(session.data.unfinished.map((save) => save.id));
  }

  /** Call it once the feed is in: goes on with what a reload cut short. */
  start(): void {
    for (const { id, choices } of this.session.data.unfinished) void this.save(choices, id);
    effect(() => this.saveNewDrops());
  }

  stateOf(drop: Drop, index?: number): SaveState {
    const running = this.runningMarks.value;
    if (index !== undefined) {
      if (isMarked(running, drop, index)) return "saving";
      return isMarked(this.savedMarks.value, drop, index) ? "saved" : "unsaved";
    }
    if (this.countUnsaved(drop) > 0) return "unsaved";
    return running.has(drop.number) ? "saving" : "saved";
  }

  saveItem(drop: Drop, index: number): void {
    this.saveByHand([{ drop: drop.number, indexes: [index] }]);
  }

  /** What is left of the drop, or all of it again once it is saved. */
  saveDrop(drop: Drop): void {
    const isAgain = this.countUnsaved(drop) === 0;
    this.saveByHand([isAgain ? { drop: drop.number, indexes: null } : this.restOf(drop)]);
  }

  /** What is left of every drop, or all of them again once they are saved. */
  saveAll(): void {
    this.saveByHand(
      this.isAllSaved.value
        ? this.offered.value.map((drop) => ({ drop: drop.number, indexes: null }))
        : this.unsaved.value.map((drop) => this.restOf(drop)),
    );
  }

  setAutoSave(isOn: boolean): void {
    this.autoSaveAfter.value = isOn ? (this.room.feed.value[0]?.value.number ?? -1) : null;
    this.session.update({ autoSaveAfter: this.autoSaveAfter.value });
  }

  private saveByHand(choices: Choice[]): void {
    this.downloads.makeRoom();
    void this.save(choices);
  }

  /** One download at a time: what comes meanwhile goes together into the next. */
  private saveNewDrops(): void {
    const after = this.autoSaveAfter.value;
    if (after === null || this.isAutoSaving.value || this.room.hasEnded.value) return;
    const givenUp = toMarks(this.givenUp);
    const fresh = this.unsaved.value
      .filter((drop) => drop.number > after && drop.status !== "arriving")
      .filter((drop) => this.countUnsaved(drop, givenUp) > 0);
    if (fresh.every(isTextOnly)) return;
    this.isAutoSaving.value = true;
    void untracked(() => this.save(fresh.map((drop) => this.restOf(drop, givenUp)))).then(() => {
      this.isAutoSaving.value = false;
    });
  }

  private takenOf(drop: Drop, leftOut?: Marks): Set<number> | null {
    const marks = [this.savedMarks.value, this.runningMarks.value, leftOut].map((m) =>
      m?.get(drop.number),
    );
    if (marks.includes(null)) return null;
    return new Set([...drop.unavailable, ...marks.flatMap((indexes) => [...(indexes ?? [])])]);
  }

  private countUnsaved(drop: Drop, leftOut?: Marks): number {
    return drop.itemCount - (this.takenOf(drop, leftOut)?.size ?? drop.itemCount);
  }

  private restOf(drop: Drop, leftOut?: Marks): Choice {
    const taken = this.takenOf(drop, leftOut);
    if (!taken?.size) return { drop: drop.number, indexes: null };
    const all = Array.from({ length: drop.itemCount }, (_, index) => index);
    return { drop: drop.number, indexes: all.filter((index) => !taken.has(index)) };
  }

  private async save(choices: Choice[], id = newId(browserCrypto)): Promise<void> {
    const activity = new Activity("in", "Files");
    let spool: Spool | undefined;
    this.activities.add(activity);
    this.setRunning([...this.running.value, { id, choices }]);
    try {
      const asked = await this.lookUp(choices, id);
      const items = asked.flatMap((part) => part.items);
      if (items.length === 0) throw new Failure("withdrawn");
      activity.title.value = describeItems(items);
      const isFirst = !this.downloads.hasMadeBulky;
      const capacity = await capacityFor(totalSize(items) * (isFirst ? 1 : 2));
      const portion = firstPortion(asked, capacity, isFirst);
      const wanted = portion.now;
      activity.note(describeRest(portion));
      // Downloads that follow at once would not leave each other room.
      if (portion.laterCount + portion.tooBig.length > 0) this.givenUp.push(...choices);
      if (!this.activities.list.value.includes(activity)) throw new Failure("cancelled");
      // Only the host tells a drop's id, so what this tab stores cannot open the journal.
      const seed = toUtf8(`dfs spool ${wanted[0]?.drop.id}`);
      const secret = browserCrypto.hmacSha256(this.session.privateKey, seed);
      const save = new Save(wanted, this.room.client, new Journal({ name: id, secret }), activity);
      spool = save.spool;
      activity.onDismiss = () => save.cancel();
      const file = await save.run().finally(() => save.cancel());
      this.downloads.start(file, activity);
      this.givenUp.push(...save.outcome("failed"));
      // Drops that are saved again in parts start afresh, or each press would bring the first part.
      const afresh = portion.laterCount > 0 ? toMarks(choices) : undefined;
      const earlier = this.saved.value.filter(({ drop }) => afresh?.get(drop) !== null);
      this.setSaved([...earlier, ...save.outcome("done")]);
      this.activities.finish(activity);
    } catch (error) {
      this.givenUp.push(...choices);
      activity.again = () => {
        this.activities.dismiss(activity);
        this.saveByHand(choices);
      };
      this.activities.fail(activity, toFailure(error));
    } finally {
      void spool?.clear();
      this.setRunning(this.running.value.filter((save) => save.id !== id));
    }
  }

  private async lookUp(choices: Choice[], saveId: string): Promise<Wanted[]> {
    const drops = new Map(this.room.feed.value.map(({ value }) => [value.number, value]));
    const lookUps = choices.map(async (choice) => {
      const drop = drops.get(choice.drop);
      if (!drop) return [];
      // A drop that is taken back meanwhile must not spoil the rest.
      const all = await this.room.client.items(drop.id).catch((): FeedItem[] => []);
      const chosen = choice.indexes && new Set(withLivePairs(all, choice.indexes));
      const gone = new Set(drop.unavailable);
      const indexes = [...all.keys()].filter((at) => (chosen?.has(at) ?? true) && !gone.has(at));
      if (indexes.length === 0) return [];
      const id = uuidFrom(browserCrypto.sha256(toUtf8(saveId + drop.id)));
      return [
        { id, drop, indexes, items: pickItems(all, indexes), sender: this.room.senderOf(drop) },
      ];
    });
    return (await Promise.all(lookUps)).flat();
  }

  private setSaved(saved: Choice[]): void {
    this.saved.value = saved;
    this.session.update({ saved });
  }

  private setRunning(running: typeof this.running.value): void {
    this.session.update({ unfinished: running });
    this.running.value = running;
  }
}
