import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import Inbox from "lucide-react-native/icons/inbox";
import Lock from "lucide-react-native/icons/lock";
import { FileBrowser } from "@/components/files/file-browser";
import { IconButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export default function FilesScreen() {
  const links = (
    <>
      <IconButton icon={History} label={t`History`} onPress={() => router.push("/history")} />
      <IconButton icon={Lock} label={t`Private Folder`} onPress={() => router.push("/private")} />
    </>
  );
  const hint = t`What other devices send you shows up here, sorted by type.`;
  return (
    <Screen tab wide scroll={false} title={t`Files`} right={links}>
      <FileBrowser
        empty={<EmptyState icon={Inbox} title={t`Nothing received yet`} hint={hint} />}
      />
    </Screen>
  );
}
