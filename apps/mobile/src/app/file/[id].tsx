import { safeText } from "@dfs/core/util/safe-text";
import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import FileQuestion from "lucide-react-native/icons/file-question-mark";
import Lock from "lucide-react-native/icons/lock";
import { View } from "react-native";
import { FileDetail } from "@/components/files/file-detail";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { goBack, Screen } from "@/components/ui/screen";
import { useLoaded } from "@/hooks/use-loaded";
import { describeError } from "@/i18n/wording";
import { api } from "@/stores/app-store";
import { useVault } from "@/stores/vault-store";

export default function FileScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { value: file, error } = useLoaded(id, () => api().files.get(id));
  const isOpen = useVault((vault) => vault.isOpen);

  if (file?.isPrivate && !isOpen) {
    return (
      <Screen title={t`Private Folder`}>
        <EmptyState icon={Lock} title={t`The Private Folder is locked`}>
          <Button label={t`Unlock`} onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  const trouble = error ? describeError(error) : null;
  return (
    <Screen wide scroll={false} title={file ? safeText(file.name) : t`File`}>
      {trouble && <EmptyState icon={FileQuestion} title={trouble.title} hint={trouble.next} />}
      {file && (
        <View className="flex-1 pb-3">
          <FileDetail file={file} onGone={goBack} />
        </View>
      )}
    </Screen>
  );
}
