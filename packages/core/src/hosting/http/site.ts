import { base64urlnopad } from "@scure/base";
import { keyPairOf } from "../../channel/identity";
import type { Clock } from "../../ports/clock";
import type { Crypto } from "../../ports/crypto";
import type { Socket } from "../../ports/sockets";
import { sameBytes, toUtf8 } from "../../util/bytes";
import { contentSecurityPolicy, type GuestPage } from "../guest-page";
import { HttpConnection, type HttpRequest } from "./connection";
import { ServerStream } from "./stream-server";
import { PREAMBLE_BYTES, postTag, STREAM_PATH } from "./stream-wire";

export interface SiteParts {
  crypto: Crypto;
  clock: Clock;
  page: GuestPage;
  /** A browser's byte stream, to be treated like any new socket, and the socket of its GET. */
  onStream(stream: Socket, down: Socket): void;
}

/** All that HTTP offers: the page, and byte streams for its encrypted channel. */
export class Site {
  private readonly streams = new Map<string, ServerStream>();

  constructor(private readonly parts: SiteParts) {}

  serve(socket: Socket): void {
    new HttpConnection(socket, this.parts.clock, (request, connection) =>
      this.route(request, connection),
    );
  }

  private route({ method, path, bodyBytes }: HttpRequest, connection: HttpConnection): void {
    const [, id, number, tag] = STREAM_PATH.exec(path) ?? [];
    if (path === "/" && (method === "GET" || method === "HEAD")) {
      this.sendPage(connection);
    } else if (id && !tag && method === "GET" && bodyBytes === 0) {
      this.openStream(id, connection);
    } else if (id && tag && method === "POST") {
      const stream = this.streams.get(id);
      const expected =
        stream && postTag(this.parts.crypto, stream.secret, Number(number), bodyBytes);
      if (!expected || !sameBytes(toUtf8(tag), toUtf8(expected))) connection.answer(403);
      else if (!stream.takePost(Number(number), connection)) connection.answer(409);
    } else {
      connection.answer(path === "/" || id ? 405 : 404);
    }
  }

  private sendPage(connection: HttpConnection): void {
    const { page } = this.parts;
    const headers = {
      "Content-Type": "text/html; charset=utf-8",
      "Content-Encoding": "gzip",
      "Content-Security-Policy": contentSecurityPolicy(page),
    };
    connection.answer(200, headers, page.gzipped);
  }

  private openStream(id: string, connection: HttpConnection): void {
    const keys = keyPairOf(this.parts.crypto);
    const secret = this.streams.has(id) ? undefined : this.agree(keys.privateKey, id);
    if (!secret) {
      connection.answer(403);
      return;
    }
    const preamble = new Uint8Array(PREAMBLE_BYTES);
    preamble.set(keys.publicKey);
    const down = connection.answerEndlessly(preamble);
    const stream = new ServerStream(down, secret, () => this.streams.delete(id));
    this.streams.set(id, stream);
    this.parts.onStream(stream, down);
  }

  private agree(privateKey: Uint8Array, theirKey: string): Uint8Array | undefined {
    try {
      return this.parts.crypto.agree(privateKey, base64urlnopad.decode(theirKey));
    } catch {
      return undefined;
    }
  }
}
