import { Failure } from "@dfs/core/failure";
import type { RoomDrop } from "@dfs/core/hosting/api";
import { endsMidLink, parseRoomLink } from "@dfs/core/hosting/link";
import { formatCount } from "@dfs/view/format";
import { describeDrop } from "../describe";
import { EXIT, type ExitCode } from "../exit";
import type { Input } from "../input";
import { toPicks } from "../picks";
import { reportError } from "../report-error";
import { narrate } from "../rooms/narrate";
import { type DropOptions, dropPicks, whenRoom, withRooms } from "../rooms/with-rooms";
import { Interrupted, type Shell, unlessInterrupted } from "../shell";

const SLOW_JOIN_MS = 4000;

export async function joinRoom(
  shell: Shell,
  given: string,
  paths: string[],
  options: DropOptions,
): Promise<ExitCode> {
  const { output, input } = shell;
  const link = given === "-" ? await unlessInterrupted(shell, readLink(input)) : given;
  parseRoomLink(link);
  const picks = await toPicks(paths, options.text);

  return withRooms(shell, async (scene) => {
    const { rooms, inbox } = scene;
    const over = whenRoom(rooms, ({ status }) => status === "ended" || status === "lost");
    // One who was a member before waits for a host who may be restarting.
    const slow = setTimeout(() => output.note("Waiting for the host…"), SLOW_JOIN_MS);
    const joining = rooms.api.join(link, { inbox, autoSave: true });
    const room = await unlessInterrupted(shell, joining).finally(() => clearTimeout(slow));
    output.event("joined", { roomId: room.id, hostName: room.hostName, inbox });
    output.note(`In the room of ${room.hostName}. Everything is saved in ${inbox}.`, "success");

    const drops = new Map<string, RoomDrop>();
    rooms.subscribe((event) => {
      if (event.type !== "room-feed") return;
      for (const drop of event.changed) drops.set(drop.id, drop);
      for (const dropId of event.removed) drops.delete(dropId);
    });
    await narrate(output, rooms, room);
    // Running the command again is how saves that failed, as on a full disk, are retried.
    let isOffered = picks.length === 0;
    const dropping = dropPicks(shell, scene, room.id, picks, options).then(() => {
      isOffered = true;
    });
    const work = [rooms.api.saveAll(room.id), dropping];
    for (const part of work) part.catch((error) => isNews(error) && reportError(output, error));

    const { errorCode } = await unlessInterrupted(shell, over);
    const short = [...drops.values()].filter(isCutShort);
    const unsaved = short.filter(({ mine }) => !mine).map(describeShortfall);
    const unsent = short.filter(({ mine }) => mine).map(describeShortfall);
    if (!isOffered) unsent.push("What this command was to share");
    const counts = { unsaved: unsaved.length, unsent: unsent.length };
    output.event("room", { status: "ended", error: errorCode, ...counts });
    output.list("Not sent in full:", unsent, "warning");
    output.list("Not saved in full:", unsaved, "warning");
    if (errorCode !== "room-closed") throw new Failure(errorCode ?? "connection-lost");
    output.note("The host closed the room.");
    return EXIT.completed;
  }).catch((error) => {
    if (error instanceof Interrupted) output.note("Stopped. Run the same command again to go on.");
    throw error;
  });
}

/** A mail may have wrapped it. The lines after it are left to answer questions. */
async function readLink(input: Input): Promise<string> {
  let text = (await input.readLine(input.isTerminal ? "Link:" : "")) ?? "";
  while (!input.isTerminal && endsMidLink(text)) {
    const rest = await input.readLine("");
    if (!rest?.trim()) break;
    text += rest;
  }
  return text;
}

function isCutShort({ status, failed, mine, fetched, saveStatus }: RoomDrop): boolean {
  if (saveStatus === "saved") return false;
  return status !== "ready" || failed.length > 0 || !(mine || fetched);
}

function describeShortfall(drop: RoomDrop): string {
  const { mine, senderName, failed } = drop;
  const what = mine ? describeDrop(drop) : `${describeDrop(drop)} from ${senderName}`;
  return failed.length > 0 ? `${what}: ${formatCount(failed.length, "item")} never arrived` : what;
}

/** The end of the room, or of this command, is told once and not for each thing that it cut short. */
function isNews(error: unknown): boolean {
  const told = ["room-closed", "removed", "unreachable", "connection-lost"];
  return !(error instanceof Failure && told.includes(error.code));
}
