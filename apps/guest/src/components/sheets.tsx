import { LIMITS } from "@dfs/core/limits";
import { baseName } from "@dfs/core/transfer/paths";
import { toUtf8 } from "@dfs/core/util/bytes";
import { safeText } from "@dfs/core/util/safe-text";
import { FAILURE_WORDING } from "@dfs/view/wording";
import { Send } from "lucide-preact";
import { useStores } from "../stores/stores";
import { ItemsSheet } from "./items-sheet";
import { People } from "./people";
import { Button } from "./ui/button";
import { Sheet } from "./ui/sheet";

export function Sheets() {
  const { sheet, room } = useStores();
  const open = sheet.value;
  const close = () => {
    sheet.value = null;
  };
  switch (open?.kind) {
    case "text":
      return <TextSheet onClose={close} />;
    case "items":
      return <ItemsSheet source={open.drop} onClose={close} />;
    case "people":
      return (
        <Sheet title="People" onClose={close}>
          <People />
        </Sheet>
      );
    case "leave":
      return (
        <Confirm
          title="Leave the room?"
          hint="Running transfers stop. To come back, scan the code again."
          action="Leave"
          onConfirm={() => void room.client.leave()}
          onClose={close}
        />
      );
    default:
      return null;
  }
}

export function ConfirmWithdrawal() {
  const { withdrawal, withdraw } = useStores();
  const asked = withdrawal.value;
  if (!asked) return null;
  const what = asked.item ? safeText(baseName(asked.item.path)) : "It";
  return (
    <Confirm
      title="Take this back?"
      hint={`${what} leaves the list. Whoever already has it keeps their copy, and so does the host.`}
      action="Take back"
      onConfirm={() => void withdraw(asked)}
      onClose={() => {
        withdrawal.value = null;
      }}
    />
  );
}

interface ConfirmProps {
  title: string;
  hint: string;
  action: string;
  onConfirm(): void;
  onClose(): void;
}

function Confirm({ title, hint, action, onConfirm, onClose }: ConfirmProps) {
  const confirm = () => {
    onClose();
    onConfirm();
  };
  const buttons = (
    <div class="pair">
      <Button onClick={onClose}>Cancel</Button>
      <Button look="danger" onClick={confirm}>
        {action}
      </Button>
    </div>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <p class="support">{hint}</p>
    </Sheet>
  );
}

function TextSheet({ onClose }: { onClose(): void }) {
  const { draftText, sends } = useStores();
  const text = draftText.value;
  const isTooLong = toUtf8(text).length > LIMITS.textBytes;
  const canSend = text.trim() !== "" && !isTooLong;
  const send = () => {
    if (!canSend) return;
    sends.sendText(text);
    draftText.value = "";
    onClose();
  };
  const button = (
    <Button look="filled" icon={Send} disabled={!canSend} onClick={send}>
      Send
    </Button>
  );
  return (
    <Sheet title="Send text" onClose={onClose} footer={button}>
      <label for="text">Text or link</label>
      <textarea
        id="text"
        class="field"
        rows={5}
        autofocus
        value={text}
        aria-invalid={isTooLong}
        onInput={(event) => {
          draftText.value = event.currentTarget.value;
        }}
        onKeyDown={(event) => event.key === "Enter" && (event.ctrlKey || event.metaKey) && send()}
      />
      {isTooLong && (
        <p class="error" role="alert">
          {FAILURE_WORDING["text-too-long"].title}. {FAILURE_WORDING["text-too-long"].next}
        </p>
      )}
    </Sheet>
  );
}
