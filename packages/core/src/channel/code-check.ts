import { hex } from "@scure/base";
import * as v from "valibot";
import { Failure } from "../failure";
import { LIMITS } from "../limits";
import type { Cancel } from "../ports/clock";
import type { Crypto } from "../ports/crypto";
import { concatBytes, toUtf8, viewOf } from "../util/bytes";
import { Signal } from "../util/signal";
import type { Channel } from "./channel";
import type { CodeAttempts } from "./code-attempts";
import { HashSchema, message } from "./message";
import type { Questions } from "./questions";

const Standing = message("standing", { trusts: v.boolean(), check: v.nullable(HashSchema) });
const Commit = message("commit", { hash: HashSchema });
const Challenge = message("challenge", { value: HashSchema });
const Reveal = message("reveal", { value: HashSchema });
const Confirm = message("confirm", {});

export interface CodeServices {
  crypto: Crypto;
  questions: Questions;
  attempts: CodeAttempts;
}

export interface CodeEvents {
  transferId: string | null;
  /** A code is needed, and the attempt is allowed. */
  onBegin?(): void;
  /** The user said no, or time ran out. Close the channel with this failure, if there is one. */
  onRefused(failure: Failure): void;
}

/** The six-digit code between two devices. It outlives a connection: run it again on the next. */
export class CodeCheck {
  hasPassed = false;
  private shown: { id: string; withdraw: Cancel; refund(): void } | undefined;
  private isConfirmedHere = false;
  private readonly changed = new Signal();

  constructor(
    private readonly services: CodeServices,
    private readonly events: CodeEvents,
  ) {}

  /**
   * Both sides run this. Resolves to false if they already trust each other, and to true once
   * both users have confirmed the code.
   */
  async run(channel: Channel, trusts: boolean): Promise<boolean> {
    const lane = channel.main;
    lane.send(Standing, { trusts, check: this.shown?.id ?? null });
    const theirs = await lane.next(Standing);
    if (trusts && theirs.trusts) {
      this.dispose();
      return false;
    }
    if (!this.shown || theirs.check !== this.shown.id) {
      // Starting again unasked would hand an impostor free guesses.
      if (channel.isCaller ? this.shown : theirs.check) throw new Failure("code-interrupted");
      await this.show(channel);
    }

    lane.onClose(() => this.changed.notify());
    await this.changed.until(() => this.isConfirmedHere || !lane.isOpen);
    if (lane.failure) throw lane.failure;
    lane.send(Confirm, {});
    await lane.next(Confirm);
    if (!this.hasPassed) this.shown?.refund();
    this.hasPassed = true;
    this.dispose();
    return true;
  }

  /** Takes the code off the screen. */
  dispose(): void {
    this.shown?.withdraw();
  }

  private async show(channel: Channel): Promise<void> {
    const { crypto, questions, attempts } = this.services;
    const refund = attempts.spend();
    this.dispose();
    this.shown = undefined;
    this.isConfirmedHere = this.hasPassed = false;
    this.events.onBegin?.();

    const values = await exchangeValues(channel, crypto).catch((failure: Failure) => {
      const isLost = failure.code === "connection-lost" || failure.code === "bad-record";
      throw isLost && channel.isCaller ? new Failure("code-interrupted") : failure;
    });
    const seed = crypto.sha256(concatBytes([toUtf8("dfs code"), channel.handshakeHash, ...values]));
    const code = String(viewOf(seed).getBigUint64(0) % 1_000_000n).padStart(6, "0");

    const role = channel.isCaller ? "caller" : "called";
    const { transferId, onRefused } = this.events;
    const topic = { kind: "code", code, role, confirmed: false, transferId } as const;
    const withdraw = questions.ask(channel.peer, topic, LIMITS.codeMs, (answer) => {
      this.isConfirmedHere = answer === "yes";
      if (answer === "yes") this.changed.notify();
      else onRefused(new Failure(answer === "no" ? "codes-differ" : "code-expired"));
    });
    this.shown = { id: hex.encode(crypto.sha256(seed)), withdraw, refund };
  }
}

/** The caller commits to its value first, so neither side can steer the code. */
async function exchangeValues(channel: Channel, crypto: Crypto): Promise<Uint8Array[]> {
  const lane = channel.main;
  const ours = crypto.randomBytes(32);
  const commitmentTo = (value: Uint8Array) =>
    hex.encode(crypto.sha256(concatBytes([toUtf8("dfs commit"), channel.handshakeHash, value])));

  if (channel.isCaller) {
    lane.send(Commit, { hash: commitmentTo(ours) });
    const theirs = hex.decode((await lane.next(Challenge)).value);
    lane.send(Reveal, { value: hex.encode(ours) });
    return [ours, theirs];
  }
  const { hash } = await lane.next(Commit);
  lane.send(Challenge, { value: hex.encode(ours) });
  const theirs = hex.decode((await lane.next(Reveal)).value);
  if (commitmentTo(theirs) !== hash) throw new Failure("bad-message", "reveal");
  return [theirs, ours];
}
