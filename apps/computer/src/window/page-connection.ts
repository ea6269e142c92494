import type { AppEvent } from "@dfs/core/app";
import { Failure } from "@dfs/core/failure";
import type { Cancel } from "@dfs/core/ports/clock";
import { type BirpcReturn, createBirpc } from "birpc";
import type { ConnectionState } from "./window-api";
import { type CommandFunctions, deserialize, type PageFunctions, ROUTES, serialize } from "./wire";

const RETRY_MS = 1000;

type Rpc = BirpcReturn<CommandFunctions, PageFunctions>;

/** The page's line to the command. It dials again for as long as the token may be good. */
export class PageConnection {
  state: ConnectionState = "connecting";
  private rpc: Promise<Rpc | null>;
  private readonly listeners = new Set<(state: ConnectionState) => void>();

  constructor(
    private readonly token: string,
    private readonly onEvent: (event: AppEvent) => void,
  ) {
    this.rpc = this.dial();
  }

  subscribe(listener: (state: ConnectionState) => void): Cancel {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async call(group: string, method: string, args: unknown[]): Promise<unknown> {
    const rpc = await this.rpc;
    if (!rpc || rpc.$closed) throw new Failure("connection-lost");
    return rpc.call(group, method, args);
  }

  private async dial(): Promise<Rpc | null> {
    const query = new URLSearchParams({ token: this.token });
    const check = await fetch(`${location.origin}${ROUTES.check}?${query}`).catch(() => null);
    if (!check) return this.retry();
    if (!check.ok) {
      this.become("refused");
      return null;
    }
    const socket = new WebSocket(`ws://${location.host}${ROUTES.rpc}?${query}`);
    const rpc = createBirpc<CommandFunctions, PageFunctions>(
      { event: this.onEvent },
      {
        post: (data) => socket.send(data),
        on: (receive) => socket.addEventListener("message", ({ data }) => receive(data)),
        serialize,
        deserialize,
        // Pairing waits for a person, and a tool for its work.
        timeout: -1,
      },
    );
    return new Promise((resolve) => {
      socket.addEventListener("open", () => {
        resolve(rpc);
        this.become("connected");
      });
      socket.addEventListener("close", () => {
        rpc.$close(new Failure("connection-lost"));
        resolve(this.retry());
      });
    });
  }

  private retry(): null {
    this.become("reconnecting");
    setTimeout(() => {
      this.rpc = this.dial();
    }, RETRY_MS);
    return null;
  }

  private become(state: ConnectionState): void {
    if (state === this.state) return;
    this.state = state;
    for (const listener of this.listeners) listener(state);
  }
}
