import { HTTPParser } from "http-parser-js";
import type { Cancel, Clock } from "../../ports/clock";
import type { Socket } from "../../ports/sockets";
import { concatBytes, fromUtf8, toUtf8 } from "../../util/bytes";
import { ignore } from "../../util/ignore";
import { ROOM_LIMITS } from "../limits";

const REASONS = {
  200: "OK",
  204: "No Content",
  400: "Bad Request",
  403: "Forbidden",
  404: "Not Found",
  405: "Method Not Allowed",
  409: "Conflict",
  411: "Length Required",
  413: "Content Too Large",
  431: "Request Header Fields Too Large",
} as const;

type Status = keyof typeof REASONS;
type ParserInput = Parameters<InstanceType<typeof HTTPParser>["execute"]>[0];
type Headers = Record<string, string | number>;

const COMMON_HEADERS: Headers = {
  "Cache-Control": "no-store",
  "X-Content-Type-Options": "nosniff",
  "Referrer-Policy": "no-referrer",
  "Cross-Origin-Resource-Policy": "same-origin",
};

/** Makes the parser stop after the head: it would copy every body. */
const STOP_AFTER_HEAD = 2;
/** A browser waits for each answer, so more means a client that asks and never reads. */
const MAX_UNSENT_ANSWERS = 4;

export interface HttpRequest {
  method: string;
  /** Without its query. */
  path: string;
  bodyBytes: number;
}

export interface BodyHandler {
  /** The bytes are valid only during the call. */
  onData(bytes: Uint8Array): void;
  onEnd(): void;
  /** The connection closed before the answer. */
  onAbort(): void;
}

export type Route = (request: HttpRequest, connection: HttpConnection) => void;

/** One kept-alive HTTP/1.1 connection, with limits on heads, bodies and time. */
export class HttpConnection {
  private readonly parser = new HTTPParser(HTTPParser.REQUEST);
  private head: { request: HttpRequest; isChunked: boolean; keepAlive: boolean } | undefined;
  private headBytes = 0;
  private bodyLeft = 0;
  private handler: BodyHandler | undefined;
  private unsentAnswers = 0;
  private isDeaf = false;
  private hasHeard = false;
  private stopTimer: Cancel = ignore;

  constructor(
    readonly socket: Socket,
    private readonly clock: Clock,
    private readonly route: Route,
  ) {
    this.parser[HTTPParser.kOnHeadersComplete] = ({ method, url, headers, shouldKeepAlive }) => {
      const names = headers.map((text, at) => (at % 2 === 0 ? text.toLowerCase() : ""));
      const lengthAt = names.indexOf("content-length");
      const request = {
        method: HTTPParser.methods[method] ?? "",
        path: url.split("?", 1)[0] ?? "",
        bodyBytes: lengthAt < 0 ? 0 : Number(headers[lengthAt + 1]),
      };
      const isChunked = names.includes("transfer-encoding");
      this.head = { request, isChunked, keepAlive: shouldKeepAlive };
      return STOP_AFTER_HEAD;
    };
    this.closeAfter(ROOM_LIMITS.httpRequestMs);
    socket.read({ onData: (bytes) => this.receive(bytes), onClose: () => this.closed() });
  }

  /** A route calls this to take the body, and answers later. */
  readBody(handler: BodyHandler): void {
    this.handler = handler;
    this.watchBody();
    if (this.bodyLeft === 0) handler.onEnd();
  }

  /** Closes afterwards if the body was left unread. */
  answer(status: Status, headers: Headers = {}, body?: Uint8Array): void {
    const staysOpen = this.head?.keepAlive === true && this.bodyLeft === 0 && status < 400;
    const size: Headers = status === 204 ? {} : { "Content-Length": body?.length ?? 0 };
    const head = headOf(status, { ...headers, ...size }, staysOpen);
    const sendsBody = body && this.head?.request.method !== "HEAD";
    this.head = this.handler = undefined;
    this.isDeaf = !staysOpen;
    this.closeAfter(ROOM_LIMITS.httpIdleMs);

    if (++this.unsentAnswers > MAX_UNSENT_ANSWERS) this.close();
    this.socket.write(sendsBody ? [head, body] : [head]).then(() => {
      this.unsentAnswers--;
      if (!staysOpen) this.close();
    }, ignore);
  }

  /** Answers with a body that lasts as long as the socket, which is the caller's from now on. */
  answerEndlessly(firstBytes: Uint8Array): Socket {
    this.isDeaf = true;
    this.stopTimer();
    const head = headOf(200, { "Content-Type": "application/octet-stream" }, false);
    this.socket.write([concatBytes([head, firstBytes])]).catch(ignore);
    return this.socket;
  }

  private receive(bytes: Uint8Array): void {
    this.hasHeard = true;
    let rest = bytes;
    while (rest.length > 0 && !this.isDeaf) {
      if (!this.head) rest = rest.subarray(this.parseHead(rest));
      else if (this.bodyLeft > 0) rest = rest.subarray(this.passBody(rest));
      else this.close();
    }
  }

  private parseHead(bytes: Uint8Array): number {
    if (this.headBytes === 0) this.closeAfter(ROOM_LIMITS.httpRequestMs);
    const piece = bytes.subarray(0, ROOM_LIMITS.httpHeadBytes - this.headBytes);
    const used = this.parser.execute(asParserInput(piece));
    if (typeof used !== "number") {
      this.answer(400);
      return 0;
    }
    this.headBytes += used;
    if (this.head) this.begin(this.head.request, this.head.isChunked);
    else if (this.headBytes >= ROOM_LIMITS.httpHeadBytes) this.answer(431);
    return used;
  }

  private begin(request: HttpRequest, isChunked: boolean): void {
    this.headBytes = 0;
    this.bodyLeft = request.bodyBytes;
    if (isChunked) this.answer(411);
    else if (request.bodyBytes > ROOM_LIMITS.httpBodyBytes) this.answer(413);
    else this.route(request, this);
  }

  private passBody(bytes: Uint8Array): number {
    const piece = bytes.subarray(0, this.bodyLeft);
    this.bodyLeft -= piece.length;
    this.handler?.onData(piece);
    if (this.bodyLeft === 0) this.handler?.onEnd();
    return piece.length;
  }

  /** A body that waits its turn is silent, so the time allowed is that of an idle connection. */
  private watchBody(): void {
    this.hasHeard = false;
    this.stopTimer();
    this.stopTimer = this.clock.after(ROOM_LIMITS.httpIdleMs, () =>
      this.hasHeard ? this.watchBody() : this.close(),
    );
  }

  private closeAfter(ms: number): void {
    this.stopTimer();
    this.stopTimer = this.clock.after(ms, () => this.close());
  }

  private close(): void {
    this.isDeaf = true;
    this.socket.close();
  }

  private closed(): void {
    const handler = this.handler;
    this.handler = undefined;
    this.isDeaf = true;
    this.stopTimer();
    handler?.onAbort();
  }
}

function headOf(status: Status, headers: Headers, staysOpen: boolean): Uint8Array {
  const all = { ...COMMON_HEADERS, ...headers, Connection: staysOpen ? "keep-alive" : "close" };
  const lines = Object.entries(all).map(([name, value]) => `${name}: ${value}\r\n`);
  return toUtf8(`HTTP/1.1 ${status} ${REASONS[status]}\r\n${lines.join("")}\r\n`);
}

/** The parser reads lines with `Buffer`'s `toString`, and the core has no `Buffer`. */
function asParserInput(bytes: Uint8Array): ParserInput {
  const text = (_encoding: string, start: number, end: number) =>
    fromUtf8(bytes.subarray(start, end));
  return Object.defineProperty(bytes.subarray(), "toString", { value: text }) as ParserInput;
}
