import type { Files, NameRules } from "../ports/files";
import { baseName, checkPath, folderName, localName } from "./paths";

export type PlacerFiles = Pick<
  Files,
  "ensureFolder" | "nameRules" | "join" | "stat" | "makeFolder" | "move"
>;

/** Remembers which local folder each of a sender's top folders became. */
export interface RootNames {
  get(name: string): string | undefined;
  set(name: string, savedAs: string): unknown;
}

const joinPath = (folder: string, name: string) => (folder ? `${folder}/${name}` : name);

/** Asks in growing steps, so that the 5,000th "Text.txt" does not ask the disk 5,000 times. */
async function freeNumber(first: number, isFree: (number: number) => Promise<boolean>) {
  let [taken, free] = [first - 1, first];
  for (let step = 1; !(await isFree(free)); step *= 2) [taken, free] = [free, free + step];
  while (free - taken > 1) {
    const middle = Math.floor((taken + free) / 2);
    if (await isFree(middle)) free = middle;
    else taken = middle;
  }
  return free;
}

/**
 * The one way from a sender's path to a local one, for transfers, rooms and unzipping. It never
 * leaves the inbox, follows a link or overwrites. Use one per batch, one call at a time.
 */
export class InboxPlacer {
  private readonly folders = new Map([["", ""]]);
  /** Chosen here, and perhaps not yet on the disk. */
  private readonly reserved = new Set<string>();
  /** So that a thousand equal names do not each count from 1. */
  private readonly nextClash = new Map<string, number>();

  private constructor(
    private readonly files: PlacerFiles,
    private readonly inbox: string,
    private readonly rules: NameRules,
    private readonly roots: RootNames,
  ) {}

  static async open(files: PlacerFiles, inbox: string, roots: RootNames = new Map()) {
    await files.ensureFolder(inbox);
    return new InboxPlacer(files, inbox, await files.nameRules(inbox), roots);
  }

  /** Moves a file to a free name, and returns its path inside the inbox. */
  async place(from: string, path: string): Promise<string> {
    for (;;) {
      const [savedAs = ""] = await this.choose([path], true);
      if (await this.files.move(from, this.files.join(this.inbox, savedAs))) return savedAs;
    }
  }

  /**
   * Picks free local paths, with one suffix for all of them, and creates their folders. Without
   * `askDisk`, a folder that this batch made is taken to hold only what the batch put there.
   */
  async choose(paths: readonly string[], askDisk: boolean): Promise<string[]> {
    const wanted: { folder: string; name: string }[] = [];
    for (const path of paths) {
      checkPath(path);
      wanted.push({ folder: await this.folderFor(folderName(path)), name: baseName(path) });
    }
    const key = paths.join("\0");
    const pathsWith = (clash: number) =>
      wanted.map(({ folder, name }) => joinPath(folder, localName(name, this.rules, clash)));
    const isFree = (clash: number) => this.areFree(pathsWith(clash), askDisk);
    const clash = await freeNumber(this.nextClash.get(key) ?? 0, isFree);
    const chosen = pathsWith(clash);
    for (const path of chosen) this.reserved.add(path);
    if (clash > 0) this.nextClash.set(key, clash + 1);
    return chosen;
  }

  /** Creates the local folder for a sender's folder, and returns its path inside the inbox. */
  async folderFor(path: string): Promise<string> {
    const known = this.folders.get(path);
    if (known !== undefined) return known;
    checkPath(path);
    const parent = await this.folderFor(folderName(path));
    const folder = parent ? await this.makeInside(parent, baseName(path)) : await this.claim(path);
    this.folders.set(path, folder);
    return folder;
  }

  private async areFree(paths: readonly string[], askDisk: boolean): Promise<boolean> {
    for (const path of paths) {
      if (this.reserved.has(path)) return false;
      if ((askDisk || !path.includes("/")) && (await this.infoOf(path))) return false;
    }
    return true;
  }

  /** A top folder is always a new one, so that a folder sent twice arrives whole twice. */
  private async claim(name: string): Promise<string> {
    const earlier = this.roots.get(name);
    if (earlier && (await this.reuse(earlier))) return earlier;
    for (let clash = 0; ; clash++) {
      const path = localName(name, this.rules, clash, true);
      if (!(await this.areFree([path], true))) continue;
      // Remembered first, so that a crash cannot leave a folder that nothing knows of.
      this.roots.set(name, path);
      if (await this.files.makeFolder(this.files.join(this.inbox, path))) return path;
    }
  }

  private async makeInside(parent: string, name: string): Promise<string> {
    for (let clash = 0; ; clash++) {
      const path = joinPath(parent, localName(name, this.rules, clash, true));
      if (await this.reuse(path)) return path;
    }
  }

  private async reuse(path: string): Promise<boolean> {
    const isNew = await this.files.makeFolder(this.files.join(this.inbox, path));
    return isNew || (await this.infoOf(path))?.kind === "folder";
  }

  private infoOf(path: string) {
    return this.files.stat(this.files.join(this.inbox, path));
  }
}
