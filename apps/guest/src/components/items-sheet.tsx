import { type Failure, toFailure } from "@dfs/core/failure";
import type { Drop, FeedItem } from "@dfs/core/hosting/feed";
import { FAILURE_WORDING } from "@dfs/view/wording";
import type { Signal } from "@preact/signals";
import { useEffect, useState } from "preact/hooks";
import { useStores } from "../stores/stores";
import { describeItems } from "../words";
import { Activities } from "./activities";
import { ItemRow, ItemTile, isPicture, SaveButton } from "./item";
import { LongList } from "./ui/long-list";
import { Sheet } from "./ui/sheet";

/** Every item of one drop: a grid when they are all pictures, and otherwise a list. */
export function ItemsSheet({ source, onClose }: { source: Signal<Drop>; onClose(): void }) {
  const { room } = useStores();
  const drop = source.value;
  const [listed, setListed] = useState<FeedItem[] | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const isWithdrawn = !room.feed.value.includes(source);
  useEffect(() => {
    room.client.items(source.peek().id).then(setListed, (error) => setFailure(toFailure(error)));
  }, [room, source]);

  const gone = new Set(drop.unavailable);
  // A live photo shows as its still.
  const isPairedClip = (item: FeedItem) => item.isClip && !gone.has(item.index - 1);
  const items = listed?.filter((item) => !gone.has(item.index) && !isPairedClip(item)) ?? [];
  const isGrid = items.every(isPicture);
  const problem = isWithdrawn ? "withdrawn" : failure?.code;
  const canSave = !problem && items.length > 1 && drop.senderId !== room.selfId.value;
  return (
    <Sheet
      title={items.length > 0 ? describeItems(items) : "Items"}
      isWide
      onClose={onClose}
      footer={
        <>
          <Activities />
          {canSave && <SaveButton drop={drop} isMain />}
        </>
      }
    >
      {problem || !listed ? (
        <p class="support">{problem ? FAILURE_WORDING[problem].title : "Loading…"}</p>
      ) : (
        <LongList class={isGrid ? "tiles" : "rows"} entries={items} step={60}>
          {(item) =>
            isGrid ? (
              <ItemTile key={item.index} drop={drop} item={item} />
            ) : (
              <ItemRow key={item.index} drop={drop} item={item} hasAction />
            )
          }
        </LongList>
      )}
    </Sheet>
  );
}
