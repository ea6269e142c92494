import { hex } from "@scure/base";
import type { DraftSummary, DraftsApi, Pick, PickSummary, PrepareOptions } from "../api/drafts";
import type { EngineEvent } from "../api/events";
import { Failure } from "../failure";
import type { Platform } from "../ports/platform";
import type { Temporaries } from "../storage/temporaries";
import { toUtf8 } from "../util/bytes";
import type { Emitter } from "../util/emitter";
import { newId } from "../util/ids";
import { type SourceItem, totalSize } from "./item";
import { type Listing, listPicks } from "./listing";

interface Draft extends Listing {
  id: string;
  /** Equal for the same picks and options. */
  selection: string;
  pickedCopies: string[];
  scratch: string[];
  uncleaned: Map<SourceItem, DraftSummary["uncleaned"][number]["reason"]>;
  converted: string[];
}

export interface TakenDraft {
  items: SourceItem[];
  selection: string;
  /** Keeps its copies until this transfer is over. */
  handOver(transferId: string): Promise<void>;
}

/** Selections that are listed and prepared, and wait for a target. */
export class Drafts implements DraftsApi {
  private readonly drafts = new Map<string, Draft>();

  constructor(
    private readonly platform: Platform,
    private readonly events: Emitter<EngineEvent>,
    private readonly temporaries: Temporaries,
  ) {}

  readonly inspect = async (pick: Pick): Promise<PickSummary> => {
    this.temporaries.hold(this.platform.processes.self, copiesIn([pick]));
    const { items, skipped } = await listPicks(this.platform, [pick]);
    return { itemCount: items.length, totalBytes: totalSize(items), skipped };
  };

  readonly release = async (picks: Pick[]): Promise<void> => {
    const { self } = this.platform.processes;
    this.temporaries.hold(self, copiesIn(picks));
    await this.temporaries.release(self, copiesIn(picks));
  };

  readonly create = async (picks: Pick[], options: PrepareOptions = {}): Promise<DraftSummary> => {
    const { crypto, processes } = this.platform;
    if (picks.length === 0) throw new Failure("nothing-to-send");
    const pickedCopies = copiesIn(picks);
    this.temporaries.hold(processes.self, pickedCopies);
    const chosen = [picks, !!options.compress, !!options.strip];
    const draft: Draft = {
      ...(await listPicks(this.platform, picks)),
      id: newId(crypto),
      selection: hex.encode(crypto.sha256(toUtf8(JSON.stringify(chosen)))),
      pickedCopies,
      scratch: [],
      uncleaned: new Map(),
      converted: [],
    };
    this.drafts.set(draft.id, draft);
    if (options.compress || options.strip) {
      await this.prepare(draft, options).catch(async (error) => {
        await this.discard(draft.id);
        throw error;
      });
    }
    return summaryOf(draft);
  };

  readonly keepUncleaned = async (draftId: string): Promise<DraftSummary> => {
    const draft = this.find(draftId);
    draft.uncleaned.clear();
    return summaryOf(draft);
  };

  readonly discard = async (draftId: string): Promise<void> => {
    const scratch = this.drafts.get(draftId)?.scratch ?? [];
    this.drafts.delete(draftId);
    await this.temporaries.release(this.platform.processes.self, scratch);
  };

  /** Uses a draft up, for a send or a room drop. */
  take(draftId: string): TakenDraft {
    const draft = this.find(draftId);
    const items = sendableItems(draft);
    if (items.length === 0) throw new Failure("nothing-to-send");
    this.drafts.delete(draftId);
    const copies = [...draft.pickedCopies, ...draft.scratch];
    const handOver = async (transferId: string) => {
      if (copies.length === 0) return;
      this.temporaries.hold(transferId, copies);
      await this.temporaries.release(this.platform.processes.self, copies);
    };
    return { items, selection: draft.selection, handOver };
  }

  private find(draftId: string): Draft {
    const draft = this.drafts.get(draftId);
    if (!draft) throw new Failure("not-found");
    return draft;
  }

  private async prepare(draft: Draft, options: PrepareOptions): Promise<void> {
    const { files, folders, processes } = this.platform;
    const folder = files.join(folders.scratch, draft.id);
    draft.scratch = [folder];
    this.temporaries.hold(processes.self, draft.scratch);
    await files.ensureFolder(folder, true);
    const { prepareItems } = await import("../media/prepare-items");
    const prepared = await prepareItems(
      this.platform,
      draft.items,
      options,
      folder,
      (done, total) => this.events.emit({ type: "preparing", done, total }),
    );
    draft.items = prepared.items.map((item, at) =>
      item.source === draft.items[at]?.source ? item : { ...item, isCopy: true },
    );
    draft.converted = prepared.converted;
    for (const { index, reason } of prepared.uncleaned) {
      const item = draft.items[index];
      if (item) draft.uncleaned.set(item, reason);
    }
  }
}

function copiesIn(picks: readonly Pick[]): string[] {
  return picks.flatMap((pick) => {
    if ("text" in pick || !pick.temporary) return [];
    return pick.clip ? [pick.uri, pick.clip.uri] : [pick.uri];
  });
}

/** A clip whose still stays out travels as a plain video. */
function sendableItems({ items, uncleaned }: Draft): SourceItem[] {
  if (uncleaned.size === 0) return items;
  return items.flatMap((item, at) => {
    const previous = items[at - 1];
    if (uncleaned.has(item)) return [];
    return previous && uncleaned.has(previous) ? [{ ...item, isClip: false }] : [item];
  });
}

function summaryOf(draft: Draft): DraftSummary {
  const items = sendableItems(draft);
  return {
    id: draft.id,
    itemCount: items.length,
    totalBytes: totalSize(items),
    skipped: draft.skipped,
    uncleaned: [...draft.uncleaned].map(([{ path }, reason]) => ({ path, reason })),
    converted: draft.converted,
  };
}
