import { hex } from "@scure/base";
import { expect, test } from "vitest";
import { Visitor } from "../testing/memory-browser";
import { openRoom } from "../testing/room-scene";
import { hashesIn } from "../testing/scene";
import { ROOM_LIMITS } from "./limits";
import { formatRoomLink, parseRoomLink } from "./link";

const names = (party) => party.room.members.map(({ name }) => name);

function altered(link, changes) {
  const { address, ticket } = parseRoomLink(link);
  return formatRoomLink(address, { ...ticket, ...changes });
}

test("equal names are told apart, harmless, and can be changed", async () => {
  const { world, clock, host, roomId } = await openRoom();
  const first = await world.member("One", host.link, { name: "Phone" });
  await world.member("Two", host.link, { name: "phone" });
  await world.member("Three", host.link, { name: "Host phone" });
  await world.member("Four", host.link, { name: "\u202eevil\x1b[2J" });
  const id = await first.drop({ text: "hello" });
  await clock.advance(500);
  expect(names(first)).toEqual(["Host phone", "Phone", "phone (2)", "Host phone (2)", "�evil�[2J"]);

  await first.api.rename(roomId, "Blue phone");
  await host.sees(id, { senderName: "Blue phone" });
  await clock.run(first.api.close(roomId));
  await clock.until(() => host.room.members.length === 4);
  await world.member("Five", host.link, { name: "Blue phone" });
  await clock.advance(500);
  expect(names(host).at(-1)).toBe("Blue phone (2)");
  await expect(host.api.rename(roomId, " ")).rejects.toThrow("bad-name");
});

test.each([
  ["bad-key", { sessionKey: "00".repeat(16) }],
  ["wrong-device", { hostFingerprint: "00".repeat(16) }],
  ["room-closed", { roomId: "7c9e6679-7425-40de-944b-e07fc1f90ae7" }],
])("a link that leads to %s gets nothing", async (code, changes) => {
  const { world, clock, host } = await openRoom();
  await host.drop({ text: "secret" });
  const page = new Visitor(world, altered(host.link, changes)).openPage();
  await clock.until(() => page.state().status === "ended");
  expect(page.state()).toMatchObject({ errorCode: code, members: [] });
  expect(page.feed()).toEqual([]);
  await expect(world.member("App", altered(host.link, changes))).rejects.toThrow(code);
  expect(host.room.members).toHaveLength(1);
});

test("removing a member revokes their key and the code, and a member who was offline stays", async () => {
  const { world, clock, host, roomId } = await openRoom();
  const oldLink = host.link;
  const privateKey = world.crypto.randomBytes(32);
  const page = new Visitor(world, oldLink).openPage({ privateKey });
  const offline = await world.member("Blue phone", oldLink);
  await offline.halt();
  await clock.until(() => page.state().status === "open");

  await host.api.removeMember(roomId, page.state().selfId);
  await clock.until(() => page.state().errorCode === "removed" && host.link !== oldLink);
  await host.halt();
  await host.boot();

  const again = new Visitor(world, host.link).openPage({ privateKey });
  await clock.until(() => again.state().errorCode === "removed");
  await expect(world.member("New key", oldLink)).rejects.toThrow("bad-key");
  await offline.boot();
  await clock.until(() => offline.room.status === "open");
  await world.member("Invited", host.link);
  await clock.until(() => names(host).length === 3);
  expect(names(host)).toEqual(["Host phone", "Blue phone", "Invited"]);
  await expect(offline.api.removeMember(roomId, host.room.selfId)).rejects.toThrow("declined");
});

test("a removed app comes back only with the new code", async () => {
  const { world, clock, host, roomId } = await openRoom();
  const oldLink = host.link;
  const blue = await world.member("Blue phone", oldLink);
  await host.api.removeMember(roomId, blue.room.selfId);
  await clock.until(() => blue.room.status === "ended" && host.link !== oldLink);
  await expect(blue.join(oldLink)).rejects.toThrow("bad-key");
  expect((await blue.join(host.link)).room.status).toBe("open");
});

test("a locked room takes nobody new, and lets its members back", async () => {
  const { world, clock, host, roomId } = await openRoom();
  const blue = await world.member("Blue phone", host.link);
  await host.api.setLocked(roomId, true);
  for (const link of [host.link, host.room.invite.address]) {
    await expect(world.member("Late", link)).rejects.toThrow("room-locked");
  }
  await blue.halt();
  await blue.boot();
  await clock.until(() => blue.room.status === "open" && blue.room.locked);
});

test("a full room says so", async () => {
  const { world, clock, host } = await openRoom();
  const visitor = new Visitor(world, host.link);
  for (let at = 0; at < ROOM_LIMITS.members; at++) (await clock.run(visitor.enter())).destroy();
  await expect(world.member("Late", host.link)).rejects.toThrow("room-full");
});

test("a closed room's key opens neither it nor the next room on its port", async () => {
  const { world, clock, host, roomId } = await openRoom();
  const { link } = host;
  await clock.run(host.api.close(roomId));
  await expect(world.member("Late", link)).rejects.toThrow("unreachable");
  await host.host();
  await expect(world.member("Later", link)).rejects.toThrow("room-closed");
});

test("a typed address shows one code on both sides, and needs both to confirm", async () => {
  const { world, clock, host } = await openRoom("qr");
  await host.drop({ text: "secret" });
  host.device.answer = () => undefined;
  const page = new Visitor(world, host.room.invite.address).openPage();
  await clock.until(() => page.state().code && host.device.questions.length > 0);
  const [question] = host.device.questions;
  expect(page.state()).toMatchObject({ status: "verifying", code: { digits: question.code } });

  await host.device.api.questions.answer(question.id, true);
  await clock.advance(5000);
  expect(page.feed()).toEqual([]);
  page.answerCode(true);
  await clock.until(() => page.state().status === "open");
  expect(page.feed()).toHaveLength(1);

  world.network.resetConnections();
  await clock.until(() => page.state().status === "reconnecting");
  await clock.until(() => page.state().status === "open");
  expect(host.device.questions).toEqual([]);
  await clock.run(page.stop());
});

test("an app joins by typed address, unless the codes differ, and guesses are limited", async () => {
  const { world, host } = await openRoom();
  const { address } = host.room.invite;
  expect((await world.member("Blue phone", address)).room.status).toBe("open");
  host.device.answer = () => false;
  for (let at = 0; at < 20; at++) {
    await expect(world.member("Guesser", address)).rejects.toThrow("codes-differ");
  }
  await expect(world.member("Guesser", address)).rejects.toThrow("too-many-attempts");
  expect(host.room.members).toHaveLength(2);
});

test("in a QR session each guest sees only the host", async () => {
  const { world, clock, host } = await openRoom("qr");
  const blue = await world.member("Blue phone", host.link, { autoSave: true });
  const page = new Visitor(world, host.link).openPage();
  const [own, guests] = [
    await host.drop({ text: "for all" }),
    await blue.drop({ text: "private" }),
  ];
  await blue.sees(own, { saveStatus: "saved" });
  await clock.advance(1000);

  expect(page.feed().map(({ id }) => id)).toEqual([own]);
  expect(page.state().members.map(({ name }) => name)).toEqual(["Host phone", "Browser"]);
  await expect(clock.run(page.text(guests, 0))).rejects.toThrow("not-found");
  expect(Object.keys(hashesIn(host.device))).toEqual(["Text.txt"]);
  expect(host.device.transfers.map(({ mode, status }) => [mode, status])).toEqual([
    ["qr", "completed"],
    ["qr", "completed"],
  ]);
  await clock.run(page.stop());
});

test("a QR session expires once unused, but not under a transfer, and its key dies", async () => {
  const { world, clock, host } = await openRoom("qr");
  const { link } = host;
  const blue = await world.member("Blue phone", link);
  blue.device.disk.put("/a.txt", "slow");
  const slow = blue.drop("/a.txt");
  host.device.disk.onOperation = (name) => {
    if (name === "freeBytes") host.device.disk.operationMs = ROOM_LIMITS.qrIdleMs + 60_000;
    else host.device.disk.operationMs = 0.05;
  };
  await host.sees(await slow, { status: "ready" }, 2 * ROOM_LIMITS.qrIdleMs);
  expect(host.room.status).toBe("open");

  await blue.halt();
  await clock.until(() => host.room.status === "ended", 2 * ROOM_LIMITS.qrIdleMs);
  expect(host.room).toMatchObject({ errorCode: "code-expired", invite: null });
  await expect(world.member("Late", link)).rejects.toThrow("room-closed");
});

test("a QR session and a room run side by side, each with its own port and key", async () => {
  const { clock, host } = await openRoom();
  const { invite } = host.room;
  const [qr, again] = await clock.run(Promise.all([host.api.host("qr"), host.api.host("qr")]));
  expect(again.id).toBe(qr.id);
  expect([invite.address, qr.invite.address]).toEqual(["192.0.2.1:47801", "192.0.2.1:47802"]);
});

test("a capture of a session holds no content, name or key", async () => {
  const { world, clock, host } = await openRoom();
  const captured = [];
  world.network.tamper = (bytes) => {
    captured.push(bytes);
    return [bytes];
  };
  const page = new Visitor(world, host.link).openPage({ name: "Secret member" });
  const blue = await world.member("Blue phone", host.link);
  blue.device.disk.put("/secret-name.txt", "secret content");
  await blue.drop("/secret-name.txt");
  const id = await host.drop({ text: "secret words" });
  await clock.until(() => page.feed().length === 2);
  expect(await clock.run(page.text(id, 0))).toBe("secret words");
  await clock.run(page.stop());

  const capture = Buffer.concat(captured);
  const { sessionKey } = parseRoomLink(host.link).ticket;
  expect(capture.includes("POST /stream/")).toBe(true);
  for (const secret of ["ecret", sessionKey, hex.decode(sessionKey), host.link.split("#")[1]]) {
    expect(capture.includes(secret)).toBe(false);
  }
});

test("tabs that were closed give their places to newcomers, the longest gone first", async () => {
  const { world, clock, host } = await openRoom();
  const app = await world.member("Blue phone", host.link);
  await app.halt();
  const visitor = new Visitor(world, host.link);
  const visit = async (options) => {
    const page = visitor.openPage(options);
    await clock.until(() => ["open", "ended"].includes(page.state().status));
    const state = page.state();
    await clock.run(page.stop());
    await clock.advance(10);
    return state;
  };
  const regular = { privateKey: world.crypto.randomBytes(32) };
  const { ticket } = await visit(regular);
  for (let scan = 0; scan < ROOM_LIMITS.members + 20; scan++) {
    expect(await visit()).toMatchObject({ status: "open" });
    if (scan === 100) await visit({ ...regular, ticket });
  }
  expect(await visit({ ...regular, ticket })).toMatchObject({ status: "open" });
  await app.boot();
  await clock.until(() => app.room.status === "open");
  expect(app.room.members).toHaveLength(ROOM_LIMITS.members + 1);
});

test.each(["left", "was removed"])(
  "a member who %s and comes back under a new key does not fetch their own drops",
  async (how) => {
    const { world, clock, host, roomId } = await openRoom();
    const blue = await world.member("Blue phone", host.link);
    const id = await blue.drop({ text: "hello" });
    await host.sees(id, { status: "ready" });
    if (how === "left") await clock.run(blue.api.close(roomId));
    else await host.api.removeMember(roomId, blue.room.selfId);
    await clock.advance(1000);
    await blue.join(host.room.invite.address, { autoSave: true });
    await clock.run(blue.api.saveAll(roomId));
    await clock.advance(1000);
    expect(hashesIn(blue.device)).toEqual({});
  },
);
