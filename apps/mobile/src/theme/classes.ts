import type { Tone } from "@dfs/view/tokens";
import { type ClassValue, clsx } from "clsx";
import { twMerge } from "tailwind-merge";

/** Joins class names. A later one replaces an earlier one that sets the same thing. */
export function cn(...classes: ClassValue[]): string {
  return twMerge(clsx(classes));
}

export const TINT: Record<Tone, string> = {
  neutral: "bg-quiet",
  accent: "bg-accent-tint",
  success: "bg-success-tint",
  warning: "bg-warning-tint",
  danger: "bg-danger-tint",
  info: "bg-info-tint",
};

export const FILL: Record<Tone, string> = {
  neutral: "bg-outline",
  accent: "bg-accent",
  success: "bg-success",
  warning: "bg-warning",
  danger: "bg-danger",
  info: "bg-info",
};
