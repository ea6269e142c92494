import type { Drop } from "@dfs/core/hosting/feed";
import { safeText } from "@dfs/core/util/safe-text";
import { formatCount, formatSize, percentOf } from "@dfs/view/format";
import { type Signal, useComputed } from "@preact/signals";
import { ChevronRight, Folder, Undo2 } from "lucide-preact";
import { isTextOnly } from "../stores/saves";
import { useStores } from "../stores/stores";
import { ItemRow, isPicture, Picture, SaveButton } from "./item";
import { Message } from "./message";
import { Avatar, Badge } from "./ui/badge";
import { Button } from "./ui/button";
import { ProgressBar } from "./ui/progress-bar";
import { ShortName } from "./ui/short-name";

const MAX_PICTURES = 6;
const MAX_ROWS = 3;
const timeOfDay = new Intl.DateTimeFormat(undefined, { timeStyle: "short" });

export function DropCard({ drop: source }: { drop: Signal<Drop> }) {
  const { room, withdrawal } = useStores();
  const drop = source.value;
  const sender = useComputed(() => room.senderOf(source.value)).value;
  const isMine = drop.senderId === room.selfId.value;
  const count = drop.itemCount - drop.unavailable.length;
  // The drop's size includes the items that it has lost.
  const size = count === drop.itemCount ? ` · ${formatSize(drop.totalBytes)}` : "";
  const contents = isTextOnly(drop) ? "Text" : formatCount(count, "item") + size;
  return (
    <li class="card" data-status={drop.status}>
      <div class="row">
        <Avatar id={drop.senderId} name={sender} />
        <div class="grow">
          <h3 class="name">
            <ShortName name={isMine ? "You" : sender} />
          </h3>
          <p class="meta one-line">
            <span class="clip">{contents}</span>
            <span>{`\u00a0· ${timeOfDay.format(drop.createdAt)}`}</span>
          </p>
        </div>
        {isMine ? (
          <Button
            look="quiet"
            icon={Undo2}
            label={`Take back ${safeText(drop.title)}`}
            onClick={() => {
              withdrawal.value = { drop };
            }}
          />
        ) : (
          !isTextOnly(drop) && count > 0 && <SaveButton drop={drop} />
        )}
      </div>
      <Arrival drop={drop} />
      <Preview source={source} />
    </li>
  );
}

function Arrival({ drop }: { drop: Drop }) {
  if (drop.status === "ready") {
    if (drop.failed.length === 0) return null;
    return (
      <p class="meta">
        <Badge tone="warning">Incomplete</Badge> {formatCount(drop.failed.length, "item")} never
        arrived.
      </p>
    );
  }
  if (drop.status === "abandoned") {
    const missing = formatCount(drop.unavailable.length, "item");
    return (
      <p class="meta">
        <Badge tone="warning">Unfinished</Badge> The sender stopped, and {missing} did not arrive.
      </p>
    );
  }
  const percent = percentOf(drop.arrivedBytes, drop.totalBytes);
  return (
    <div class="arrival">
      <ProgressBar label="Arriving" percent={percent} tone="accent" />
      <span class="meta figures">Arriving {percent}%</span>
    </div>
  );
}

function Preview({ source }: { source: Signal<Drop> }) {
  const { sheet } = useStores();
  const drop = source.value;
  const items = drop.preview.filter((item) => !drop.unavailable.includes(item.index));
  const [first] = items;
  if (first && isTextOnly(drop)) return <Message drop={drop} item={first} />;

  const pictures = items.filter(isPicture).slice(0, MAX_PICTURES);
  const rows = items.filter((item) => !isPicture(item) && !item.isClip).slice(0, MAX_ROWS);
  const count = drop.itemCount - drop.unavailable.length;
  const isFolder = first && items.every(({ path }) => path.startsWith(`${drop.title}/`));
  const hidden = count - pictures.length - rows.length - items.filter((item) => item.isClip).length;
  const isAlbum = !isFolder && rows.length === 0 && pictures.length > 0;
  const showAll = () => {
    sheet.value = { kind: "items", drop: source };
  };
  return (
    <>
      {pictures.length > 0 && (
        <div class={`mosaic of-${pictures.length}`}>
          {pictures.map((item) => (
            <Picture key={item.index} drop={drop} item={item} />
          ))}
          {isAlbum && hidden > 0 && <span class="rest">+{hidden}</span>}
          <button
            type="button"
            aria-label={`Show ${safeText(drop.title)}${count > 1 ? " and the rest" : ""}`}
            onClick={showAll}
          />
        </div>
      )}
      {!isFolder && rows.length > 0 && (
        <ul class="rows">
          {rows.map((item) => (
            <ItemRow key={item.index} drop={drop} item={item} hasAction={count > 1} />
          ))}
        </ul>
      )}
      {(isFolder || (hidden > 0 && !isAlbum)) && (
        <button type="button" class="more" onClick={showAll}>
          {isFolder && <Folder size={18} />}
          <span class="grow clip">
            {isFolder ? safeText(drop.title) : `Show all ${formatCount(count, "item")}`}
          </span>
          <ChevronRight size={18} />
        </button>
      )}
    </>
  );
}
