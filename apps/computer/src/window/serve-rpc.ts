import type { AppClient } from "@dfs/core/app";
import { Failure, toFailure } from "@dfs/core/failure";
import { createBirpc } from "birpc";
import type { WebSocket } from "ws";
import type { DesktopApi } from "./window-api";
import { type CommandFunctions, deserialize, type PageFunctions, serialize } from "./wire";

/** A frozen tab reads nothing. It connects again when it wakes. */
const MAX_UNSENT_BYTES = 256 * 1024 * 1024;

function memberOf(owner: unknown, name: string): unknown {
  if (typeof owner !== "object" || !owner || name in Object.prototype) return undefined;
  return Reflect.get(owner, name);
}

/** Gives one page the app's calls and events, until its socket closes. */
export function serveRpc(socket: WebSocket, app: AppClient, desktop: DesktopApi): void {
  const groups = { ...app.api, desktop };
  const functions: CommandFunctions = {
    async call(groupName, methodName, args) {
      const group = memberOf(groups, groupName);
      const method = memberOf(group, methodName);
      if (typeof method !== "function")
        throw new Failure("not-found", `${groupName}.${methodName}`);
      try {
        return await Reflect.apply(method, group, args);
      } catch (error) {
        throw toFailure(error);
      }
    },
  };
  const page = createBirpc<PageFunctions, CommandFunctions>(functions, {
    post: (data) =>
      socket.bufferedAmount > MAX_UNSENT_BYTES ? socket.terminate() : socket.send(data),
    on: (receive) =>
      socket.on("message", (data) => {
        Promise.resolve(receive(data.toString())).catch(() => socket.terminate());
      }),
    eventNames: ["event"],
    serialize,
    deserialize,
  });
  const unsubscribe = app.subscribe((event) => void page.event(event));
  socket.on("error", () => socket.terminate());
  socket.on("close", unsubscribe);
}
