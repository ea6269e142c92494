import { openWindow, WindowMissing } from "../../window/open-window";
import { CommandError, EXIT, type ExitCode } from "../exit";
import type { Shell } from "../shell";

export interface WindowOptions {
  open: boolean;
  windowPort?: number;
}

export async function showWindow(
  { options, output, interrupted }: Shell,
  { open, windowPort }: WindowOptions,
): Promise<ExitCode> {
  const { data, out, bind, name, port, repair } = options;
  const settings = { data, inbox: out, bind, name, port, repair, windowPort, browser: open };
  const window = await openWindow(settings).catch((error) => {
    throw error instanceof WindowMissing ? new CommandError(EXIT.failed, error.message) : error;
  });
  output.event("listening", { port: window.port });
  output.event("link", { url: window.url });
  output.note("Device File Sharing is open at this address, on this computer only. Ctrl-C quits.");
  output.say(window.url, "accent");
  await interrupted;
  await window.close();
  return EXIT.completed;
}
