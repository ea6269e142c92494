import type { FilePick } from "@dfs/core/api/drafts";
import { t } from "@lingui/core/macro";
import ImageOff from "lucide-react-native/icons/image-off";
import { Linking, Platform } from "react-native";
import { type PhotoAccess, requestPhotoAccess } from "@/platform/photo-library";
import { pickDirectory, pickDocuments, pickWithSystemPhotoPicker } from "@/platform/system-pickers";
import { createPrompt, usePrompt } from "@/stores/prompt";
import { Button } from "../ui/button";
import { Dialog } from "../ui/dialog";
import { IconTile } from "../ui/icon";
import { PhotoGrid } from "./photo-grid";

/** Each resolves with nothing when the user backs out. */
export type Picker = () => Promise<(FilePick & { isFolder?: boolean })[]>;

const grid = createPrompt<PhotoAccess, FilePick[]>([]);
const denial = createPrompt<true, "settings" | "system-picker" | null>(null);

export const pickPhotos: Picker = async () => {
  const access = await requestPhotoAccess();
  // Android's own picker removes the location, so originals need the library itself.
  if (access !== "none")
    return Platform.OS === "android" ? grid.ask(access) : pickWithSystemPhotoPicker();
  const choice = await denial.ask(true);
  if (choice === "settings") await Linking.openSettings();
  return choice === "system-picker" ? pickWithSystemPhotoPicker() : [];
};

export const pickFiles: Picker = pickDocuments;

export const pickFolder: Picker = async () => {
  const folder = await pickDirectory(t`Folder`);
  return folder ? [{ ...folder, isFolder: true }] : [];
};

export function PickerHost() {
  const access = usePrompt(grid);
  const isDenied = usePrompt(denial);
  if (access) return <PhotoGrid access={access} onDone={grid.answer} />;
  if (!isDenied) return null;
  return (
    <Dialog
      badge={<IconTile icon={ImageOff} tone="warning" size={48} round />}
      title={t`Photo access is off`}
      message={
        Platform.OS === "android"
          ? t`Allow it in Settings to send originals. Android’s own picker works without it, but removes the location from photos.`
          : t`Allow it in Settings to send originals. The system’s picker works without it, but may be slower with videos.`
      }
      onClose={() => denial.answer(null)}
      footer={
        <>
          <Button
            variant="outline"
            className="flex-1"
            label={t`Use that picker`}
            onPress={() => denial.answer("system-picker")}
          />
          <Button
            className="flex-1"
            label={t`Open settings`}
            onPress={() => denial.answer("settings")}
          />
        </>
      }
    />
  );
}
