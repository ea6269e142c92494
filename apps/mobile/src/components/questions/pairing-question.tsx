import { safeText } from "@dfs/core/util/safe-text";
import { t } from "@lingui/core/macro";
import Link from "lucide-react-native/icons/link";
import { Dialog } from "../ui/dialog";
import { Answers, QuestionBadge, type QuestionOf } from "./question-parts";

export function PairingQuestion({ question }: { question: QuestionOf<"pairing"> }) {
  const name = safeText(question.device.name);
  return (
    <Dialog
      badge={<QuestionBadge question={question} icon={Link} />}
      title={t`Pair with ${name}?`}
      message={t`Pair only your own devices. With one-tap send on, what it sends arrives without asking.`}
      footer={<Answers question={question} no={t`Decline`} yes={t`Pair`} />}
    />
  );
}
