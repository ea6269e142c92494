import { randomUUID } from "node:crypto";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { CodeCheck } from "../channel/code-check";
import { framed } from "../channel/frames";
import { openChannel } from "../channel/handshake";
import { LIMITS } from "../limits";
import { USUAL_PORT } from "../nearby/address";
import { bytesOf, hashesIn, MIB, sha256, twoDevices } from "../testing/scene";
import { toUtf8 } from "../util/bytes";
import { Accepted, Ended, ListWanted } from "./messages";

const DIGEST = "0".repeat(64);
const NO_PAUSE = { paused: false, turn: 0 };
const codeOn = (device) => device.questions[0]?.code;

function connect(from, to) {
  const address = { host: to.station.host, port: USUAL_PORT };
  return from.engine.context.platform.sockets.connect(address, 1000);
}

/** A caller that has `from`'s key and says what the test tells it to. */
async function call(from, to, offerId = randomUUID()) {
  const { context } = from.engine;
  const channel = await openChannel(await connect(from, to), context.self, { mode: "transfer" });
  const say = (type, body, bytes, lane = channel.main) => lane.send({ type }, body, bytes);
  const ended = channel.main.next(Ended).catch(({ code }) => ({ code }));
  say("intent", { wish: "send", offerId, attempt: 0, ending: null });
  const verify = () =>
    new CodeCheck(context, { transferId: null, onRefused() {} }).run(channel, true);
  const offer = async (rows, count = rows.length) => {
    await verify();
    say("offer", { digest: DIGEST, count, replaces: [], pause: NO_PAUSE });
    await channel.main.next(ListWanted);
    say("items", { rows });
  };
  return { channel, say, ended, verify, offer };
}

test("a relay between two devices gives them different codes", async () => {
  const { world, sender, receiver, clock } = await twoDevices();
  const relay = await world.addDevice(receiver.name).boot();
  await clock.advance(500);
  for (const device of world.devices) device.answer = () => undefined;
  await sender.send(relay, { text: "secret" });
  await relay.send(receiver, { text: "secret" });
  await clock.until(() => codeOn(sender) && codeOn(receiver));
  expect(codeOn(sender)).not.toBe(codeOn(receiver));
});

test("a look-alike inherits no trust, and confirming for itself shows it no name", async () => {
  const { world, sender, receiver, clock } = await twoDevices();
  await clock.run(sender.api.devices.pair(receiver.id));
  const twin = await world.addDevice(receiver.name, "computer").boot();
  await clock.advance(500);
  const { devices } = await sender.api.devices.nearby();
  expect(devices.map(({ id, trusted }) => [id, trusted])).toEqual([
    [receiver.id, true],
    [twin.id, false],
  ]);

  sender.answer = () => undefined;
  sender.disk.put("/diary.txt", "x");
  await sender.send(twin, "/diary.txt");
  expect(await sender.ended(130_000)).toMatchObject({
    status: "declined",
    errorCode: "code-expired",
  });
  expect(JSON.stringify(twin.events)).not.toContain("diary");
  expect(twin.storage.connection.prepare("select * from transfer_items").all()).toEqual([]);
});

test.each(["sender", "receiver"])("after the %s unpairs, both are strangers", async (who) => {
  const scene = await twoDevices();
  const { sender, receiver, clock } = scene;
  await clock.run(sender.api.devices.pair(receiver.id));
  await clock.run(scene[who].api.devices.unpair(who === "sender" ? receiver.id : sender.id));
  const asked = new Set();
  receiver.answer = ({ kind }) => asked.add(kind) && true;
  await sender.send(receiver, { text: "hello" });
  await sender.ended();
  expect([...asked]).toEqual(["code", "offer"]);
  for (const end of [sender, receiver]) {
    expect((await end.api.devices.nearby()).devices[0].paired).toBe(false);
  }
});

test.each(["replayed", "reordered"])(
  "a %s record ends the connection, and the send resumes",
  async (how) => {
    const { sender, receiver, network } = await twoDevices();
    const large = [];
    network.tamper = (bytes) => {
      if (bytes.length < MIB || large.push(bytes) > 2) return [bytes];
      if (how === "replayed") return large.length === 1 ? [bytes] : [large[0], bytes];
      return large.length === 1 ? [] : [bytes, large[0]];
    };
    sender.disk.put("/a", bytesOf(5 * MIB));
    await sender.send(receiver, "/a");
    await receiver.ended();
    expect(receiver.statuses().slice(-4)).toEqual(["active", "resuming", "active", "completed"]);
    expect(hashesIn(receiver)).toEqual({ a: sha256(bytesOf(5 * MIB)) });
  },
);

test("the network sees no content, name or private key, and events hold no private key", async () => {
  const { sender, receiver, network } = await twoDevices();
  const capture = [];
  network.tamper = (bytes) => capture.push(bytes) && [bytes];
  sender.disk.put("/secret-name.txt", "secret content");
  await sender.send(receiver, "/secret-name.txt");
  await sender.ended();
  const key = Buffer.from(sender.engine.context.self.keys.privateKey);
  for (const secret of ["secret", sender.name, key])
    expect(Buffer.concat(capture).includes(secret)).toBe(false);
  for (const form of ["hex", "base64"])
    expect(JSON.stringify(sender.events)).not.toContain(key.toString(form));
});

test("only the original peer, with the original offer, can resume", async () => {
  const { world, sender, receiver, clock } = await twoDevices();
  const other = await world.addDevice("Green phone").boot();
  sender.disk.put("/a", bytesOf(20 * MIB));
  const { id } = await sender.send(receiver, "/a");
  await clock.until(() => receiver.transfers[0]?.sentBytes > MIB);
  sender.kill();
  receiver.answer = ({ kind }) => kind === "code" || undefined;

  const impostor = await clock.run(call(other, receiver, id));
  await clock.run(impostor.offer([["file", "a", 20 * MIB, 0]]));
  await clock.advance(100);
  expect(receiver.transfers).toMatchObject([
    { peerId: other.id, status: "offered", sentBytes: 0 },
    { peerId: sender.id, status: "resuming" },
  ]);
  impostor.channel.close();

  await sender.boot({ listen: false, adopt: [] });
  const changed = await clock.run(call(sender, receiver, id));
  changed.offer([["file", "b", 20 * MIB, 0]]).catch(() => {});
  expect(await clock.run(changed.ended)).toEqual({ status: "failed", code: "bad-message" });
});

test.each([
  ["unsafe-path", [["file", "../x", 1, 0]]],
  [
    "unsafe-path",
    [
      ["file", "ok", 1, 0],
      ["folder", "/x", 0, 0],
    ],
  ],
  ["unsafe-path", [["file", "C:\\x", 1, 0]]],
  ["unsafe-path", [["file", "a\0b", 1, 0]]],
  ["path-too-long", [["file", `${"a/".repeat(200)}a`, 1, 0]]],
  ["text-too-long", [["text", "Text.txt", LIMITS.textBytes + 1, 0]]],
  ["too-many-items", [["file", "a", 1, 0]], LIMITS.itemsPerOffer + 1],
  ["bad-message", [["file", "a", -1, 0]]],
  ["bad-message", [["clip", "a.mov", 1, 0]]],
  [
    "bad-message",
    [
      ["file", "a", 1, 0],
      ["file", "b", 1, 0],
    ],
    1,
  ],
])("an offer is refused as %s: %j", async (code, rows, count) => {
  const { sender, receiver, clock } = await twoDevices();
  const caller = await clock.run(call(sender, receiver));
  caller.offer(rows, count).catch(() => {});
  expect((await clock.run(caller.ended, 1000)).code).toBe(code);
  expect(await receiver.ended()).toMatchObject({ status: "failed", errorCode: code });
  expect(receiver.disk.below("")).toEqual([]);
});

test("an offer of 200,000 items reaches the user", async () => {
  const { sender, receiver, clock } = await twoDevices();
  receiver.answer = ({ kind }) => kind === "code" || undefined;
  const page = (start) =>
    Array.from({ length: 1000 }, (_, at) => ["file", `Archive/${start}/IMG_${at}.jpg`, 1, 0]);
  const caller = await clock.run(call(sender, receiver));
  await clock.run(caller.offer(page(0), 200_000));
  for (let start = 1; start < 200; start++) caller.say("items", { rows: page(start) });
  await clock.until(() => receiver.questions.length > 0);
  expect(receiver.questions).toMatchObject([{ itemCount: 200_000, totalBytes: 200_000 }]);
});

const first = { index: 0, at: 0, size: 1, modifiedAt: 0 };
const BYTE = Uint8Array.of(1);

test("data before Accept is refused", async () => {
  const { sender, receiver, clock } = await twoDevices();
  receiver.answer = ({ kind }) => kind === "code" || undefined;
  const caller = await clock.run(call(sender, receiver));
  await clock.run(caller.offer([["file", "a", 1, 0]]));
  caller.say("data", first, BYTE);
  expect((await clock.run(caller.ended, 1000)).code).toBe("bad-message");
  expect(hashesIn(receiver)).toEqual({});
});

async function acceptedCall({ sender, receiver, clock }) {
  const caller = await clock.run(call(sender, receiver));
  await clock.run(
    caller.offer([
      ["file", "a", 1, 0],
      ["file", "b", 64 * MIB, 0],
    ]),
  );
  const accepted = await clock.run(caller.channel.main.next(Accepted));
  const lane = caller.channel.acceptLane(accepted.lane);
  await clock.advance(10);
  return { ...caller, say: (type, body, bytes) => caller.say(type, body, bytes, lane) };
}

const flood = Array.from({ length: 12 }, (_, at) => [
  "data",
  { index: 1, at: at * MIB, size: 64 * MIB, modifiedAt: 0 },
  new Uint8Array(MIB),
]);

test.each([
  ["an unknown item", [["data", { ...first, index: 7 }, BYTE]]],
  [
    "a repeated item",
    [
      ["data", first, BYTE],
      ["data", first, BYTE],
    ],
  ],
  ["bytes past the size", [["data", first, Uint8Array.of(1, 2)]]],
  ["an offset that was not asked for", [["data", { ...first, at: 1 }, BYTE]]],
  ["a hash before the data", [["sum", { index: 0, sha256: sha256("") }]]],
  ["a size far past the offer", [["data", { ...first, size: 2 ** 40 }, BYTE]]],
  ["more data than the window allows", flood],
])("%s ends the transfer, and nothing lands", async (_, messages) => {
  const scene = await twoDevices();
  const caller = await acceptedCall(scene);
  scene.receiver.disk.operationMs = 500;
  for (const message of messages) caller.say(...message);
  expect((await scene.receiver.ended()).status).toBe("failed");
  expect(Object.keys(hashesIn(scene.receiver)).filter((path) => !path.startsWith("."))).toEqual([]);
});

test("random messages on an accepted transfer crash nothing and land nothing", async () => {
  const value = fc.oneof(fc.nat(2), fc.jsonValue(), fc.constant(DIGEST));
  const fields = fc.constantFrom("index", "at", "size", "modifiedAt", "sha256", "code", "rows");
  const message = fc.tuple(
    fc.constantFrom("data", "sum", "skip", "want", "close", "items", "__proto__"),
    fc.oneof(fc.dictionary(fields, value), fc.jsonValue()),
    fc.uint8Array({ maxLength: 2 }),
  );
  const scene = await twoDevices();
  const property = fc.asyncProperty(fc.array(message, { maxLength: 5 }), async (messages) => {
    const caller = await acceptedCall(scene);
    for (const one of messages) caller.say(...one);
    caller.channel.main.send(Ended, { status: "completed", code: null });
    const { status, errorCode } = await scene.receiver.ended(320_000);
    expect(status).not.toBe("completed");
    expect(errorCode).not.toBe("write-failed");
    expect(scene.receiver.disk.node("/inbox/a")).toBeUndefined();
  });
  await fc.assert(property, { seed: 1, numRuns: 150 });
});

test("abandoned codes count against one limit for all strangers, which outlives a restart", async () => {
  const { world, sender, receiver, clock } = await twoDevices();
  receiver.answer = () => undefined;
  const guesser = await world.addDevice("Guesser").boot(null);
  for (let count = 0; count < LIMITS.codeAttempts; count++) {
    guesser.engine.context.self.keys.privateKey = bytesOf(32, count);
    guesser.engine.context.self.keys.publicKey = world.crypto.publicKey(bytesOf(32, count));
    const caller = await clock.run(call(guesser, receiver));
    caller.say("standing", { trusts: false, check: null });
    await clock.advance(20);
    caller.channel.destroy();
  }
  receiver.kill();
  await receiver.boot();
  receiver.answer = () => true;
  const { id } = await sender.send(receiver, { text: "hello" });
  expect(await sender.ended()).toMatchObject({ status: "failed", errorCode: "too-many-attempts" });
  await clock.advance(LIMITS.codeAttemptWindowMs);
  await clock.run(sender.api.transfers.retry(id));
  expect((await sender.ended()).status).toBe("completed");
});

test("a code that the other side lost is not started again unasked", async () => {
  const { sender, receiver, clock } = await twoDevices();
  receiver.answer = () => undefined;
  await sender.send(receiver, { text: "hello" });
  await clock.until(() => codeOn(sender));
  receiver.kill();
  await receiver.boot();
  expect(await sender.ended()).toMatchObject({ status: "failed", errorCode: "code-interrupted" });
  expect(receiver.questions).toEqual([]);
});

test("junk and silent connections are dropped, at bounded cost, while a send goes on", async () => {
  const { world, sender, receiver, clock } = await twoDevices();
  const noisy = await world.addDevice("Noisy").boot(null);
  let open = 0;
  for (let count = 0; count < 300; count++) {
    const socket = await clock.run(connect(noisy, receiver));
    open++;
    socket.read({ onData() {}, onClose: () => open-- });
    if (count % 3 === 1) void socket.write([bytesOf(100, count)]);
    if (count % 3 === 2) void socket.write([toUtf8("GET / HTTP/1.1\r\n\r\n")]);
  }
  await sender.send(receiver, { text: "hello" });
  expect((await sender.ended(1000)).status).toBe("completed");
  expect(open).toBeLessThanOrEqual(LIMITS.handshakes);
  await clock.advance(LIMITS.handshakeMs + 100);
  expect(open).toBe(0);
});

test("a stranger cannot send a large record", async () => {
  const { sender, receiver, clock } = await twoDevices();
  const caller = await clock.run(call(sender, receiver));
  caller.say("junk", "x".repeat(20_000));
  await clock.run(caller.channel.closed, 100);
  expect(receiver.transfers).toEqual([]);
});

test("another version says to update, and keeps the pairing", async () => {
  const { sender, receiver, clock, network } = await twoDevices();
  await clock.run(sender.api.devices.pair(receiver.id));
  const versionAt = framed([])[0].length + "DFS".length;
  network.tamper = (bytes) => {
    if (Buffer.from(bytes).indexOf("DFS") === versionAt - 3) bytes[versionAt] += 1;
    return [bytes];
  };
  await sender.send(receiver, { text: "hello" });
  expect(await sender.ended()).toMatchObject({ status: "failed", errorCode: "update-needed" });
  expect((await sender.api.devices.nearby()).devices[0].paired).toBe(true);
});

test("a stranger who never gets as far as a code leaves nothing in History", async () => {
  const { sender, receiver, clock } = await twoDevices();
  const caller = await clock.run(call(sender, receiver));
  caller.say("ended", { status: "failed", code: "no-space" });
  await clock.run(caller.channel.closed);
  expect(receiver.transfers).toEqual([]);
});

test("a bad message that arrives with the handshake closes only its own connection", async () => {
  const { sender, receiver, clock, network } = await twoDevices();
  const socket = await clock.run(connect(sender, receiver));
  const written = [];
  network.tamper = (bytes, from) => {
    if (from !== socket) return [bytes];
    written.push(bytes);
    return written.length === 2
      ? []
      : [Buffer.concat(written.length === 3 ? written.slice(1) : [bytes])];
  };
  const channel = await clock.run(
    openChannel(socket, sender.engine.context.self, { mode: "presence" }),
  );
  channel.main.send({ type: "renamed" }, { name: 7 });
  await clock.run(channel.closed, 100);
  expect(channel.main.failure.code).toBe("bad-message");
});
