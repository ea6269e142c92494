import { setTimeout } from "node:timers/promises";
import type { Room } from "@dfs/core/hosting/api";
import type { RoomMode } from "@dfs/core/hosting/feed";
import type { Rooms } from "@dfs/core/hosting/rooms";
import { EXIT, type ExitCode } from "../exit";
import { toPicks } from "../picks";
import { listenForHostKeys } from "../rooms/host-keys";
import { narrate } from "../rooms/narrate";
import { type DropOptions, dropPicks, whenRoom, withRooms } from "../rooms/with-rooms";
import { type Shell, unlessInterrupted } from "../shell";

/** A member whose goodbye was stuck behind data calls again at once, and hears it then. */
const LAST_CALL_MS = 2000;

/** `dfs room host` and `dfs share`. */
export async function hostRoom(
  shell: Shell,
  mode: RoomMode,
  paths: string[],
  options: DropOptions,
): Promise<ExitCode> {
  const { output } = shell;
  const picks = await toPicks(paths, options.text);
  const startedAt = Date.now();

  return withRooms(shell, async (scene) => {
    const { rooms, inbox } = scene;
    const room = await rooms.api.host(mode, { inbox, port: shell.options.port });
    const isResumed = room.createdAt < startedAt;
    const expired = whenRoom(rooms, ({ status }) => status === "ended");
    try {
      await unlessInterrupted(shell, dropPicks(shell, scene, room.id, picks, options));
    } catch (error) {
      if (!isResumed) await rooms.api.close(room.id);
      throw error;
    }

    if (isResumed) output.note("The room that was left open goes on, with all that is in it.");
    output.note(`What others send is saved in ${inbox}. Ctrl-C ends it for everyone.`);
    const stopKeys = listenForHostKeys(shell, rooms.api, room.id);
    await narrate(output, rooms, room);
    const hasExpired = await Promise.race([expired, shell.interrupted]);
    stopKeys?.();

    if (hasExpired) output.note("Nobody has used the code for a while, so it has expired.");
    else await warnIfBusy(shell, rooms);
    const wasBusy = busyIn((await rooms.api.list())[0]).length > 0;
    await rooms.api.close(room.id);
    if (wasBusy) await setTimeout(LAST_CALL_MS);
    output.event("room", { status: "ended" });
    return EXIT.completed;
  });
}

const busyIn = (room: Room | undefined) => room?.members.filter((member) => member.busy) ?? [];

async function warnIfBusy({ input, output }: Shell, rooms: Rooms): Promise<void> {
  const busyNow = async () => busyIn((await rooms.api.list())[0]);
  const names = (await busyNow()).map(({ name }) => name);
  output.list("Still sending or saving:", names, "warning");
  if (names.length === 0 || !input.isTerminal) return;

  const answer = await input.readLine("Close now? With n, it closes once they are done. [y/n]");
  if (!/^n/i.test(answer?.trim() ?? "") || (await busyNow()).length === 0) return;
  await whenRoom(rooms, (room) => busyIn(room).length === 0);
}
