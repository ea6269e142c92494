import { File, Folder, Images, type LucideIcon, Type } from "lucide-preact";
import { useRef } from "preact/hooks";
import { isHandheld } from "../platform/browser";
import { PickedFiles } from "../sending/picked-files";
import { useStores } from "../stores/stores";

const PICKER_NOTE =
  "A phone’s photo picker may convert photos or remove their location. Files sends them untouched.";

let wasPickerExplained = false;

export function Sources() {
  const { sends, sheet } = useStores();
  const sendPhotos = (files: PickedFiles) => {
    sends.sendFiles(files, isHandheld && !wasPickerExplained ? PICKER_NOTE : null);
    wasPickerExplained = true;
  };
  const send = (files: PickedFiles) => sends.sendFiles(files);
  return (
    <div class="sources">
      <Picker name="Photos" icon={Images} accept="image/*,video/*" onPick={sendPhotos} />
      <Picker name="Files" icon={File} onPick={send} />
      <Picker name="Folder" icon={Folder} isFolder onPick={send} />
      <Source
        name="Text"
        icon={Type}
        onClick={() => {
          sheet.value = { kind: "text" };
        }}
      />
    </div>
  );
}

function Source(props: { name: string; icon: LucideIcon; onClick(): void }) {
  const { name, icon: Icon, onClick } = props;
  return (
    <button
      type="button"
      class="source"
      aria-label={`Send ${name.toLowerCase()}`}
      onClick={onClick}
    >
      <Icon size={20} />
      {name}
    </button>
  );
}

interface PickerProps {
  name: string;
  icon: LucideIcon;
  accept?: string;
  isFolder?: boolean;
  onPick(files: PickedFiles): void;
}

function Picker({ name, icon, accept, isFolder = false, onPick }: PickerProps) {
  const input = useRef<HTMLInputElement>(null);
  const open = () => {
    if (!input.current) return;
    input.current.webkitdirectory = isFolder;
    input.current.click();
  };
  return (
    <>
      <Source name={name} icon={icon} onClick={open} />
      <input
        ref={input}
        type="file"
        name={name.toLowerCase()}
        accept={accept}
        multiple
        hidden
        onChange={({ currentTarget }) => {
          onPick(PickedFiles.fromInput(currentTarget.files ?? []));
          // So that picking the same files again is a change too.
          currentTarget.value = "";
        }}
      />
    </>
  );
}
