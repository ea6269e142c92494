import { byteCount, concatBytes, NO_BYTES, toUtf8, viewOf } from "@dfs/core/util/bytes";

export interface ZipEntry {
  /** Stands for its bytes. */
  slot: string;
  name: string;
  isFolder: boolean;
  size: number;
  modifiedAt: number;
  /** The CRC-32. */
  checksum: number;
  /** The slot's bytes already start with its `localHeader`. */
  hasHeader: boolean;
}

/** A ZIP's dates run from 1980 to 2107. */
const FIRST_DATE = new Date(1980, 0, 1).getTime();
const LAST_DATE = new Date(2107, 11, 31).getTime();
/** A field that is full says that its value stands in a ZIP64 record. */
const FULL_16 = 0xffff;
const FULL_32 = 0xffff_ffff;
const PLAIN_VERSION = 20;
const ZIP64_VERSION = 45;
const MADE_ON_UNIX = (3 << 8) | ZIP64_VERSION;
const UTF8_NAMES = 1 << 11;
const FILE_ATTRIBUTES = 0o100644 * 0x10000;
const FOLDER_ATTRIBUTES = 0o40755 * 0x10000 + 0x10;

/**
 * A stored ZIP as in PKWARE's APPNOTE, with slots in place of the files. ZIP libraries want to read
 * each file for its checksum, which makes a save take half as long again.
 */
export function zipParts(entries: readonly ZipEntry[]): (Uint8Array<ArrayBuffer> | string)[] {
  const parts: ReturnType<typeof zipParts> = [];
  const directory: Uint8Array[] = [];
  let offset = 0;
  for (const entry of entries) {
    const header = localHeader(entry);
    if (!entry.hasHeader) parts.push(header);
    if (entry.size > 0) parts.push(entry.slot);
    directory.push(centralHeader(entry, offset));
    offset += header.length + entry.size;
  }
  parts.push(concatBytes(directory), endOf(entries.length, byteCount(directory), offset));
  return parts;
}

export function localHeader(entry: ZipEntry): Uint8Array<ArrayBuffer> {
  const { fields, path, extra } = describe(entry, [entry.size, entry.size]);
  return concatBytes([u32(0x04034b50), fields, path, extra]);
}

function centralHeader(entry: ZipEntry, offset: number): Uint8Array {
  const { fields, path, extra } = describe(entry, [entry.size, entry.size, offset]);
  const attributes = entry.isFolder ? FOLDER_ATTRIBUTES : FILE_ATTRIBUTES;
  const place = [u16(0, 0, 0), u32(attributes, extra.length > 0 ? FULL_32 : offset)];
  return concatBytes([u32(0x02014b50), u16(MADE_ON_UNIX), fields, ...place, path, extra]);
}

/** What both headers hold. If one of `numbers` needs ZIP64, all of them go there. */
function describe({ name, isFolder, size, modifiedAt, checksum }: ZipEntry, numbers: number[]) {
  const path = toUtf8(isFolder ? `${name}/` : name);
  const isWide = Math.max(...numbers) >= FULL_32;
  const extra = isWide ? concatBytes([u16(1, 8 * numbers.length), u64(...numbers)]) : NO_BYTES;
  const narrowSize = isWide ? FULL_32 : size;
  const fields = concatBytes([
    u16(isWide ? ZIP64_VERSION : PLAIN_VERSION, UTF8_NAMES, 0, ...dosTimeAndDate(modifiedAt)),
    u32(checksum, narrowSize, narrowSize),
    u16(path.length, extra.length),
  ]);
  return { fields, path, extra };
}

/** `size` and `offset` are those of the directory. */
function endOf(count: number, size: number, offset: number): Uint8Array<ArrayBuffer> {
  const narrowCount = Math.min(count, FULL_16);
  const end = concatBytes([
    u32(0x06054b50),
    u16(0, 0, narrowCount, narrowCount),
    u32(Math.min(size, FULL_32), Math.min(offset, FULL_32)),
    u16(0),
  ]);
  if (count < FULL_16 && offset + size < FULL_32) return end;
  const record = [u16(MADE_ON_UNIX, ZIP64_VERSION), u32(0, 0), u64(count, count, size, offset)];
  const locator = [u32(0x07064b50, 0), u64(offset + size), u32(1)];
  return concatBytes([u32(0x06064b50), u64(byteCount(record)), ...record, ...locator, end]);
}

function dosTimeAndDate(time: number): [number, number] {
  const at = new Date(Math.min(LAST_DATE, Math.max(FIRST_DATE, time)));
  return [
    (at.getHours() << 11) | (at.getMinutes() << 5) | (at.getSeconds() >> 1),
    ((at.getFullYear() - 1980) << 9) | ((at.getMonth() + 1) << 5) | at.getDate(),
  ];
}

function fieldsOf(width: number, put: (view: DataView, at: number, value: number) => void) {
  return (...values: number[]): Uint8Array => {
    const bytes = new Uint8Array(width * values.length);
    const view = viewOf(bytes);
    for (const [place, value] of values.entries()) put(view, place * width, value);
    return bytes;
  };
}

const u16 = fieldsOf(2, (view, at, value) => view.setUint16(at, value, true));
const u32 = fieldsOf(4, (view, at, value) => view.setUint32(at, value, true));
const u64 = fieldsOf(8, (view, at, value) => view.setBigUint64(at, BigInt(value), true));
