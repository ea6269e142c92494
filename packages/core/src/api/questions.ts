import type { DeviceLabel } from "./devices";

export type QuestionTopic =
  | {
      kind: "code";
      code: string;
      /** `caller` made the connection: the sender, or the one who asks to pair. */
      role: "caller" | "called";
      /** Confirmed here, and waiting for the other side. It can still be refused. */
      confirmed: boolean;
      transferId: string | null;
    }
  | { kind: "offer"; transferId: string; title: string; itemCount: number; totalBytes: number }
  | { kind: "pairing" };

/** Something that waits for the user. It disappears once settled, by either side or by time. */
export type Question = QuestionTopic & { id: string; device: DeviceLabel; expiresAt: number };

export interface QuestionsApi {
  /** Oldest first. */
  list(): Promise<Question[]>;
  /** Answering a question that is gone does nothing. */
  answer(questionId: string, yes: boolean): Promise<void>;
}
