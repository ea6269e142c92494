import { t } from "@lingui/core/macro";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Files from "lucide-react-native/icons/files";
import Folder from "lucide-react-native/icons/folder";
import Images from "lucide-react-native/icons/images";
import Plus from "lucide-react-native/icons/plus";
import Type from "lucide-react-native/icons/type";
import { useState } from "react";
import { View } from "react-native";
import { readClipboard } from "@/platform/clipboard";
import { windowClient } from "@/platform/window";
import { addPicks, useSelection } from "@/stores/selection-store";
import { pickFiles, pickFolder, pickPhotos } from "../pickers/pickers";
import { Button } from "../ui/button";
import { Field } from "../ui/field";
import { Tabs } from "../ui/tabs";
import { Text } from "../ui/text";
import { toastFailure } from "../ui/toast";

type Source = "photos" | "files" | "folders" | "text";

function usualSource(): Source {
  if (useSelection.getState().text) return "text";
  return windowClient ? "files" : "photos";
}

export function Sources() {
  const [source, setSource] = useState(usualSource);
  return (
    <View className="gap-3">
      <Tabs
        value={source}
        onChange={setSource}
        options={[
          { value: "photos", label: t`Photos`, icon: Images },
          { value: "files", label: t`Files`, icon: Files },
          { value: "folders", label: t`Folders`, icon: Folder },
          { value: "text", label: t`Text`, icon: Type },
        ]}
      />
      {source === "text" ? <TextSource /> : <FileSource source={source} />}
    </View>
  );
}

function FileSource({ source }: { source: Exclude<Source, "text"> }) {
  const { label, hint, pick } = {
    photos: {
      label: t`Choose photos and videos`,
      hint: t`Sent as originals, at full quality`,
      pick: pickPhotos,
    },
    files: { label: t`Choose files`, hint: t`Any type and any size`, pick: pickFiles },
    folders: {
      label: t`Choose a folder`,
      hint: t`It arrives with all its subfolders`,
      pick: pickFolder,
    },
  }[source];
  const choose = async () => {
    addPicks(await pick());
  };
  return (
    <View className="items-center gap-2 rounded-lg border border-dashed border-outline px-3.5 py-5">
      <Button key={source} variant="quiet" icon={Plus} label={label} onPress={choose} />
      <Text variant="meta" className="text-center">
        {windowClient ? t`${hint}. Or drop them on this window.` : hint}
      </Text>
    </View>
  );
}

async function paste(): Promise<void> {
  const pick = await readClipboard();
  if (pick) await addPicks([pick]);
  else toastFailure({ title: t`The clipboard holds no text`, next: t`Copy something first.` });
}

function TextSource() {
  const text = useSelection((state) => state.text);
  return (
    <View className="gap-2">
      <Field
        multiline
        hideLabel
        label={t`Text or link`}
        placeholder={t`Type a message or a link`}
        value={text}
        onChangeText={(typed) => useSelection.setState({ text: typed })}
      />
      <Button variant="quiet" icon={ClipboardPaste} label={t`Add from clipboard`} onPress={paste} />
    </View>
  );
}
