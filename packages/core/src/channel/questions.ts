import type { DeviceLabel } from "../api/devices";
import type { Question, QuestionTopic } from "../api/questions";
import type { Cancel, Clock } from "../ports/clock";
import { Emitter } from "../util/emitter";

export type Answer = "yes" | "no" | "expired";

interface OpenQuestion {
  question: Question;
  onAnswer(answer: Answer): void;
  stopTimer: Cancel;
}

/** The queue of things that wait for the user. */
export class Questions {
  readonly changed = new Emitter<Question[]>();
  private readonly open = new Map<string, OpenQuestion>();

  constructor(
    private readonly clock: Clock,
    private readonly newId: () => string,
  ) {}

  list(): Question[] {
    return [...this.open.values()].map(({ question }) => question);
  }

  /** Returns a function that withdraws it. A confirmed code stays open until it is withdrawn. */
  ask(
    { id: deviceId, name, platform }: DeviceLabel,
    topic: QuestionTopic,
    ms: number,
    onAnswer: (answer: Answer) => void,
  ): Cancel {
    const id = this.newId();
    const device = { id: deviceId, name, platform };
    this.open.set(id, {
      question: { ...topic, id, device, expiresAt: this.clock.now() + ms },
      onAnswer,
      stopTimer: this.clock.after(ms, () => this.settle(id, "expired")),
    });
    // A listener may answer at once, which must not happen before the asker has the result.
    void Promise.resolve().then(() => this.changed.emit(this.list()));
    return () => this.remove(id);
  }

  answer(id: string, yes: boolean): void {
    const expiresAt = this.open.get(id)?.question.expiresAt ?? 0;
    this.settle(id, this.clock.now() > expiresAt ? "expired" : yes ? "yes" : "no");
  }

  private settle(id: string, answer: Answer): void {
    const entry = this.open.get(id);
    if (!entry) return;
    if (entry.question.kind === "code" && answer === "yes") {
      if (entry.question.confirmed) return;
      entry.question = { ...entry.question, confirmed: true };
      this.changed.emit(this.list());
    } else {
      this.remove(id);
    }
    entry.onAnswer(answer);
  }

  private remove(id: string): void {
    this.open.get(id)?.stopTimer();
    if (this.open.delete(id)) this.changed.emit(this.list());
  }
}
