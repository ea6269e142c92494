import { cva, type VariantProps } from "class-variance-authority";
import { Text as NativeText, type TextProps } from "react-native";
import { cn } from "@/theme/classes";

const text = cva("", {
  variants: {
    variant: {
      display: "type-display font-bold",
      title: "type-title font-semibold",
      heading: "type-heading font-semibold",
      section: "type-section font-semibold",
      label: "type-body font-semibold",
      body: "type-body",
      support: "type-support",
      meta: "type-meta",
      code: "type-body font-mono",
    },
    tone: {
      plain: "text-text",
      neutral: "text-secondary",
      accent: "text-accent-text",
      success: "text-success-text",
      warning: "text-warning-text",
      danger: "text-danger-text",
      info: "text-info-text",
    },
  },
});

type Props = TextProps & VariantProps<typeof text> & { className?: string };

/** `support` and `meta` are in the secondary colour unless given a tone. */
export function Text({ variant = "body", tone, className, ...props }: Props) {
  const usual = variant === "support" || variant === "meta" ? "neutral" : "plain";
  return (
    <NativeText className={cn(text({ variant, tone: tone ?? usual }), className)} {...props} />
  );
}
