import { plural, t } from "@lingui/core/macro";
import dayjs from "dayjs";
import { CameraView } from "expo-camera";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import Camera from "lucide-react-native/icons/camera";
import Undo from "lucide-react-native/icons/undo-2";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { haptics } from "@/platform/haptics";
import { takePage, withPdf } from "@/platform/scanned-pdf";
import { api } from "@/stores/app-store";
import { CameraGate } from "../camera-gate";
import { Button, IconButton } from "../ui/button";
import { confirm } from "../ui/confirm";
import { Screen } from "../ui/screen";
import { ToolOutcome } from "./tool-outcome";

/** The pages are printed from memory, all at once. */
const MAX_PAGES = 50;

export function DocumentScanner() {
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [pages, setPages] = useState<string[]>([]);
  const [saved, setSaved] = useState<string | null>(null);
  const navigation = useNavigation();

  usePreventRemove(pages.length > 0, async ({ data }) => {
    const question = { title: t`Discard this scan?`, message: t`Its pages have not been saved.` };
    if (await confirm({ ...question, action: t`Discard`, danger: true }))
      navigation.dispatch(data.action);
  });

  const addPage = async () => {
    const photo = await camera.current?.takePictureAsync();
    if (!photo) return;
    const page = await takePage(photo.uri);
    haptics.select();
    setSaved(null);
    setPages((before) => [...before, page]);
  };
  const save = async () => {
    const name = `${t`Scan`} ${dayjs().format("YYYY-MM-DD HH.mm")}.pdf`;
    setSaved(await withPdf(pages, (uri) => api().tools.keep({ uri, name })));
    setPages((now) => now.slice(pages.length));
  };

  const isFull = pages.length >= MAX_PAGES;
  const count = plural(pages.length, {
    0: "Hold the phone over a page",
    one: "# page",
    other: "# pages",
  });
  return (
    <Screen
      scroll={false}
      title={t`Scan to PDF`}
      subtitle={isFull ? t`This PDF is full. Save it to go on.` : count}
    >
      {saved && <ToolOutcome result={{ saved: [saved], failed: [], converted: [] }} />}
      <CameraGate hint={t`Allow the camera in Settings to scan documents.`}>
        <View className="flex-1 overflow-hidden rounded-lg bg-quiet">
          <CameraView
            ref={camera}
            style={StyleSheet.absoluteFill}
            onCameraReady={() => setIsReady(true)}
          />
        </View>
        <View className="flex-row items-center gap-2.5 pb-3">
          <IconButton
            icon={Undo}
            label={t`Remove the last page`}
            disabled={pages.length === 0}
            onPress={() => setPages(pages.slice(0, -1))}
          />
          <Button
            className="flex-1"
            icon={Camera}
            label={t`Add page`}
            disabled={!isReady || isFull}
            onPress={addPage}
          />
          <Button
            variant="outline"
            className="flex-1"
            label={t`Save PDF`}
            disabled={pages.length === 0}
            onPress={save}
          />
        </View>
      </CameraGate>
    </Screen>
  );
}
