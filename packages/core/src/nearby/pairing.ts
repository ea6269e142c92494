import * as v from "valibot";
import type { Channel } from "../channel/channel";
import { CodeCheck } from "../channel/code-check";
import { message } from "../channel/message";
import { Failure, toFailure } from "../failure";
import { LIMITS } from "../limits";
import type { Neighbourhood } from "./neighbourhood";

const PairRequest = message("pair", {});
const PairReply = message("paired", { expired: v.boolean(), yes: v.boolean() });
const OWN_DEVICE = { trusted: true, paired: true, oneTap: true };

export async function askToPair(nearby: Neighbourhood, deviceId: string): Promise<void> {
  const channel = await nearby.dialer.call(deviceId, "pairing");
  await converse(nearby, channel, async () => {
    channel.main.send(PairRequest, {});
    const { yes, expired } = await channel.main.next(PairReply);
    if (!yes) throw new Failure(expired ? "offer-expired" : "declined");
    nearby.dialer.remember(channel.peer, OWN_DEVICE);
  });
}

export function answerPairing(nearby: Neighbourhood, channel: Channel): Promise<void> {
  const lane = channel.main;
  return converse(nearby, channel, async () => {
    await lane.next(PairRequest);
    const device = nearby.known.named(channel.peer);
    const answer = await new Promise((resolve, reject) => {
      const { questions } = nearby.context;
      lane.onClose(questions.ask(device, { kind: "pairing" }, LIMITS.offerMs, resolve));
      lane.onClose(reject);
    });
    if (answer === "yes") nearby.dialer.remember(channel.peer, OWN_DEVICE);
    lane.send(PairReply, { yes: answer === "yes", expired: answer === "expired" });
  });
}

async function converse(nearby: Neighbourhood, channel: Channel, talk: () => Promise<void>) {
  const { context } = nearby;
  const check = new CodeCheck(context, {
    transferId: null,
    onRefused: (failure) => channel.close(failure),
  });
  const giveUp = () => channel.close(new Failure("code-expired"));
  const stopTimer = context.platform.clock.after(LIMITS.codeMs + 2 * LIMITS.offerMs, giveUp);
  try {
    await nearby.verify(channel, check);
    await talk();
    channel.close();
  } catch (error) {
    channel.close(toFailure(error));
    throw error;
  } finally {
    stopTimer();
    check.dispose();
  }
}
