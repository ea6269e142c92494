import { openChannel } from "../channel/handshake";
import { keyPairOf } from "../channel/identity";
import { dialOverHttp, type Fetch } from "../hosting/http/stream-client";
import { parseRoomLink } from "../hosting/link";
import { createRoomClient } from "../hosting/member/client";
import type { ClientOptions } from "../hosting/member/client-types";
import { CaughtUp, Join, Post, Progress, Roster, Unpost, Welcome } from "../hosting/messages";
import type { Address, Socket } from "../ports/sockets";
import { concatBytes, fromUtf8, toUtf8 } from "../util/bytes";
import { ignore } from "../util/ignore";
import { Signal } from "../util/signal";
import type { World } from "./world";

/** A raw connection that keeps all that it is sent. */
export class Caller {
  readonly pieces: Uint8Array[] = [];
  readonly changed = new Signal();
  isClosed = false;

  constructor(readonly socket: Socket) {
    socket.read({
      onData: (bytes) => {
        this.pieces.push(concatBytes([bytes]));
        this.changed.notify();
      },
      onClose: () => {
        this.isClosed = true;
        this.changed.notify();
      },
    });
  }

  get text(): string {
    return fromUtf8(concatBytes(this.pieces));
  }

  say(...parts: (string | Uint8Array)[]): void {
    const bytes = parts.map((part) => (typeof part === "string" ? toUtf8(part) : part));
    this.socket.write(bytes).catch(ignore);
  }
}

/** Another machine on the in-memory network, which reaches a room without the app. */
export class Visitor {
  private readonly platform;
  private readonly address: Address;

  constructor(
    world: World,
    private readonly link: string,
  ) {
    this.platform = world.addDevice("Visitor").newPlatform();
    this.address = parseRoomLink(link).address;
  }

  async call(): Promise<Caller> {
    return new Caller(await this.dial());
  }

  /** The browser's half of HTTP, with a connection for each request. */
  readonly fetch: Fetch = async (path, init) => {
    const caller = await this.call();
    const body = concatBytes(init?.body ?? []);
    const method = init?.method ?? "GET";
    caller.say(`${method} ${path} HTTP/1.1\r\nContent-Length: ${body.length}\r\n\r\n`, body);
    await caller.changed.until(() => caller.isClosed || caller.text.includes("\r\n\r\n"));
    const head = caller.text.split("\r\n\r\n", 1)[0] ?? "";
    const status = Number(head.split(" ")[1]);
    if (!status) throw new TypeError("Failed to fetch");
    caller.pieces.push(concatBytes(caller.pieces.splice(0)).subarray(head.length + 4));
    if (status !== 200) caller.socket.close();
    const reader = {
      async read() {
        await caller.changed.until(() => caller.pieces.length > 0 || caller.isClosed);
        const value = caller.pieces.shift();
        return { done: !value, value };
      },
      cancel: async () => caller.socket.close(),
    };
    return { status, body: { getReader: () => reader } };
  };

  /** The member client as the guest page runs it. */
  openPage(options: Partial<ClientOptions> = {}, fetch = this.fetch) {
    const { crypto, clock } = this.platform;
    return createRoomClient({
      crypto,
      clock,
      dial: () => dialOverHttp({ fetch, crypto, clock }),
      suite: "ChaChaPoly",
      privateKey: crypto.randomBytes(32),
      name: "Browser",
      platform: "browser",
      ticket: parseRoomLink(this.link).ticket,
      ...options,
    });
  }

  /** A channel with a proven key, on which a test says what it likes. */
  async openChannel() {
    const { crypto, clock } = this.platform;
    const profile = { name: "Visitor", platform: "computer", port: 0 } as const;
    const self = { crypto, clock, keys: keyPairOf(crypto), profile };
    return openChannel(await this.dial(), self, { mode: "hosted" });
  }

  /** The same, let in with the link's key. */
  async enter() {
    const channel = await this.openChannel();
    const { roomId = null, sessionKey = null } = parseRoomLink(this.link).ticket ?? {};
    for (const kind of [Welcome, Roster, Post, Progress, Unpost]) channel.main.on(kind, ignore);
    channel.main.send(Join, { roomId, sessionKey });
    await channel.main.next(CaughtUp);
    return channel;
  }

  private dial(): Promise<Socket> {
    return this.platform.sockets.connect(this.address, 3000);
  }
}
