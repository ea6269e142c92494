import type { Platform } from "../ports/platform";

type Disk = Pick<Platform, "files" | "folders">;

const COPY_BYTES = 256;

const uriOf = ({ files, folders }: Disk) => files.join(folders.vault, "passcode");

/** The salt and the hash also lie beside the private files, which can outlive the database. */
export async function writePasscodeCopy(disk: Disk, bytes: Uint8Array): Promise<void> {
  await disk.files.ensureFolder(disk.folders.vault, true);
  const writer = await disk.files.openWriter(uriOf(disk));
  await writer.write(0, bytes).finally(() => writer.close());
}

/** Null if there is none. */
export async function readPasscodeCopy(disk: Disk): Promise<Uint8Array | null> {
  if (!(await disk.files.stat(uriOf(disk)))) return null;
  const reader = await disk.files.openReader(uriOf(disk));
  return reader.read(0, Math.min(reader.size, COPY_BYTES)).finally(() => reader.close());
}
