import { t } from "@lingui/core/macro";
import Copy from "lucide-react-native/icons/copy";
import { ScrollView, View } from "react-native";
import { useLoaded } from "@/hooks/use-loaded";
import { describeError } from "@/i18n/wording";
import { api } from "@/stores/app-store";
import { copyText, MessageText } from "../message-text";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Notice } from "../ui/notice";

export function TextPreview({ fileId }: { fileId: string }) {
  const { value, error } = useLoaded(fileId, () => api().files.readText(fileId));
  return (
    <View className="flex-1 gap-3">
      {error ? <Notice tone="danger" {...describeError(error)} /> : null}
      {value && (
        <>
          <Card className="flex-1">
            <ScrollView tabIndex={0}>
              <MessageText text={value.text} />
            </ScrollView>
          </Card>
          {value.isComplete && (
            <Button icon={Copy} label={t`Copy`} onPress={() => copyText(value.text)} />
          )}
        </>
      )}
    </View>
  );
}
