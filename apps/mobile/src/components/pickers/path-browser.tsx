import type { DiskEntry } from "@dfs/computer/window/window-api";
import type { FilePick } from "@dfs/core/api/drafts";
import { kindOf } from "@dfs/core/transfer/item-kind";
import { safeText } from "@dfs/core/util/safe-text";
import { formatSize } from "@dfs/view/format";
import { t } from "@lingui/core/macro";
import { FlashList } from "@shopify/flash-list";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { useState } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { useLoaded } from "@/hooks/use-loaded";
import { countItems, describeError } from "@/i18n/wording";
import { windowClient } from "@/platform/window.web";
import { itemIcon } from "../icons";
import { Button, IconButton } from "../ui/button";
import { Dialog } from "../ui/dialog";
import { EmptyState } from "../ui/empty-state";
import { Field } from "../ui/field";
import { Icon } from "../ui/icon";
import { Notice } from "../ui/notice";
import { Row } from "../ui/row";
import { Chips } from "../ui/tabs";
import { Thumbnail } from "../ui/thumbnail";

export type Wanted = "photos" | "files" | "folders";

interface Props {
  wanted: Wanted;
  onDone: (picks: (FilePick & { isFolder: boolean })[]) => void;
}

type Chosen = Pick<DiskEntry, "path" | "name" | "kind">;

const { desktop } = windowClient;
const LAST_FOLDER = "dfs-last-folder";

function isListed({ kind, name, hidden }: DiskEntry, wanted: Wanted): boolean {
  if (hidden) return false;
  if (kind === "folder" || wanted === "files") return true;
  return wanted === "photos" && ["photo", "video"].includes(kindOf(name));
}

/** Picks from the computer's disks by path, so that nothing is copied. */
export function PathBrowser({ wanted, onDone }: Props) {
  const [path, setPath] = useState(() => sessionStorage.getItem(LAST_FOLDER) ?? "~");
  const [typed, setTyped] = useState<string | null>(null);
  const [chosen, setChosen] = useState<Chosen[]>([]);
  const places = useLoaded("places", () => desktop.places()).value ?? [];
  const { value: listing, error } = useLoaded(path, () => desktop.browse(path));
  const height = Math.max(120, Math.min(400, useWindowDimensions().height - 340));

  const entries = listing?.entries.filter((entry) => isListed(entry, wanted)) ?? [];
  const chosenPaths = new Set(chosen.map((entry) => entry.path));
  const pickable = entries.filter(({ kind }) => (kind === "folder") === (wanted === "folders"));
  const unchosen = pickable.filter((entry) => !chosenPaths.has(entry.path));
  const here = listing?.trail.at(-1);
  const parent = listing?.trail.at(-2);

  const open = (folder: string) => {
    setPath(folder);
    setTyped(null);
  };
  const toggle = (entry: Chosen) =>
    setChosen(
      chosenPaths.has(entry.path)
        ? chosen.filter((other) => other.path !== entry.path)
        : [...chosen, entry],
    );
  const finish = (picked: Chosen[]) => {
    if (listing) sessionStorage.setItem(LAST_FOLDER, listing.path);
    onDone(
      picked.map(({ path, name, kind }) => ({ uri: path, name, isFolder: kind === "folder" })),
    );
  };
  const count = countItems(chosen.length);

  return (
    <Dialog
      title={
        {
          photos: t`Choose photos and videos`,
          files: t`Choose files`,
          folders: t`Choose a folder`,
        }[wanted]
      }
      maxWidth={680}
      scroll={false}
      onClose={() => finish([])}
      footer={
        <>
          <Button
            variant="outline"
            className="flex-1"
            label={t`Cancel`}
            onPress={() => finish([])}
          />
          {wanted === "folders" && chosen.length === 0 ? (
            <Button
              className="flex-1"
              label={t`Add this folder`}
              disabled={!here}
              onPress={() => here && finish([{ ...here, kind: "folder" }])}
            />
          ) : (
            <Button
              className="flex-1"
              label={chosen.length ? t`Add ${count}` : t`Add`}
              disabled={!chosen.length}
              onPress={() => finish(chosen)}
            />
          )}
        </>
      }
    >
      <View className="gap-2">
        <Chips
          options={places.map((place) => ({
            value: place.path,
            label: place.kind === "home" ? t`Home` : safeText(place.name),
          }))}
          value={listing?.path ?? path}
          onChange={open}
        />
        <View className="flex-row items-center gap-2">
          <IconButton
            icon={ArrowUp}
            label={t`Up one folder`}
            disabled={!parent}
            onPress={() => parent && open(parent.path)}
          />
          <Field
            hideLabel
            label={t`Folder path`}
            className="flex-1"
            value={typed ?? listing?.path ?? path}
            onChangeText={setTyped}
            onSubmitEditing={() => typed && open(typed)}
            spellCheck={false}
          />
          <Button
            small
            variant="ghost"
            label={t`Select all`}
            disabled={!unchosen.length}
            onPress={() => setChosen([...chosen, ...unchosen])}
          />
        </View>
        <View
          className="overflow-hidden rounded-lg border border-border bg-card"
          style={{ height }}
        >
          {error ? <Notice tone="danger" {...describeError(error)} /> : null}
          {listing && (
            <FlashList
              key={listing.path}
              data={entries}
              keyExtractor={(entry) => entry.path}
              renderItem={({ item }) => (
                <Entry
                  entry={item}
                  checked={chosenPaths.has(item.path)}
                  canCheck={wanted !== "photos" || item.kind === "file"}
                  onToggle={toggle}
                  onOpen={open}
                />
              )}
              ListEmptyComponent={
                <EmptyState
                  icon={FolderOpen}
                  title={wanted === "folders" ? t`No subfolders` : t`Nothing to choose here`}
                  className="border-0"
                />
              }
            />
          )}
        </View>
      </View>
    </Dialog>
  );
}

interface EntryProps {
  entry: DiskEntry;
  checked: boolean;
  canCheck: boolean;
  onToggle: (entry: DiskEntry) => void;
  onOpen: (path: string) => void;
}

function Entry({ entry, checked, canCheck, onToggle, onOpen }: EntryProps) {
  const name = safeText(entry.name);
  const kind = kindOf(entry.name);
  const isFolder = entry.kind === "folder";
  const picture = !isFolder && kind === "photo" ? windowClient.fileUrl(entry.path) : null;
  return (
    <Row
      title={name}
      subtitle={isFolder ? undefined : formatSize(entry.size)}
      leading={<Thumbnail uri={picture} icon={itemIcon({ type: entry.kind, kind })} size={32} />}
      onPress={() => (isFolder ? onOpen(entry.path) : onToggle(entry))}
      className={checked ? "bg-accent-tint" : undefined}
      actions={
        canCheck && (
          <Pressable
            role="checkbox"
            aria-checked={checked}
            aria-label={name}
            onPress={() => onToggle(entry)}
            className="h-11 w-11 items-center justify-center rounded-xl active:opacity-70"
          >
            <Icon
              as={checked ? SquareCheck : Square}
              size={20}
              color={checked ? "accentText" : "outline"}
            />
          </Pressable>
        )
      }
    />
  );
}
