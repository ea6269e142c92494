import { isRoomLink } from "@dfs/core/hosting/link";
import { router } from "expo-router";
import { useState } from "react";
import { errorSentence } from "@/i18n/wording";
import { windowClient } from "@/platform/window";
import { api } from "@/stores/app-store";
import { joinRoom } from "@/stores/rooms-store";
import { Button } from "../ui/button";
import { Field } from "../ui/field";
import { CodeScanner } from "./code-scanner";

interface Props {
  /** What a bare address leads to. A link says for itself whether it is a room or a device. */
  expects: "device" | "room";
  label: string;
  action: string;
  placeholder: string;
  initial?: string;
}

async function enter(text: string, expects: Props["expects"]): Promise<void> {
  if (isRoomLink(text) || (expects === "room" && !/^\s*dfs:/i.test(text))) {
    const room = await joinRoom(text);
    router.replace(`/room/${room.id}`);
    return;
  }
  const device = await api().devices.connect(text);
  router.dismissTo({ pathname: "/send", params: { device: device.id } });
}

/** Reaches a device or a room by scanning, pasting or typing. */
export function CodeEntry({ expects, label, action, placeholder, initial = "" }: Props) {
  const [typed, setTyped] = useState(initial);
  const [error, setError] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);

  const submit = (text: string) => {
    if (busy || !text.trim()) return;
    setBusy(true);
    setError(null);
    enter(text, expects)
      .catch((reason) => setError(errorSentence(reason)))
      .finally(() => setBusy(false));
  };

  return (
    <>
      <CodeScanner onCode={submit} busy={busy} />
      <Field
        label={label}
        placeholder={placeholder}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => submit(typed)}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="go"
        error={error}
      />
      <Button
        variant={windowClient ? "primary" : "outline"}
        label={action}
        busy={busy}
        disabled={!typed.trim()}
        onPress={() => submit(typed)}
      />
    </>
  );
}
