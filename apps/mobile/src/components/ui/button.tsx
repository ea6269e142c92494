import type { ColorName } from "@dfs/view/tokens";
import { useRef, useState } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { cn } from "@/theme/classes";
import { useColors } from "@/theme/use-colors";
import { Icon, type LucideIcon } from "./icon";
import { useOpenOverlays } from "./overlay";
import { Text } from "./text";
import { toastError } from "./toast";

const VARIANTS = {
  primary: { box: "bg-accent", text: "text-on-accent", ink: "onAccent" },
  outline: { box: "border border-border bg-page", text: "text-text", ink: "text" },
  quiet: { box: "bg-quiet", text: "text-text", ink: "text" },
  danger: { box: "bg-danger", text: "text-on-danger", ink: "onDanger" },
  ghost: { box: "", text: "text-accent-text", ink: "accentText" },
  /** At the end of a section's title, flush with the edge. */
  link: { box: "pr-0", text: "text-accent-text", ink: "accentText" },
  muted: { box: "", text: "text-secondary", ink: "secondary" },
} satisfies Record<string, { box: string; text: string; ink: ColorName }>;

interface Props {
  label: string;
  /** While a returned promise is pending the button is locked. A rejection becomes a toast. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
  className?: string;
}

/** Runs a press once at a time, and shows what went wrong. */
export function usePress(onPress: () => unknown): { press: () => void; busy: boolean } {
  const [overlaysAtPress, setOverlaysAtPress] = useState<number | null>(null);
  // While a dialog that it opened waits for the user, nothing is busy.
  const busy = useOpenOverlays((count) => overlaysAtPress !== null && count <= overlaysAtPress);
  const running = useRef(false);
  const press = () => {
    if (running.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setOverlaysAtPress(useOpenOverlays.getState());
    result.catch(toastError).finally(() => {
      running.current = false;
      setOverlaysAtPress(null);
    });
  };
  return { press, busy };
}

export function Spinner({ color = "secondary" }: { color?: ColorName }) {
  return <ActivityIndicator aria-hidden size="small" color={useColors()[color]} />;
}

export function Button(props: Props & { icon?: LucideIcon; small?: boolean; busy?: boolean }) {
  const { label, icon, variant = "primary", small, disabled, className } = props;
  const { press, busy: pending } = usePress(props.onPress);
  const busy = pending || props.busy;
  const look = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || props.busy}
      onPress={press}
      className={cn(
        "flex-row items-center justify-center gap-2 rounded-xl px-3 py-2 active:opacity-70",
        small ? "min-h-11" : "min-h-12",
        look.box,
        disabled && "opacity-50",
        className,
      )}
    >
      {busy ? <Spinner color={look.ink} /> : icon && <Icon as={icon} color={look.ink} />}
      <Text variant="label" className={cn("shrink text-center", look.text)}>
        {label}
      </Text>
    </Pressable>
  );
}

/** `label` is read out, not shown. */
export function IconButton(props: Props & { icon: LucideIcon }) {
  const { label, icon, variant = "quiet", disabled, className } = props;
  const { press, busy } = usePress(props.onPress);
  const look = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      className={cn(
        "h-11 w-11 items-center justify-center rounded-xl active:opacity-70",
        look.box,
        disabled && "opacity-50",
        className,
      )}
    >
      {busy ? <Spinner color={look.ink} /> : <Icon as={icon} size={20} color={look.ink} />}
    </Pressable>
  );
}
