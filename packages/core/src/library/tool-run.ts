import type { FilePick } from "../api/drafts";
import { Failure, toFailure } from "../failure";
import { type MediaFile, Workbench } from "../media/workbench";
import type { Archives } from "../ports/archives";
import type { Platform } from "../ports/platform";
import { InboxPlacer } from "../transfer/inbox-placer";
import { type SourceItem, totalSize } from "../transfer/item";
import { listPicks } from "../transfer/listing";
import { localName, splitExtension } from "../transfer/paths";
import type { ToolName, ToolResult } from "./api";
import { copyFile } from "./copy-file";
import { addOwnFiles } from "./own-files";

/** Archives are made to open on Windows, whose names are the strictest. */
const PORTABLE_NAMES = { style: "windows", maxBytes: 255 } as const;

/** One use of a tool. It works in a folder of its own, and moves only whole results into Files. */
export class ToolRun {
  readonly result: ToolResult = { saved: [], failed: [], converted: [] };
  private readonly bench: Workbench;
  private places = 0;

  constructor(
    private readonly platform: Platform,
    private readonly folder: string,
    private readonly onProgress: (done: number, total: number) => void,
  ) {
    this.bench = new Workbench(platform, folder);
  }

  async run(tool: ToolName, inputs: FilePick[], password?: string): Promise<void> {
    const { items, skipped } = await listPicks(this.platform, inputs);
    for (const { path } of skipped) this.fail(path, new Failure("source-unreadable"));
    // A picked folder may hold the private one, and results show in Files.
    const vault = this.platform.folders.vault;
    const shown = items.filter(({ source }) => !isInside(source, vault));
    if (tool === "zip") return this.zip(shown, password);

    const files = shown.filter((item) => item.type === "file");
    const placer = await this.openPlacer();
    // A still waits for its clip, so that Files keeps the two as one live photo.
    const made: SourceItem[] = [];
    for (const [index, file] of files.entries()) {
      this.onProgress(index, files.length);
      const fail = (error: unknown) => this.fail(file.path, toFailure(error));
      if (tool === "unzip") {
        await this.unzip(file, password).catch(fail);
        continue;
      }
      const changed = await this.change(tool, file).catch(fail);
      if (changed) made.push({ ...file, ...changed, isClip: made.length > 0 });
      if (!files[index + 1]?.isClip) await this.save(placer, made.splice(0)).catch(fail);
    }
  }

  async keep(pick: FilePick): Promise<void> {
    const placer = await this.openPlacer();
    for (const item of (await listPicks(this.platform, [pick])).items) {
      await this.save(placer, [{ ...item, ...(await this.copyOf(item)) }]);
    }
  }

  private async change(tool: "compress" | "convert" | "strip", file: MediaFile) {
    if (tool === "convert") return this.bench.convert(file);
    if (tool === "compress") {
      const smaller = await this.bench.compress(file);
      return smaller === file ? this.copyOf(file) : smaller;
    }
    const clean = await this.bench.strip(file);
    if (!clean) throw new Failure("unsupported-format");
    if (clean.isConverted) this.result.converted.push(file.path);
    return clean.file;
  }

  private async zip(items: SourceItem[], password?: string): Promise<void> {
    const { files, clock } = this.platform;
    // The library packs folders of plain files, so the inputs are gathered in one first.
    await this.requireRoom(2 * totalSize(items));
    const contents = this.newPlace();
    const layout = await InboxPlacer.open(files, contents);
    for (const [index, item] of items.entries()) {
      this.onProgress(index, items.length);
      const names = item.path.split("/").map((name) => localName(name, PORTABLE_NAMES));
      if (item.type === "folder") await layout.folderFor(names.join("/"));
      else await layout.place((await this.copyOf(item)).source, names.join("/"));
    }
    const source = `${this.newPlace()}.zip`;
    await this.archives().zip(contents, source, password);
    const made = await files.stat(source);
    if (!made) throw new Failure("write-failed");

    const [only, ...others] = await files.list(contents);
    const path = `${only && others.length === 0 ? splitExtension(only.name)[0] : "Archive"}.zip`;
    const archive = { source, path, size: made.size, modifiedAt: clock.now() };
    await this.save(await this.openPlacer(), [{ ...archive, type: "file", isClip: false }]);
  }

  private async unzip(archive: SourceItem, password?: string): Promise<void> {
    const { files } = this.platform;
    await this.requireZip(archive);
    const folder = this.newPlace();
    await files.ensureFolder(folder);
    try {
      await this.archives().unzip(archive.source, folder, {
        password,
        checkSize: (bytes) => this.requireRoom(bytes),
      });
      await files.remove(files.join(folder, "__MACOSX"));
      const [only, ...others] = await files.list(folder);
      const name = splitExtension(archive.path)[0];
      const root = only && others.length === 0 ? only : { uri: folder, name };
      const { items, skipped } = await listPicks(this.platform, [root]);
      for (const { path } of skipped) this.fail(path, new Failure("unsafe-path"));
      await this.save(await this.openPlacer(), items);
    } finally {
      await files.remove(folder);
    }
  }

  private async requireZip({ source, path }: SourceItem): Promise<void> {
    const reader = await this.platform.files.openReader(source);
    const start = await reader.read(0, 2).finally(() => reader.close());
    if (String.fromCharCode(...start) === "PK") return;
    throw new Failure(/\.zip$/i.test(path) ? "damaged-file" : "unsupported-format");
  }

  private async save(placer: InboxPlacer, items: SourceItem[]): Promise<void> {
    const placed: SourceItem[] = [];
    try {
      for (const item of items) {
        if (item.type === "folder") {
          await placer.folderFor(item.path);
          continue;
        }
        const path = await placer.place(item.source, item.path);
        placed.push({ ...item, path });
        this.result.saved.push(path);
      }
    } finally {
      addOwnFiles(this.platform, placed);
    }
  }

  private async copyOf(file: MediaFile): Promise<MediaFile> {
    const source = this.newPlace();
    await copyFile(this.platform.files, file.source, source);
    return { ...file, source };
  }

  private async requireRoom(bytes: number): Promise<void> {
    if (bytes > (await this.platform.files.freeBytes(this.folder))) throw new Failure("no-space");
  }

  private fail(name: string, { code, detail }: Failure): void {
    this.result.failed.push({ name, code, detail: detail ?? null });
  }

  private archives(): Archives {
    if (!this.platform.archives) throw new Failure("unsupported-format");
    return this.platform.archives;
  }

  private openPlacer(): Promise<InboxPlacer> {
    return InboxPlacer.open(this.platform.files, this.platform.folders.inbox);
  }

  private newPlace(): string {
    return this.platform.files.join(this.folder, `work-${++this.places}`);
  }
}

function isInside(uri: string, folder: string): boolean {
  return uri.startsWith(`${folder}/`) || uri.startsWith(`${folder}\\`);
}
