import type { Drop } from "@dfs/core/hosting/feed";
import { formatCount } from "@dfs/view/format";
import type { Signal } from "@preact/signals";
import { Download, Images } from "lucide-preact";
import type { VNode } from "preact";
import { useStores } from "../stores/stores";
import { DropCard } from "./drop-card";
import { NameForm } from "./people";
import { IconTile } from "./ui/badge";
import { Button } from "./ui/button";
import { LongList } from "./ui/long-list";

const cards = new WeakMap<Signal<Drop>, VNode>();

/** The same element each time, which Preact skips when the list around it changes. */
function cardOf(drop: Signal<Drop>): VNode {
  const card = cards.get(drop) ?? <DropCard key={drop.peek().id} drop={drop} />;
  cards.set(drop, card);
  return card;
}

export function Feed() {
  const { room } = useStores();
  const feed = room.feed.value;
  return (
    <main class="feed">
      {room.isRoom.value && room.chosenName.value === null && (
        <div class="welcome">
          <NameForm label="What should the others call you?" />
        </div>
      )}
      <Toolbar />
      {feed.length === 0 ? (
        <Empty />
      ) : (
        <LongList entries={feed} step={24}>
          {cardOf}
        </LongList>
      )}
    </main>
  );
}

function Toolbar() {
  const { room, saves } = useStores();
  const unsaved = saves.unsavedCount;
  const isAllSaved = saves.isAllSaved.value;
  return (
    <div class="toolbar">
      <div class="grow">
        <h2>{room.isRoom.value ? "Shared here" : "Shared"}</h2>
        {unsaved.value > 0 && (
          <p class="meta">{formatCount(unsaved.value, "item")} not saved yet</p>
        )}
        {isAllSaved && <p class="meta">All saved</p>}
      </div>
      <label class="switch">
        <input
          type="checkbox"
          role="switch"
          checked={saves.autoSaveAfter.value !== null}
          aria-checked={saves.autoSaveAfter.value !== null}
          onChange={(event) => saves.setAutoSave(event.currentTarget.checked)}
        />
        <span>
          Save new items automatically
          {saves.autoSaveAfter.value !== null && (
            <span class="meta hint">Allow multiple downloads if asked</span>
          )}
        </span>
      </label>
      <Button
        look={isAllSaved ? "outlined" : "filled"}
        icon={isAllSaved ? undefined : Download}
        disabled={unsaved.value === 0 && !isAllSaved}
        onClick={() => saves.saveAll()}
      >
        {isAllSaved ? "Save all again" : "Save all"}
      </Button>
    </div>
  );
}

function Empty() {
  const { room } = useStores();
  const who = room.isRoom.value ? "everyone in the room" : (room.host.value?.name ?? "the host");
  return (
    <div class="empty">
      <IconTile icon={Images} tone="accent" isLarge />
      <h3>Nothing shared yet</h3>
      <p class="support">
        Pick photos, files or a folder to send them to {who} at full quality. What you are sent
        shows up here.
      </p>
    </div>
  );
}
