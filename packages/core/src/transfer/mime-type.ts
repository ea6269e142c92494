import mime from "mime";

export function mimeTypeOf(path: string): string {
  return mime.getType(path) ?? "application/octet-stream";
}
