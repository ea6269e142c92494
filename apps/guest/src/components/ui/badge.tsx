import type { Tone } from "@dfs/view/tokens";
import type { LucideIcon } from "lucide-preact";
import type { ComponentChildren } from "preact";

export function Badge({ tone, children }: { tone: Tone; children: ComponentChildren }) {
  return <span class={`badge tone-${tone}`}>{children}</span>;
}

export function IconTile(props: { icon: LucideIcon; tone: Tone; isLarge?: boolean }) {
  const { icon: Icon, tone, isLarge } = props;
  return (
    <span class={`${isLarge ? "emblem" : "icon-tile"} tone-${tone}`}>
      <Icon size={isLarge ? 26 : 20} />
    </span>
  );
}

const AVATAR_TONES: Tone[] = ["accent", "info", "warning", "success"];

/** A member keeps their colour through a change of name. */
export function Avatar({ id, name }: { id: string; name: string }) {
  const tone = AVATAR_TONES[Number.parseInt(id.slice(0, 4), 16) % AVATAR_TONES.length];
  return (
    <span class={`avatar tone-${tone}`} aria-hidden="true">
      {(/[\p{L}\p{N}]/u.exec(name) ?? [...name])[0]?.toUpperCase()}
    </span>
  );
}
