import type { Wording } from "@dfs/view/wording";
import * as Burnt from "burnt";
import { Platform } from "react-native";
import { describeError } from "@/i18n/wording";

export function toast(title: string): void {
  Burnt.toast({ title, preset: "done", haptic: "none", duration: 3 });
}

export function toastError(error: unknown): void {
  toastFailure(describeError(error));
}

export function toastFailure({ title, next }: Wording): void {
  // Android shows only the title, and iOS has room for one short line.
  const message = Platform.OS === "web" ? next : undefined;
  Burnt.toast({ title, message, preset: "error", haptic: "error", duration: 6 });
}
