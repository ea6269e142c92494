/** Only the window takes drops. */
export function DropZone() {
  return null;
}
