import { createHash, randomBytes, timingSafeEqual } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AppClient } from "@dfs/core/app";
import { Failure, type FailureCode, toFailure } from "@dfs/core/failure";
import type { Platform } from "@dfs/core/ports/platform";
import { WebSocketServer } from "ws";
import { portOf } from "../platform/sockets";
import { createDesktop } from "./desktop";
import { servePage, serveUserFile } from "./serve-files";
import { serveRpc } from "./serve-rpc";
import { stageUpload } from "./stage-upload";
import { ROUTES, serialize, signPath } from "./wire";

const LOOPBACK = "127.0.0.1";

const STATUSES: Partial<Record<FailureCode, number>> = {
  "bad-key": 401,
  "bad-address": 403,
  locked: 403,
  "source-missing": 404,
};

export interface WindowServerOptions {
  app: AppClient;
  platform: Pick<Platform, "files" | "folders">;
  /** The folder of the exported screens. */
  screens: string;
  port?: number;
}

export interface WindowServer {
  /** Its fragment holds the token. */
  url: string;
  /** Leads to `url` once. Other users can read a browser's command line, so this goes there. */
  launchUrl: string;
  close(): Promise<void>;
}

const newSecret = () => randomBytes(24).toString("base64url");

function demand(given: string | null, secret: string): void {
  const digest = (text: string) => createHash("sha256").update(text).digest();
  if (!timingSafeEqual(digest(given ?? ""), digest(secret))) throw new Failure("bad-key");
}

/** A foreign Host is a site that pointed its name here. A foreign Origin is another page. */
function ownUrl({ headers, socket, url = "/" }: IncomingMessage): URL {
  const origin = `http://${headers.host}`;
  const own = [LOOPBACK, "localhost"].map((host) => new URL(`http://${host}:${socket.localPort}`));
  const isOwn = own.some((it) => it.origin === origin) && (headers.origin ?? origin) === origin;
  if (!isOwn || !url.startsWith("/")) throw new Failure("bad-address");
  return new URL(origin + url);
}

export async function startWindowServer(options: WindowServerOptions): Promise<WindowServer> {
  const { app, platform, screens, port = 0 } = options;
  const token = newSecret();
  let ticket = newSecret();
  const desktop = createDesktop(platform, async () => (await app.api.vault.status()).isOpen);

  async function answer(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const url = ownUrl(request);
    const query = url.searchParams;
    switch (url.pathname) {
      case ROUTES.launch:
        demand(query.get("ticket"), ticket);
        ticket = newSecret();
        response.writeHead(302, { Location: `/#token=${token}` }).end();
        return;
      case ROUTES.check:
        demand(query.get("token"), token);
        response.writeHead(204, { "Cache-Control": "no-store" }).end();
        return;
      case ROUTES.stage:
        demand(query.get("token"), token);
        response.end(serialize(await stageUpload(request, query, platform.folders.scratch)));
        return;
      case ROUTES.file: {
        const path = query.get("path") ?? "";
        demand(query.get("key"), signPath(token, path));
        return serveUserFile(request, response, await desktop.reach(path), query.get("downloadAs"));
      }
      default:
        return servePage(request, response, url, screens);
    }
  }

  // A dropped file of any size may take any time.
  const server = createServer({ requestTimeout: 0 }, (request, response) => {
    response.setHeader("X-Content-Type-Options", "nosniff");
    response.setHeader("Referrer-Policy", "same-origin");
    response.setHeader("Cross-Origin-Resource-Policy", "same-origin");
    answer(request, response).catch((error) => {
      const failure = toFailure(error);
      request.resume();
      response.writeHead(STATUSES[failure.code] ?? 400, { "Content-Type": "application/json" });
      response.end(serialize(failure));
    });
  });

  const pages = new WebSocketServer({ noServer: true });
  server.on("upgrade", (request, socket, head) => {
    socket.on("error", () => socket.destroy());
    try {
      demand(ownUrl(request).searchParams.get("token"), token);
    } catch (error) {
      socket.end(`HTTP/1.1 ${STATUSES[toFailure(error).code] ?? 400} Refused\r\n\r\n`, () =>
        socket.destroy(),
      );
      return;
    }
    pages.handleUpgrade(request, socket, head, (page) => {
      serveRpc(page, app, desktop.api);
      // Closing the last page is the window's way of going to the background.
      page.on("close", () => pages.clients.size === 0 && app.api.vault.lock());
    });
  });

  await once(server.listen(port, LOOPBACK), "listening").catch(() => {
    throw new Failure("port-taken", String(port));
  });
  const origin = `http://${LOOPBACK}:${portOf(server)}`;
  return {
    url: `${origin}/#token=${token}`,
    launchUrl: `${origin}${ROUTES.launch}?ticket=${ticket}`,
    async close() {
      server.close();
      server.closeAllConnections();
      for (const page of pages.clients) page.terminate();
      await Promise.all([once(server, "close"), new Promise((closed) => pages.close(closed))]);
    },
  };
}
