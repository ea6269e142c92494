import { cleanName } from "@dfs/core/channel/identity";
import type { Member } from "@dfs/core/hosting/feed";
import { LIMITS } from "@dfs/core/limits";
import { FAILURE_WORDING } from "@dfs/view/wording";
import { LogOut, Pencil } from "lucide-preact";
import { useId, useState } from "preact/hooks";
import { useStores } from "../stores/stores";
import { Avatar, Badge } from "./ui/badge";
import { Button } from "./ui/button";
import { ShortName } from "./ui/short-name";

export function People() {
  const { room, sheet } = useStores();
  const { members, selfId } = room.state.value;
  const rank = (member: Member) => (member.id === selfId ? 0 : member.online ? 1 : 2);
  return (
    <>
      <ul class="rows">
        {[...members]
          .sort((a, b) => rank(a) - rank(b))
          .map((member) => (
            <Person key={member.id} member={member} isSelf={member.id === selfId} />
          ))}
      </ul>
      <Button
        icon={LogOut}
        onClick={() => {
          sheet.value = { kind: "leave" };
        }}
      >
        Leave the room
      </Button>
    </>
  );
}

function Person({ member, isSelf }: { member: Member; isSelf: boolean }) {
  const [isRenaming, setRenaming] = useState(false);
  const { id, name, online, busy, isHost } = member;
  if (isRenaming) {
    return (
      <li class="row">
        <NameForm label="Your name" initial={name} onDone={() => setRenaming(false)} />
      </li>
    );
  }
  return (
    <li class="row">
      <Avatar id={id} name={name} />
      <div class="grow">
        <p class="name">
          <ShortName name={name} />
        </p>
        <p class={`meta presence tone-${online ? "success" : "neutral"}`}>
          {isSelf ? "You" : !online ? "Away" : busy ? "Transferring" : "Here"}
        </p>
      </div>
      {isHost && <Badge tone="accent">Host</Badge>}
      {isSelf && (
        <Button
          look="quiet"
          icon={Pencil}
          label="Change your name"
          onClick={() => setRenaming(true)}
        />
      )}
    </li>
  );
}

export function NameForm(props: { label: string; initial?: string; onDone?(): void }) {
  const { room } = useStores();
  const [typed, setTyped] = useState(props.initial ?? "");
  const [isRefused, setRefused] = useState(false);
  const id = useId();
  const submit = (event: Event) => {
    event.preventDefault();
    const name = cleanName(typed);
    setRefused(!name);
    if (!name) return;
    room.rename(name);
    props.onDone?.();
  };
  return (
    <form class="name-form grow" onSubmit={submit}>
      <label for={id}>{props.label}</label>
      <div class="field-row">
        <input
          id={id}
          class="field grow"
          value={typed}
          placeholder={room.names.value.get(room.selfId.value)}
          maxLength={LIMITS.deviceNameLength}
          autocomplete="given-name"
          enterkeyhint="done"
          aria-invalid={isRefused}
          aria-describedby={isRefused ? `${id}-error` : undefined}
          onInput={(event) => setTyped(event.currentTarget.value)}
        />
        <Button type="submit">Set name</Button>
      </div>
      {isRefused && (
        <p id={`${id}-error`} class="error" role="alert">
          {FAILURE_WORDING["bad-name"].next}
        </p>
      )}
    </form>
  );
}
