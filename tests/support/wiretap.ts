import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import type { Lab } from "./lab.ts";

type Direction = "up" | "down";

/** Stands between a browser and its host on loopback, to count, keep or cut what passes. */
export async function tapLink(lab: Lab, link: string, { keeps = false } = {}) {
  const url = new URL(link);
  const hostPort = Number(url.port);
  const sockets = new Set<Socket>();
  const streams: Buffer[][] = [];
  const bytes = { up: 0, down: 0 };
  let isCut = false;
  let hold: { direction: Direction; at: number; onHeld(): void } | undefined;

  const relay = (from: Socket, to: Socket, direction: Direction) => {
    const chunks: Buffer[] = [];
    streams.push(chunks);
    sockets.add(from);
    from.setNoDelay().pipe(to);
    from.on("error", () => to.destroy()).on("close", () => sockets.delete(from));
    from.on("data", (chunk: Buffer) => {
      bytes[direction] += chunk.length;
      if (keeps) chunks.push(chunk);
      if (hold?.direction !== direction || bytes[direction] < hold.at) return;
      from.unpipe(to).pause();
      hold.onHeld();
    });
  };
  const server = createServer((browser) => {
    if (isCut) return void browser.destroy();
    const host = connect(hostPort, "127.0.0.1");
    relay(browser, host, "up");
    relay(host, browser, "down");
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  const cut = () => {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  };
  lab.onClose(() => {
    cut();
    server.close();
  });
  const address = server.address();
  url.port = String(typeof address === "object" && address?.port);
  return {
    link: url.href,
    bytes,
    captured: () => Buffer.concat(streams.flat()),
    cut,
    /** Stalls the link once this much more has passed, however fast the machine is. */
    holdAfter: (more: number, direction: Direction = "down") =>
      new Promise<void>((onHeld) => {
        hold = { direction, at: bytes[direction] + more, onHeld };
      }),
    restore() {
      hold = undefined;
      isCut = false;
    },
  };
}
