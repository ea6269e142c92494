import type { LucideIcon } from "lucide-preact";
import type { ComponentChildren } from "preact";

interface ButtonProps {
  look?: "filled" | "outlined" | "quiet" | "danger";
  icon?: LucideIcon;
  /** For screen readers, where the text is missing or says too little. */
  label?: string;
  type?: "button" | "submit";
  disabled?: boolean;
  onClick?(): void;
  children?: ComponentChildren;
}

export function Button(props: ButtonProps) {
  const { look = "outlined", icon: Icon, label, type = "button", children, ...rest } = props;
  return (
    <button
      type={type}
      class={`button ${look}`}
      aria-label={label}
      title={children ? undefined : label}
      {...rest}
    >
      {Icon && <Icon size={18} />}
      {children}
    </button>
  );
}
