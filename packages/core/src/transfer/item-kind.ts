import type { ItemKind } from "../api/transfers";

const EXTENSIONS: Record<Exclude<ItemKind, "other">, string> = {
  photo:
    "jpg jpeg jpe jfif png gif webp heic heif hif avif bmp tif tiff jxl svg " +
    "dng cr2 cr3 nef arw orf raf rw2 srw pef",
  video: "mp4 m4v mov mkv webm avi wmv mpg mpeg 3gp 3g2 mts m2ts flv ogv",
  document: "pdf doc docx xls xlsx ppt pptx odt ods odp rtf csv tsv epub pages numbers key",
  archive: "zip rar 7z tar gz tgz bz2 xz zst",
  text: "txt text md markdown log",
};

const KINDS = new Map(
  Object.entries(EXTENSIONS).flatMap(([kind, extensions]) =>
    extensions.split(" ").map((extension) => [extension, kind as ItemKind] as const),
  ),
);

/** The group that a file shows under, by its name. */
export function kindOf(path: string): ItemKind {
  const dot = path.lastIndexOf(".");
  return (dot >= 0 && KINDS.get(path.slice(dot + 1).toLowerCase())) || "other";
}
