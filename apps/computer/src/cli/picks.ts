import { realpath, stat } from "node:fs/promises";
import { basename, resolve } from "node:path";
import type { DraftSummary, DraftsApi, FilePick, Pick } from "@dfs/core/api/drafts";
import { Failure } from "@dfs/core/failure";
import { LIMITS } from "@dfs/core/limits";
import { FAILURE_WORDING, SKIP_WORDING } from "@dfs/view/wording";
import { CommandError, EXIT } from "./exit";
import type { Output } from "./output";

/** Checks what the user named. A link is followed, and keeps the name that was typed. */
export async function toPicks(paths: string[], text?: string): Promise<Pick[]> {
  const picks: Pick[] = await Promise.all(paths.map(toFilePick));
  const message = text === "-" ? await readStandardInput() : text;
  return message ? [...picks, { text: message }] : picks;
}

async function readStandardInput(): Promise<string> {
  const parts: Buffer[] = [];
  let size = 0;
  for await (const part of process.stdin) {
    size += part.length;
    if (size > LIMITS.textBytes) throw new Failure("text-too-long");
    parts.push(part);
  }
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(Buffer.concat(parts));
  } catch {
    const hint = "Send it as a file, which keeps every byte.";
    throw new CommandError(EXIT.usage, "Standard input is not UTF-8 text.", hint);
  }
}

async function toFilePick(path: string): Promise<FilePick> {
  const uri = await realpath(path).catch(({ code }: NodeJS.ErrnoException) => {
    throw code === "EACCES"
      ? new CommandError(EXIT.usage, `"${path}" may not be read.`, "Check its permissions.")
      : new CommandError(
          EXIT.usage,
          `There is no file or folder "${path}".`,
          "Check the spelling, and put a name with spaces in quotes. To send text, use --text.",
        );
  });
  const info = await stat(uri);
  if (!info.isFile() && !info.isDirectory()) {
    throw new CommandError(
      EXIT.usage,
      `"${path}" is not a file or a folder.`,
      "Save what comes from it to a file, and send that.",
    );
  }
  // The root of a disk has no name of its own.
  return { uri, name: basename(resolve(path)) || "Disk" };
}

export interface DraftOptions {
  strip?: boolean;
  keepUncleaned?: boolean;
}

/** Lists and prepares the picks, and tells the user what is left out. */
export async function createDraft(
  output: Output,
  drafts: DraftsApi,
  picks: Pick[],
  { strip, keepUncleaned }: DraftOptions = {},
): Promise<DraftSummary> {
  const draft = await drafts.create(picks, { strip });
  for (const skipped of draft.skipped) output.event("skipped", skipped);
  const skipped = draft.skipped.map(({ path, reason }) => `${path}: ${SKIP_WORDING[reason].title}`);
  output.list("Left out:", skipped, "warning");
  output.list("Converted to JPEG to remove the metadata:", draft.converted, "warning");
  if (draft.uncleaned.length === 0) return draft;

  for (const uncleaned of draft.uncleaned) output.event("uncleaned", uncleaned);
  const lines = draft.uncleaned.map(
    ({ path, reason }) => `${path}: ${FAILURE_WORDING[reason].title}`,
  );
  output.list("The metadata could not be removed from:", lines, "warning");
  if (keepUncleaned) return drafts.keepUncleaned(draft.id);
  output.note("These are left out. Add --keep-uncleaned to send them as they are.");
  return draft;
}
