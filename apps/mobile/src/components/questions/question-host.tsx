import { useEffect } from "react";
import { Keyboard } from "react-native";
import { haptics } from "@/platform/haptics";
import { useQuestions } from "@/stores/questions-store";
import { IncomingOffer } from "./incoming-offer";
import { PairingQuestion } from "./pairing-question";
import { VerifyDevice } from "./verify-device";

/** Shows one question at a time over any screen, oldest first. */
export function QuestionHost() {
  const questions = useQuestions((state) => state.questions);
  // A code that is confirmed here waits only for the other side, so it holds nobody up.
  const question =
    questions.find((each) => each.kind !== "code" || !each.confirmed) ?? questions[0];
  const id = question?.id;

  useEffect(() => {
    if (!id) return;
    Keyboard.dismiss();
    haptics.attention();
  }, [id]);

  if (!question) return null;
  if (question.kind === "code") return <VerifyDevice key={id} question={question} />;
  if (question.kind === "offer")
    return <IncomingOffer key={id} question={question} waiting={questions.length - 1} />;
  return <PairingQuestion key={id} question={question} />;
}
