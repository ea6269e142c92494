import type { Question } from "@dfs/core/api/questions";
import { formatDuration } from "@dfs/view/format";
import { t } from "@lingui/core/macro";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { useNow } from "@/hooks/use-now";
import { api } from "@/stores/app-store";
import { Badge } from "../ui/badge";
import { Button } from "../ui/button";
import { IconTile, type LucideIcon } from "../ui/icon";

export type QuestionOf<Kind> = Extract<Question, { kind: Kind }>;

/** A question appears unasked, so a tap that was meant for what lay beneath must not answer it. */
const DEAF_MS = 500;
const HURRY_MS = 10_000;

/** The question's icon, and the time that is left to answer. */
export function QuestionBadge({ question, icon }: { question: Question; icon: LucideIcon }) {
  const msLeft = question.expiresAt - useNow();
  const time = formatDuration(msLeft);
  return (
    <View className="flex-row items-start justify-between">
      <IconTile icon={icon} tone="accent" size={48} round />
      <Badge label={t`${time} left`} tone={msLeft <= HURRY_MS ? "warning" : "neutral"} />
    </View>
  );
}

interface AnswersProps {
  question: Question;
  no: string;
  yes: string;
  /** Already answered with yes, and waiting for the other side. */
  waiting?: boolean;
  onYes?: () => void;
}

export function Answers({ question, no, yes, waiting, onYes }: AnswersProps) {
  const [isDeaf, setDeaf] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDeaf(false), DEAF_MS);
    return () => clearTimeout(timer);
  }, []);
  const answer = (isYes: boolean) => api().questions.answer(question.id, isYes);
  return (
    <>
      <Button
        variant="outline"
        className="flex-1"
        label={no}
        disabled={isDeaf}
        onPress={() => answer(false)}
      />
      <Button
        className="flex-1"
        label={yes}
        disabled={isDeaf}
        busy={waiting}
        onPress={() => answer(true).then(onYes)}
      />
    </>
  );
}
