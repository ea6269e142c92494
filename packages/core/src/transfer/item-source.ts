import type { Lane } from "../channel/lane";
import { Failure } from "../failure";
import type { FileReader, Files } from "../ports/files";
import { toUtf8 } from "../util/bytes";
import type { Item, SourceItem } from "./item";

export interface ItemReader extends FileReader {
  /** Spares the hashing when the hash is, or will be, known. Asked after the reader is closed. */
  knownHash?(): Promise<string>;
}

export interface ItemSource {
  /** A reader that waits for bytes must give up when `lane` closes. A failure skips the item. */
  open(item: Item, lane: Lane): Promise<ItemReader>;
}

function textReader(text: string, modifiedAt: number): ItemReader {
  const bytes = toUtf8(text);
  return {
    size: bytes.length,
    modifiedAt,
    version: "",
    read: async (offset, length) => bytes.subarray(offset, offset + length),
    isUnchanged: async () => true,
    close: async () => {},
  };
}

/** Reads what the user picked. */
export function pickedSource(
  files: Pick<Files, "openReader">,
  picked: readonly SourceItem[],
): ItemSource {
  return {
    async open({ index }) {
      const item = picked[index];
      if (!item) throw new Failure("source-missing");
      if (item.type === "text") return textReader(item.source, item.modifiedAt);
      const reader = await files.openReader(item.source);
      // A picker's copy is newer than the photo in it, so the offered date stands.
      const isAsListed = reader.size === item.size && item.isCopy;
      return isAsListed ? withDate(reader, item.modifiedAt) : reader;
    },
  };
}

function withDate(reader: FileReader, modifiedAt: number): FileReader {
  return {
    size: reader.size,
    modifiedAt,
    version: reader.version,
    read: (offset, length) => reader.read(offset, length),
    isUnchanged: () => reader.isUnchanged(),
    close: () => reader.close(),
  };
}
