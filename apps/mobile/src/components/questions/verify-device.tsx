import { safeText } from "@dfs/core/util/safe-text";
import { formatCode } from "@dfs/view/format";
import { t } from "@lingui/core/macro";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { View } from "react-native";
import { api } from "@/stores/app-store";
import { Button } from "../ui/button";
import { Dialog } from "../ui/dialog";
import { Text } from "../ui/text";
import { Answers, QuestionBadge, type QuestionOf } from "./question-parts";

export function VerifyDevice({ question }: { question: QuestionOf<"code"> }) {
  const { code, confirmed, role, transferId } = question;
  const name = safeText(question.device.name);
  return (
    <Dialog
      badge={<QuestionBadge question={question} icon={ShieldCheck} />}
      title={t`Verify device`}
      message={
        confirmed
          ? t`Waiting for ${name} to confirm the code too.`
          : t`Check that ${name} shows the same code.`
      }
      footer={
        <Answers
          question={question}
          no={t`Codes differ`}
          yes={confirmed ? t`Waiting…` : t`Codes match`}
          waiting={confirmed}
        />
      }
    >
      <View className="items-center rounded-xl bg-quiet py-5">
        <Text
          testID="code"
          variant="display"
          accessibilityLabel={[...code].join(" ")}
          className="font-mono tracking-[4px]"
        >
          {formatCode(code)}
        </Text>
      </View>
      {role === "caller" && transferId && (
        <Button
          small
          variant="ghost"
          className="-my-2"
          label={t`Cancel this send`}
          onPress={() => api().transfers.cancel(transferId)}
        />
      )}
    </Dialog>
  );
}
