import { Upload } from "lucide-preact";
import { useEffect, useState } from "preact/hooks";
import { PickedFiles } from "../sending/picked-files";
import { useStores } from "../stores/stores";
import { IconTile } from "./ui/badge";

const hasFiles = (data: DataTransfer | null) => data?.types.includes("Files") ?? false;
const isInField = ({ target }: Event) =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;

/** Takes what is dropped or pasted anywhere on the page. Text is shown before it is sent. */
export function DropTarget() {
  const { sends, sheet, draftText, room } = useStores();
  const [depth, setDepth] = useState(0);

  useEffect(() => {
    const take = (event: Event, data: DataTransfer | null) => {
      setDepth(0);
      const text = data?.getData("text/plain");
      // Office programs copy a picture of the text along with it.
      const isRichText = event.type === "paste" && text && data?.types.includes("text/html");
      if (data && hasFiles(data) && !isRichText) {
        event.preventDefault();
        sends.sendFiles(PickedFiles.fromDrop(data));
      } else if (text && !isInField(event)) {
        event.preventDefault();
        draftText.value += text;
        sheet.value = { kind: "text" };
      }
    };
    const stop = new AbortController();
    const on = <Name extends keyof DocumentEventMap>(
      name: Name,
      listener: (event: DocumentEventMap[Name]) => unknown,
    ) => document.addEventListener(name, listener, { signal: stop.signal });

    on("dragenter", (event) => hasFiles(event.dataTransfer) && setDepth((now) => now + 1));
    on("dragleave", () => setDepth((now) => Math.max(0, now - 1)));
    on("dragover", (event) => event.preventDefault());
    on("drop", (event) => take(event, event.dataTransfer));
    on("paste", (event) => take(event, event.clipboardData));
    return () => stop.abort();
  }, [sends, sheet, draftText]);

  if (depth === 0) return null;
  return (
    <div class="drop-target" aria-hidden="true">
      <IconTile icon={Upload} tone="accent" isLarge />
      <h2>{room.isRoom.value ? "Drop to share with everyone" : "Drop to send"}</h2>
    </div>
  );
}
