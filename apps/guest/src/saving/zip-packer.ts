import type { Item } from "@dfs/core/transfer/item";
import { NO_BYTES } from "@dfs/core/util/bytes";
import crc32 from "crc-32";
import type { Piece } from "../spool/piece";
import { localHeader, type ZipEntry, zipParts } from "./zip-format";

/** Makes a ZIP while its files arrive, so that nothing has to be read again afterwards. */
export class ZipPacker {
  /** By slot. Fill it before the first piece. */
  readonly names = new Map<string, string>();
  private readonly arrived = new Map<string, Pick<ZipEntry, "checksum" | "hasHeader">>();

  /**
   * Returns the header of a file that came in one piece, to be spooled before it. A run of small
   * files is then one slice of the spool, and a slice costs more than such a file's bytes.
   */
  readonly leadOf = (piece: Piece, bytes: Uint8Array): Uint8Array => {
    const { slot, offset, length, size } = piece;
    const checksum = crc32.buf(bytes, offset > 0 ? this.arrived.get(slot)?.checksum : 0);
    this.arrived.set(slot, { checksum, hasHeader: length === size });
    return length === size ? localHeader(this.entryOf(slot, { ...piece, type: "file" })) : NO_BYTES;
  };

  /** Headers, and the slots whose bytes go between them. */
  partsOf(items: readonly [slot: string, item: Item][]) {
    return zipParts(items.map(([slot, item]) => this.entryOf(slot, item)));
  }

  private entryOf(slot: string, item: Pick<Item, "type" | "size" | "modifiedAt">): ZipEntry {
    const { type, size, modifiedAt } = item;
    const { checksum = 0, hasHeader = false } = (size > 0 && this.arrived.get(slot)) || {};
    const name = this.names.get(slot) ?? slot;
    return { slot, name, isFolder: type === "folder", size, modifiedAt, checksum, hasHeader };
  }
}
