import type { RoomsApi } from "@dfs/core/hosting/api";
import type { Cancel } from "@dfs/core/ports/clock";
import { describeDrop } from "../describe";
import { reportError } from "../report-error";
import type { Shell } from "../shell";

/** The host's controls, where there is a keyboard. */
export function listenForHostKeys(shell: Shell, api: RoomsApi, roomId: string): Cancel | null {
  const { input, output } = shell;

  async function choose<Choice extends { id: string }>(
    question: string,
    choices: Choice[],
    labelOf: (choice: Choice) => string,
  ): Promise<string | undefined> {
    if (choices.length === 0) return void output.note("There is none.");
    for (const [at, choice] of choices.entries()) output.note(`  ${at + 1}. ${labelOf(choice)}`);
    const line = await input.readLine(`${question} Its number, or Enter for none:`);
    return choices[Number(line) - 1]?.id;
  }

  async function act(key: string): Promise<void> {
    const room = (await api.list()).find(({ id }) => id === roomId);
    if (room && key === "l") {
      await api.setLocked(roomId, !room.locked);
      output.note(room.locked ? "New members can join." : "No new members can join.", "info");
    } else if (room && key === "m") {
      const others = room.members.filter((member) => !member.isHost);
      const memberId = await choose("Remove which member?", others, ({ name }) => name);
      if (memberId) await api.removeMember(roomId, memberId);
    } else if (room && key === "d") {
      const dropId = await choose("Remove which drop?", await api.feed(roomId), (drop) => {
        return `${describeDrop(drop)} from ${drop.senderName}`;
      });
      if (dropId) await api.withdraw(roomId, dropId);
    }
  }

  const stop = input.onKey((key) => void act(key).catch((error) => reportError(output, error)));
  if (stop) output.note("l lock or unlock   m remove a member   d remove a drop");
  return stop;
}
