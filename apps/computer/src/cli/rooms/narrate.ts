import type { Room, RoomDrop } from "@dfs/core/hosting/api";
import type { Member } from "@dfs/core/hosting/feed";
import type { Rooms } from "@dfs/core/hosting/rooms";
import { formatCount } from "@dfs/view/format";
import { renderUnicodeCompact } from "uqr";
import { describeDrop } from "../describe";
import type { Output } from "../output";

/** Scanners want dark on light, whatever the terminal's theme. The blocks are the light parts. */
const WHITE_ON_BLACK = "\x1b[97;40m";
const RESET = "\x1b[0m";

/** Tells of a room as it is, and then of each change: its link, its members and its drops. */
export async function narrate(output: Output, rooms: Rooms, first: Room): Promise<void> {
  let shown: Room | undefined;
  const drops = new Map<string, RoomDrop>();

  const showRoom = (room: Room) => {
    if (room.status === "ended") return;
    if (room.role === "host" && (!shown || room.invite?.link !== shown.invite?.link)) {
      showInvite(output, room);
    }
    if (shown && room.status !== shown.status) {
      output.event("room", { status: room.status });
      if (room.status === "reconnecting") output.note("Reconnecting…", "warning");
      if (room.status === "open") output.note("Connected again.", "success");
    }
    showMembers(output, room, shown?.members ?? []);
    shown = room;
  };

  const showDrop = (drop: RoomDrop) => {
    const earlier = drops.get(drop.id);
    drops.set(drop.id, drop);
    const failedCount = drop.failed.length;
    if (earlier?.status === drop.status && earlier.failed.length === failedCount) return;
    const { id: dropId, status, senderName, title, itemCount, totalBytes, mine } = drop;
    const sizes = { itemCount, failedCount, totalBytes };
    output.event("drop", { dropId, status, senderName, title, ...sizes, mine });
    if (!earlier) output.note(`${mine ? "You" : senderName} shared ${describeDrop(drop)}`, "info");
    if (status === "abandoned") output.note(`Unfinished: ${describeDrop(drop)}`, "warning");
    if (status === "ready" && failedCount > 0) {
      const items = formatCount(failedCount, "item");
      output.note(`${items} of ${describeDrop(drop)} never arrived.`, "warning");
    }
  };

  const hideDrop = (dropId: string) => {
    const drop = drops.get(dropId);
    if (!drop) return;
    drops.delete(dropId);
    output.event("drop", { dropId, status: "withdrawn" });
    output.note(`Taken back: ${describeDrop(drop)}`, "warning");
  };

  rooms.subscribe((event) => {
    if (event.type === "room") return showRoom(event.room);
    for (const drop of event.changed) showDrop(drop);
    for (const dropId of event.removed) hideDrop(dropId);
  });
  for (const drop of await rooms.api.feed(first.id)) showDrop(drop);
  // The code comes last, since it needs nearly all of a terminal's usual 24 lines.
  showRoom(shown ?? first);
}

function showInvite(output: Output, { invite }: Room): void {
  if (!invite) {
    output.failure("no-network");
    return;
  }
  const lines = renderUnicodeCompact(invite.link, { border: 2 }).split("\n");
  const paint = (line: string) => (output.hasTerminal ? WHITE_ON_BLACK + line + RESET : line);
  output.event("listening", { port: Number(invite.address.split(":").at(-1)) });
  output.event("link", { url: invite.link, address: invite.address });
  output.say(invite.link);
  output.draw(lines.map(paint).join("\n"));
  output.note(`Scan the code, open the link, or type ${invite.address} into a browser.`, "info");
}

function showMembers(output: Output, { members, selfId }: Room, earlier: Member[]): void {
  const tell = ({ id, name }: Member, status: string, words: string) => {
    output.event("member", { id, name, status });
    output.note(`${name} ${words}`);
  };
  for (const member of members.filter(({ id }) => id !== selfId)) {
    const before = earlier.find(({ id }) => id === member.id);
    if (member.online && !before?.online) tell(member, "online", "is here.");
    if (!member.online && before?.online) tell(member, "offline", "is offline.");
  }
  for (const member of earlier) {
    if (!members.some(({ id }) => id === member.id)) tell(member, "left", "has left.");
  }
}
