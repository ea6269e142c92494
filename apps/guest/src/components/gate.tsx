import type { FailureCode } from "@dfs/core/failure";
import { formatCode } from "@dfs/view/format";
import type { Tone } from "@dfs/view/tokens";
import { FAILURE_WORDING } from "@dfs/view/wording";
import { DoorClosed, type LucideIcon, ShieldCheck, TriangleAlert, Wifi } from "lucide-preact";
import type { ComponentChildren } from "preact";
import { startOver } from "../stores/session";
import { useStores } from "../stores/stores";
import { IconTile } from "./ui/badge";
import { Button } from "./ui/button";

interface GateProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  hint: string;
  children?: ComponentChildren;
}

/** A screen before or after the feed. */
function Gate({ icon, tone, title, hint, children }: GateProps) {
  return (
    <main class="gate">
      <div class="gate-card" aria-live="polite">
        <IconTile icon={icon} tone={tone} isLarge />
        <h1>{title}</h1>
        <p class="support">{hint}</p>
        {children}
      </div>
      <p class="meta">Device File Sharing</p>
    </main>
  );
}

export function Connecting() {
  return (
    <Gate
      icon={Wifi}
      tone="accent"
      title="Connecting…"
      hint="Files go over this network only, encrypted. Nothing needs installing."
    />
  );
}

export function Verify({ digits, confirmed }: { digits: string; confirmed: boolean }) {
  const { client } = useStores().room;
  return (
    <Gate
      icon={ShieldCheck}
      tone="accent"
      title="Compare the codes"
      hint="The device that you are connecting to shows a code too. Go on only if it is the same."
    >
      <p class="code">{formatCode(digits)}</p>
      {confirmed && <p class="support">Waiting for the other device to confirm…</p>}
      <div class="pair">
        <Button onClick={() => client.answerCode(false)}>Codes differ</Button>
        <Button look="filled" disabled={confirmed} onClick={() => client.answerCode(true)}>
          Codes match
        </Button>
      </div>
    </Gate>
  );
}

export function Unreachable() {
  const { client } = useStores().room;
  const { title, next } = FAILURE_WORDING.unreachable;
  return (
    <Gate icon={Wifi} tone="warning" title={title} hint={next}>
      <Button look="filled" onClick={() => client.reconnect()}>
        Try again
      </Button>
      <AskHost />
    </Gate>
  );
}

function AskHost() {
  return <Button onClick={startOver}>Ask the host to let me in</Button>;
}

const FAREWELLS: (FailureCode | null)[] = [null, "room-closed", "removed"];
const LEFT = { title: "You left", next: "Everything you saved stays on your device." };

/** `code` is null when the user left. */
export function Ended(props: { code: FailureCode | null; children?: ComponentChildren }) {
  const { code, children } = props;
  const { title, next } = code ? FAILURE_WORDING[code] : LEFT;
  const isFarewell = FAREWELLS.includes(code);
  const isLinkDead = code === "bad-key" || code === "bad-link" || code === "wrong-device";
  return (
    <Gate
      icon={isFarewell ? DoorClosed : TriangleAlert}
      tone={isFarewell ? "neutral" : "warning"}
      title={title}
      hint={code === "wrong-device" ? FAILURE_WORDING["bad-key"].next : next}
    >
      {isLinkDead && <AskHost />}
      {!isLinkDead && !isFarewell && (
        <Button look="filled" onClick={() => location.reload()}>
          Try again
        </Button>
      )}
      {children}
    </Gate>
  );
}
