import type { Channel } from "../../channel/channel";
import { CodeCheck } from "../../channel/code-check";
import type { BodyOf } from "../../channel/message";
import type { EngineContext } from "../../engine-context";
import { Failure } from "../../failure";
import { LIMITS } from "../../limits";
import type { Clock } from "../../ports/clock";
import { sameBytes, toUtf8 } from "../../util/bytes";
import { ROOM_LIMITS } from "../limits";
import { CodeNeeded, CodePassed, Join } from "../messages";
import type { HostedRow } from "./room-store";
import type { Roster } from "./roster";

export type JoinRequest = BodyOf<typeof Join>;

/** A caller who proves a key and then says nothing is not kept waiting on. */
export function readJoin(channel: Channel, clock: Clock): Promise<JoinRequest> {
  channel.setPatience(ROOM_LIMITS.patienceMs);
  const stopTimer = clock.after(LIMITS.handshakeMs, () => channel.destroy());
  return channel.main.next(Join).finally(stopTimer);
}

/** Throws the reason for a refusal. Returns false if only the six-digit code can let them in. */
export function mayEnter(room: HostedRow, roster: Roster, id: string, join: JoinRequest): boolean {
  if (join.roomId !== null && join.roomId !== room.id) throw new Failure("room-closed");
  const known = roster.get(id);
  if (known?.removed) throw new Failure("removed");
  if (known && join.roomId !== null) return true;

  const hasKey = sameBytes(toUtf8(join.sessionKey ?? ""), toUtf8(room.sessionKey));
  if (join.roomId !== null && !hasKey) throw new Failure("bad-key");
  if (known) return false;
  if (room.locked) throw new Failure("room-locked");
  if (roster.isFull) throw new Failure("room-full");
  return join.roomId !== null;
}

/** Resolves once both users have confirmed the code. It makes no device trusted. */
export async function verifyByCode(context: EngineContext, channel: Channel): Promise<void> {
  const onRefused = (failure: Failure) => channel.close(failure);
  const check = new CodeCheck(context, { transferId: null, onRefused });
  const { clock } = context.platform;
  const stopTimer = clock.after(LIMITS.codeMs, () => onRefused(new Failure("code-expired")));
  try {
    channel.main.send(CodeNeeded, {});
    await check.run(channel, false);
    await channel.main.next(CodePassed);
  } finally {
    stopTimer();
    check.dispose();
  }
}
