import type { Pick } from "@dfs/core/api/drafts";
import type { Engine } from "@dfs/core/engine";
import type { Room } from "@dfs/core/hosting/api";
import { createRooms, type Rooms } from "@dfs/core/hosting/rooms";
import { loadGuestPage } from "../../platform/guest-page";
import { createDraft, type DraftOptions } from "../picks";
import { answerQuestions } from "../questions";
import { type Shell, withEngine } from "../shell";
import { watchTransfers } from "../watch-transfers";

export interface DropOptions extends DraftOptions {
  text?: string;
}

export interface RoomScene {
  engine: Engine;
  rooms: Rooms;
  inbox: string;
}

/** `run` hears of Ctrl-C through `shell.interrupted`, since a host must first tell everyone. */
export function withRooms<Result>(
  shell: Shell,
  run: (scene: RoomScene) => Promise<Result>,
): Promise<Result> {
  const page = loadGuestPage();
  const patient = { ...shell, interrupted: new Promise<void>(() => {}) };
  return withEngine(patient, async (engine, { files, folders }) => {
    await files.ensureFolder(folders.inbox);
    const rooms = createRooms(engine.context, await page);
    const stopWatching = await watchTransfers(shell, engine, { files, keys: false });
    const stopAsking = answerQuestions(shell, engine);
    try {
      return await run({ engine, rooms, inbox: folders.inbox });
    } finally {
      stopAsking();
      await rooms.stop();
      await stopWatching();
    }
  });
}

/** Resolves once the picks are in the feed. */
export async function dropPicks(
  { output }: Shell,
  { engine, rooms }: RoomScene,
  roomId: string,
  picks: Pick[],
  options: DraftOptions,
): Promise<void> {
  if (picks.length === 0) return;
  const draft = await createDraft(output, engine.api.drafts, picks, options);
  await rooms.api.drop(roomId, draft.id);
}

export function whenRoom({ subscribe }: Rooms, isIt: (room: Room) => boolean): Promise<Room> {
  return new Promise((resolve) => {
    const stop = subscribe((event) => {
      if (event.type !== "room" || !isIt(event.room)) return;
      stop();
      resolve(event.room);
    });
  });
}
