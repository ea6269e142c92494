import type { ItemKind, Page } from "@dfs/core/api/transfers";
import type { FileListing } from "@dfs/core/library/api";
import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Eye from "lucide-react-native/icons/eye";
import Search from "lucide-react-native/icons/search";
import { type ReactElement, useDeferredValue, useState } from "react";
import { View } from "react-native";
import { useChanges } from "@/hooks/use-changes";
import { usePages } from "@/hooks/use-pages";
import { useWide } from "@/hooks/use-wide";
import { api } from "@/stores/app-store";
import { EmptyState } from "../ui/empty-state";
import { Field } from "../ui/field";
import { PagedList } from "../ui/paged-list";
import { Chips } from "../ui/tabs";
import { FileDetail } from "./file-detail";
import { FileRow } from "./file-row";
import { GROUPS } from "./kinds";

/** The list of Files or of the Private Folder, with the preview beside it on wide screens. */
export function FileBrowser({
  isPrivate = false,
  empty,
}: {
  isPrivate?: boolean;
  empty: ReactElement;
}) {
  const isWide = useWide();
  const [typed, setTyped] = useState("");
  const search = useDeferredValue(typed);
  const [group, setGroup] = useState<ItemKind | "all">("all");
  const [counts, setCounts] = useState<FileListing["counts"] | null>(null);
  const [hasNoFiles, setHasNoFiles] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const load = async (page: Page) => {
    const kind = group === "all" ? undefined : group;
    const listing = await api().files.list({ search, kind, isPrivate }, page);
    setCounts(listing.counts);
    if (!search) setHasNoFiles(Object.values(listing.counts).every((count) => count === 0));
    return listing.files;
  };
  const [changes, reload] = useChanges("files-changed");
  const list = usePages(load, `${changes} ${group} ${search}`);
  const total = Object.values(counts ?? {}).reduce((sum, count) => sum + count, 0);
  const selected = list.rows?.find((file) => file.id === selectedId);

  const open = (id: string) => {
    setSelectedId(id);
    if (!isWide) router.push({ pathname: "/file/[id]", params: { id } });
  };

  if (hasNoFiles) return empty;
  return (
    <View className="flex-1 gap-2">
      <Field
        hideLabel
        icon={Search}
        label={t`Search by name or type`}
        placeholder={t`Search by name or type`}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <Chips
        value={group}
        onChange={setGroup}
        options={[
          { value: "all", label: t`All`, count: total },
          ...GROUPS.map(({ kind, name }) => ({
            value: kind,
            label: i18n._(name),
            count: counts?.[kind],
          })),
        ]}
      />
      <View className="flex-1 flex-row gap-6">
        <View className="flex-1">
          <PagedList
            list={list}
            onRetry={reload}
            renderItem={(file) => (
              <FileRow
                file={file}
                isSelected={isWide && file.id === selectedId}
                onPress={() => open(file.id)}
              />
            )}
            empty={
              <EmptyState
                icon={Search}
                title={t`No files match`}
                hint={t`Try another word or group.`}
              />
            }
          />
        </View>
        {isWide && (
          <View className="flex-1 pb-5">
            {selected ? (
              <FileDetail
                key={selected.id}
                file={selected}
                showName
                onGone={() => setSelectedId(null)}
              />
            ) : (
              <EmptyState className="flex-1" icon={Eye} title={t`Choose a file to see it here`} />
            )}
          </View>
        )}
      </View>
    </View>
  );
}
