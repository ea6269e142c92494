import { describe, expect, it, onTestFinished } from "vitest";
import type { Socket, Sockets } from "../ports/sockets";
import { concatBytes } from "../util/bytes";
import { eventually, expectBytes, expectFailure, MIB, pattern, type SetUp } from "./helpers";

export interface SocketsSubject {
  server: Sockets;
  /** May be the same adapter as the server. */
  client: Sockets;
  /** Where the client reaches the server. */
  host: string;
}

const CONNECT_MS = 10_000;

function collect(socket: Socket) {
  const pieces: Uint8Array[] = [];
  const seen = { length: 0, closes: 0, bytes: () => concatBytes(pieces) };
  socket.read({
    onData(bytes) {
      pieces.push(new Uint8Array(bytes));
      seen.length += bytes.length;
    },
    onClose: () => seen.closes++,
  });
  return seen;
}

export function socketsContract(name: string, setUp: SetUp<SocketsSubject>): void {
  async function connected() {
    const subject = await setUp();
    const accepted: Socket[] = [];
    const listener = await subject.server.listen(0, (socket) => accepted.push(socket));
    const address = { host: subject.host, port: listener.port };
    const caller = await subject.client.connect(address, CONNECT_MS);
    const called = await eventually(() => accepted[0] ?? Promise.reject(new Error("not accepted")));
    onTestFinished(async () => {
      caller.close();
      called.close();
      await listener.close();
    });
    return { ...subject, listener, address, caller, called };
  }

  describe(`sockets: ${name}`, () => {
    it("carries unawaited writes in order, both ways at once", async () => {
      const { caller, called } = await connected();
      const bytes = pattern(3 * MIB + 5);
      const ends = [caller, called].map(collect);
      await Promise.all(
        [caller, called].flatMap((socket) => [
          socket.write([bytes.subarray(0, 1), bytes.subarray(1, 1), bytes.subarray(1, 2 * MIB)]),
          socket.write([bytes.subarray(2 * MIB, 2 * MIB + 3)]),
          socket.write([bytes.subarray(2 * MIB + 3)]),
        ]),
      );
      for (const seen of ends) {
        await eventually(() => expect(seen.length).toBe(bytes.length));
        expectBytes(seen.bytes(), bytes);
      }
    });

    it("names the other side", async () => {
      const { caller, called, host } = await connected();
      expect(caller.remoteHost).toBe(host);
      expect(called.remoteHost).toMatch(/^\d+\.\d+\.\d+\.\d+$/);
    });

    it("keeps what came before the reader, and hands over to a later reader", async () => {
      const { caller, called } = await connected();
      const echo = collect(caller);
      await caller.write([Uint8Array.of(1, 2)]);
      await called.write([Uint8Array.of(0)]);
      await eventually(() => expect(echo.length).toBe(1));
      const first = collect(called);
      await eventually(() => expect([...first.bytes()]).toEqual([1, 2]));
      const second = collect(called);
      await caller.write([Uint8Array.of(3)]);
      await eventually(() => expect([...second.bytes()]).toEqual([3]));
      expect(first.length).toBe(2);
    });

    it("loses nothing over a pause", async () => {
      const { caller, called } = await connected();
      const bytes = pattern(2 * MIB);
      const seen = collect(called);
      const echo = collect(caller);
      called.pause();
      const written = caller.write([bytes]);
      await called.write([Uint8Array.of(0)]);
      await eventually(() => expect(echo.length).toBe(1));
      called.resume();
      await written;
      await eventually(() => expect(seen.length).toBe(bytes.length));
      expectBytes(seen.bytes(), bytes);
    });

    it("tells each side of a close once, and then refuses writes", async () => {
      const { caller, called } = await connected();
      const [near, far] = [collect(caller), collect(called)];
      caller.close();
      caller.close();
      await eventually(() => expect([near.closes, far.closes]).toEqual([1, 1]));
      called.close();
      await expectFailure(caller.write([Uint8Array.of(1)]), "connection-lost");
      await expectFailure(called.write([Uint8Array.of(1)]), "connection-lost");
      expect([near.closes, far.closes]).toEqual([1, 1]);
    });

    it("tells a late reader that the other side closed", async () => {
      const { caller, called } = await connected();
      const near = collect(caller);
      caller.close();
      await eventually(() => expect(near.closes).toBe(1));
      const late = collect(called);
      await eventually(() => expect(late.closes).toBe(1));
    });

    it("refuses a port that is taken", async () => {
      const { server, listener } = await connected();
      await expectFailure(
        server.listen(listener.port, () => {}),
        "port-taken",
      );
    });

    it("keeps accepted sockets when the listener closes, and accepts no more", async () => {
      const { client, listener, address, caller, called } = await connected();
      await listener.close();
      await expectFailure(client.connect(address, CONNECT_MS), "unreachable");
      const seen = collect(called);
      await caller.write([Uint8Array.of(7)]);
      await eventually(() => expect([...seen.bytes()]).toEqual([7]));
    });
  });
}
