import { createServer } from "node:net";
import { expect, it, onTestFinished, vi } from "vitest";
import { SYSTEMS, startPlatform } from "../../../rig/testing/phone";
import { createTurns } from "./turns";

const host = "127.0.0.1";
const waitFor = (check) => vi.waitFor(check, { timeout: 20_000, interval: 5 });

async function serve(onSocket = () => {}) {
  const server = createServer((socket) => onSocket(socket.on("error", () => {})));
  await new Promise((listening) => server.listen(0, host, listening));
  onTestFinished(() => void server.close());
  return { host, port: server.address().port };
}

it.each(SYSTEMS)("rejects unfinished writes when the peer resets, on %s", async (os) => {
  const { sockets } = await startPlatform({ os });
  const address = await serve((socket) => socket.once("data", () => socket.resetAndDestroy()));
  const socket = await sockets.connect(address, 10_000);
  const onClose = vi.fn();
  socket.read({ onData() {}, onClose });
  const writes = Array.from({ length: 4 }, () => socket.write([new Uint8Array(8 << 20)]));
  const last = (await Promise.allSettled(writes)).at(-1);
  expect(last.reason).toMatchObject({ code: "connection-lost" });
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

it.each(SYSTEMS)("keeps ids apart past a thousand connections, on %s", async (os) => {
  const { sockets } = await startPlatform({ os });
  const echo = (socket) =>
    socket.read({ onData: (bytes) => void socket.write([bytes]), onClose() {} });
  const ask = (socket, byte) =>
    new Promise((onData) => {
      socket.read({ onData, onClose() {} });
      void socket.write([Uint8Array.of(byte)]);
    });
  const [busy, quiet] = [await sockets.listen(0, echo), await sockets.listen(0, echo)];
  const kept = await sockets.connect({ host, port: quiet.port }, 10_000);
  for (let count = 0; count < 1010; count++) {
    (await sockets.connect({ host, port: busy.port }, 10_000)).close();
  }
  expect([...(await ask(kept, 7))]).toEqual([7]);
});

it("keeps what a peer says before Android has reported the connection", async () => {
  const { sockets } = await startPlatform();
  const address = await serve((socket) => socket.end("busy"));
  for (let count = 0; count < 30; count++) {
    const socket = await sockets.connect(address, 10_000);
    const heard = [];
    await new Promise((onClose) => socket.read({ onData: (bytes) => heard.push(bytes), onClose }));
    expect(String(Buffer.concat(heard))).toBe("busy");
  }
});

it("closes a listener that iOS has taken away, and listens on its port again", async () => {
  const { sockets, reclaimSockets } = await startPlatform({ os: "ios" });
  const lost = await sockets.listen(0, () => {});
  reclaimSockets();
  await lost.close();
  expect((await sockets.listen(lost.port, () => {})).port).toBe(lost.port);
});

it("dials through Wi-Fi when Android prefers cellular, and leaves the routes as they were", async () => {
  const { sockets, handset } = await startPlatform({ prefersCellular: true });
  const dialling = sockets.connect(await serve(), 10_000);
  const listening = sockets.listen(0, () => {});
  expect((await dialling).remoteHost).toBe(host);
  expect((await listening).port).toBeGreaterThan(0);
  expect(handset.routedThrough).toBeNull();
});

it("gives up on a silent address, and survives it", async () => {
  const { sockets, handset } = await startPlatform({ prefersCellular: true, interfaces: [] });
  const address = await serve();
  await expect(sockets.connect(address, 50)).rejects.toMatchObject({ code: "unreachable" });
  handset.interfaces = null;
  expect((await sockets.connect(address, 10_000)).remoteHost).toBe(host);
});

it("lets a later dial pass those that wait, and keeps the order of those made together", async () => {
  const inTurn = createTurns();
  const order = [];
  const dial = (name) => inTurn(async () => order.push(name));
  const { promise: dead, resolve: timeOut } = Promise.withResolvers();
  const all = [inTurn(() => dead), dial("probe 1"), dial("probe 2")];
  await Promise.resolve();
  all.push(dial("usual address"), dial("old address"));
  timeOut();
  await Promise.all(all);
  expect(order).toEqual(["usual address", "old address", "probe 1", "probe 2"]);
});
