import type { ItemKind } from "@dfs/core/api/transfers";
import type { Drop, FeedItem } from "@dfs/core/hosting/feed";
import { pictureKindOf } from "@dfs/core/hosting/feed-items";
import { baseName, folderName } from "@dfs/core/transfer/paths";
import { safeText } from "@dfs/core/util/safe-text";
import { formatSize } from "@dfs/view/format";
import {
  Check,
  Download,
  File,
  FileArchive,
  FileText,
  Film,
  Folder,
  Image,
  type LucideIcon,
  Play,
  Undo2,
} from "lucide-preact";
import { useEffect, useState } from "preact/hooks";
import { useStores } from "../stores/stores";
import { Message } from "./message";
import { Button } from "./ui/button";
import { ShortName } from "./ui/short-name";
import { useInSight } from "./ui/use-in-sight";

const ICONS: Record<ItemKind, LucideIcon> = {
  photo: Image,
  video: Film,
  document: FileText,
  archive: FileArchive,
  text: FileText,
  other: File,
};

const SAVE_WORDS = { unsaved: "Save", saving: "Saving…", saved: "Saved" };

interface ItemProps {
  drop: Drop;
  item: FeedItem;
}

export const isPicture = (item: FeedItem) => pictureKindOf(item) !== undefined;

/** The sender's thumbnail, or else an icon. */
export function Picture({ drop, item }: ItemProps) {
  const { thumbnails } = useStores();
  const { index } = item;
  const [ref, isInSight] = useInSight<HTMLSpanElement>();
  const [url, setUrl] = useState(thumbnails.known(drop.id, index));
  const isDue = url === undefined && isInSight && isPicture(item) && index < drop.thumbnailsUpTo;
  useEffect(() => {
    let isWanted = isDue;
    if (isDue) void thumbnails.load(drop.id, index, () => isWanted).then(setUrl);
    return () => {
      isWanted = false;
    };
  }, [thumbnails, drop.id, index, isDue]);

  const Icon = item.type === "folder" ? Folder : ICONS[item.kind];
  return (
    <span ref={ref} class="picture">
      {url ? (
        <img src={url} alt="" draggable={false} onError={() => setUrl(null)} />
      ) : (
        <>
          <Icon size={20} />
          <span class="caption clip">{safeText(baseName(item.path))}</span>
        </>
      )}
      {url && item.kind === "video" && (
        <span class="play">
          <Play size={12} fill="currentColor" />
        </span>
      )}
    </span>
  );
}

export function ItemRow({ drop, item, hasAction }: ItemProps & { hasAction: boolean }) {
  if (item.type === "text") {
    return (
      <li class="row">
        <Message drop={drop} item={item} />
      </li>
    );
  }
  const size = item.type === "folder" ? "Empty folder" : formatSize(item.size);
  const folder = safeText(folderName(item.path));
  return (
    <li class="row">
      <Picture drop={drop} item={item} />
      <div class="grow">
        <p class="name">
          <ShortName name={safeText(baseName(item.path))} />
        </p>
        <p class="meta clip">{folder ? `${size} · ${folder}` : size}</p>
      </div>
      {hasAction && <ItemAction drop={drop} item={item} />}
    </li>
  );
}

export function ItemTile({ drop, item }: ItemProps) {
  return (
    <li class="tile">
      <Picture drop={drop} item={item} />
      <ItemAction drop={drop} item={item} />
      <p class="meta" title={safeText(item.path)}>
        <ShortName name={safeText(baseName(item.path))} />
      </p>
    </li>
  );
}

function ItemAction({ drop, item }: ItemProps) {
  const { room, withdrawal } = useStores();
  if (drop.senderId !== room.selfId.value) return <SaveButton drop={drop} item={item} />;
  return (
    <Button
      look="quiet"
      icon={Undo2}
      label={`Take back ${safeText(baseName(item.path))}`}
      onClick={() => {
        withdrawal.value = { drop, item };
      }}
    />
  );
}

/** For one item, or without `item` for its whole drop. Once saved, it saves again. */
export function SaveButton(props: { drop: Drop; item?: FeedItem; isMain?: boolean }) {
  const { drop, item, isMain } = props;
  const { saves } = useStores();
  const state = saves.stateOf(drop, item?.index);
  const name = safeText(item ? baseName(item.path) : drop.title);
  const word = isMain && state === "unsaved" ? "Save all" : SAVE_WORDS[state];
  return (
    <Button
      look={item || state !== "unsaved" ? "quiet" : isMain ? "filled" : "outlined"}
      icon={state === "saved" ? Check : Download}
      label={state === "saved" ? `Saved ${name}, save again` : `${word} ${name}`}
      disabled={state === "saving"}
      onClick={() => (item ? saves.saveItem(drop, item.index) : saves.saveDrop(drop))}
    >
      {item ? undefined : word}
    </Button>
  );
}
