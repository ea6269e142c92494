// expo-file-system's native classes, over real files. They follow links and set no dates.
import * as fs from "node:fs";
import { join } from "node:path";
import { setImmediate } from "node:timers/promises";
import { handset } from "../handset";
import { contentUriOf, locate, type Place } from "./documents";
import { FileHandle } from "./file-handle";

const android = handset.os === "android";
const container = android
  ? join(handset.home, "data")
  : join(handset.home, "Containers/Data/Application", handset.container);

const uriOf = (path: string) => `file://${encodeURIComponent(path).replaceAll("%2F", "/")}`;

function systemFolder(path: string): string {
  fs.mkdirSync(join(container, path), { recursive: true });
  return `${uriOf(join(container, path))}/`;
}

function look(path: string): fs.Stats | undefined {
  try {
    return fs.statSync(path, { throwIfNoEntry: false });
  } catch {
    return undefined;
  }
}

/** iOS words its errors in the user's language, and Android's often name no cause. */
function vaguely<Result>(work: () => Result): Result {
  try {
    return work();
  } catch {
    throw new Error("Der Vorgang konnte nicht abgeschlossen werden.");
  }
}

class Entry {
  protected readonly place: Place;

  constructor(uri: string) {
    this.place = locate(uri);
  }

  delete() {
    vaguely(() => fs.rmSync(this.place.path, { recursive: true }));
  }
}

class FileSystemFile extends Entry {
  get exists() {
    return look(this.place.path)?.isFile() ?? false;
  }

  /** iOS fails for a missing file, and describes a link rather than its target. */
  private get attributes() {
    return android ? look(this.place.path) : vaguely(() => fs.lstatSync(this.place.path));
  }

  get size() {
    return this.attributes?.size ?? 0;
  }

  get modificationTime() {
    const info = this.place.provider === "piped" ? undefined : this.attributes;
    return info ? Math.floor(info.mtimeMs) : null;
  }

  create() {
    if (this.exists) throw new Error("it already exists");
    try {
      vaguely(() => fs.writeFileSync(this.place.path, ""));
    } catch (error) {
      // iOS drops the result of its call.
      if (android) throw error;
    }
  }

  open(mode: string) {
    const { path, provider } = this.place;
    if (provider && mode === "rw") throw new Error("A content uri cannot be opened for both");
    const { O_RDONLY, O_RDWR, O_CREAT } = fs.constants;
    const flags = mode === "r" ? O_RDONLY : O_RDWR | (android ? O_CREAT : 0);
    return new FileHandle(
      vaguely(() => fs.openSync(path, flags)),
      provider === "piped",
    );
  }

  copy(to: FileSystemFile) {
    return fs.promises.copyFile(this.place.path, to.place.path, fs.constants.COPYFILE_EXCL);
  }

  moveSync(to: FileSystemFile) {
    if (look(to.place.path)) throw new Error("Destination already exists");
    try {
      fs.renameSync(this.place.path, to.place.path);
    } catch (error) {
      if (Object(error).code !== "EXDEV") throw error;
      fs.copyFileSync(this.place.path, to.place.path);
      this.delete();
    }
  }
}

class FileSystemDirectory extends Entry {
  get exists() {
    return look(this.place.path)?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (idempotent && this.exists) return;
    if (look(this.place.path)) throw new Error("it already exists");
    vaguely(() => fs.mkdirSync(this.place.path, { recursive: intermediates }));
  }

  listAsRecords() {
    return vaguely(() => fs.readdirSync(this.place.path, { withFileTypes: true }));
  }
}

function entryOf(folder: Place, name: string) {
  const path = join(folder.path, name);
  const info = fs.lstatSync(path, { throwIfNoEntry: false });
  const kind = info?.isDirectory() ? "folder" : info?.isFile() ? "file" : "other";
  const uri = folder.provider ? contentUriOf(path, folder.provider) : uriOf(path);
  return {
    name,
    uri: kind === "folder" && !android ? `${uri}/` : uri,
    kind,
    size: info?.size ?? 0,
    modifiedAt: folder.provider === "piped" ? 0 : Math.floor(info?.mtimeMs ?? 0),
  };
}

/** The app's own module. */
export const folders = {
  async listAsync(uri: string) {
    const folder = locate(uri);
    const entries = [];
    for (const name of vaguely(() => fs.readdirSync(folder.path))) {
      // The real one works on another thread.
      if (entries.length % 256 === 0) await setImmediate();
      entries.push(entryOf(folder, name));
    }
    return entries;
  },
  async freeBytesAsync() {
    if (android) throw new Error("freeBytesAsync is not a function");
    return fileSystem.availableDiskSpace + handset.purgeableBytes;
  },
};

export const fileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: systemFolder(android ? "files" : "Documents"),
  cacheDirectory: systemFolder(android ? "cache" : "Library/Caches"),
  get availableDiskSpace() {
    const { bavail, bsize } = fs.statfsSync(container);
    return bavail * bsize;
  },
};
