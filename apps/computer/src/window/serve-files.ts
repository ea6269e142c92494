import type { IncomingMessage, ServerResponse } from "node:http";
import { basename, dirname } from "node:path";
import mime from "mime";
import send from "send";

const SHOWN_TYPES = /^(image\/|video\/|audio\/|application\/pdf$)/;

function pagePolicy(host: string): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    // React Native's web renderer writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "media-src 'self' blob:",
    "font-src 'self' data:",
    `connect-src 'self' ws://${host}`,
    "frame-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join("; ");
}

/** The exported screens. An address that names no file is one of their routes. */
export function servePage(
  request: IncomingMessage,
  response: ServerResponse,
  url: URL,
  root: string,
): void {
  response.setHeader("Content-Security-Policy", pagePolicy(url.host));
  const sendIndex = () => send(request, "/index.html", { root }).pipe(response);
  send(request, url.pathname, { root, dotfiles: "allow" })
    .on("directory", sendIndex)
    .on("error", () =>
      request.headers.accept?.includes("text/html") ? sendIndex() : response.writeHead(404).end(),
    )
    .pipe(response);
}

function attachment(name: string): string {
  const escaped = Buffer.from(name).toString("hex").replace(/../g, "%$&");
  return `attachment; filename*=UTF-8''${escaped}`;
}

/** A user's file, with ranges. Whatever it holds, it runs no script and has no origin. */
export function serveUserFile(
  request: IncomingMessage,
  response: ServerResponse,
  path: string,
  downloadAs: string | null,
): void {
  const known = mime.getType(path) ?? "";
  const type = SHOWN_TYPES.test(known) ? known : "text/plain; charset=utf-8";
  // Browsers refuse to show a PDF in a sandbox. Their viewers keep it apart from the page.
  const sandbox =
    type === "application/pdf" ? "" : "sandbox; default-src 'none'; media-src 'self'; ";
  response.setHeader("Content-Security-Policy", `${sandbox}frame-ancestors 'self'`);
  response.setHeader("Content-Type", downloadAs ? "application/octet-stream" : type);
  response.setHeader("Cache-Control", "no-store");
  if (downloadAs) response.setHeader("Content-Disposition", attachment(downloadAs));
  const options = { root: dirname(path), dotfiles: "allow", index: false } as const;
  send(request, `/${encodeURIComponent(basename(path))}`, options)
    .on("directory", () => response.writeHead(404).end())
    .pipe(response);
}
