import { Failure } from "../../failure";
import type { Socket, SocketReader } from "../../ports/sockets";
import { concatBytes } from "../../util/bytes";
import type { HttpConnection } from "./connection";
import { Inflow } from "./inflow";
import { POSTS_IN_FLIGHT } from "./stream-wire";

interface Post {
  connection: HttpConnection;
  /** What came before its turn, and before the pause took hold. */
  held: Uint8Array[];
  isWhole: boolean;
}

/**
 * The host's end of a browser's byte stream. The POST whose turn it is flows straight to the
 * reader. Later ones are paused, so they wait in the system's buffers and not in ours.
 */
export class ServerStream implements Socket {
  readonly remoteHost: string;
  private readonly inflow = new Inflow();
  private readonly posts = new Map<number, Post>();
  private turn = 0;
  private isPaused = false;

  constructor(
    private readonly down: Socket,
    /** Shared with the page, to tell its POSTs from anyone else's. */
    readonly secret: Uint8Array,
    private readonly onClose: () => void,
  ) {
    this.remoteHost = down.remoteHost;
    down.read({ onData: () => this.close(), onClose: () => this.close() });
  }

  /** False for a repeated POST, which changes nothing. */
  takePost(number: number, connection: HttpConnection): boolean {
    const isDue = number >= this.turn && number < this.turn + POSTS_IN_FLIGHT;
    if (!isDue || this.posts.has(number)) return false;
    const post: Post = { connection, held: [], isWhole: false };
    this.posts.set(number, post);
    if (number !== this.turn || this.isPaused) connection.socket.pause();
    connection.readBody({
      onData: (bytes) => {
        if (number === this.turn) this.inflow.push(bytes);
        else post.held.push(concatBytes([bytes]));
      },
      onEnd: () => {
        post.isWhole = true;
        if (number === this.turn) this.advance();
      },
      onAbort: () => this.close(),
    });
    return true;
  }

  read(reader: SocketReader): void {
    this.inflow.read(reader);
  }

  write(parts: readonly Uint8Array[]): Promise<void> {
    return this.inflow.isClosed
      ? Promise.reject(new Failure("connection-lost"))
      : this.down.write(parts);
  }

  pause(): void {
    this.isPaused = true;
    this.posts.get(this.turn)?.connection.socket.pause();
  }

  resume(): void {
    this.isPaused = false;
    this.posts.get(this.turn)?.connection.socket.resume();
  }

  close(): void {
    if (this.inflow.isClosed) return;
    const posts = [...this.posts.values()];
    this.posts.clear();
    this.turn = Number.NaN;
    this.inflow.close();
    this.down.close();
    for (const { connection } of posts) connection.socket.close();
    this.onClose();
  }

  private advance(): void {
    for (let post = this.posts.get(this.turn); post; post = this.posts.get(this.turn)) {
      for (const bytes of post.held.splice(0)) if (!this.inflow.isClosed) this.inflow.push(bytes);
      if (this.inflow.isClosed) return;
      if (post.isWhole) {
        this.posts.delete(this.turn++);
        post.connection.answer(204);
      }
      if (post.isWhole || !this.isPaused) post.connection.socket.resume();
      if (!post.isWhole) return;
    }
  }
}
