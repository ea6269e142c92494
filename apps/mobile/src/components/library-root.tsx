// These stores load at start, so that no screen shows before they are filled.
import "@/stores/billing-store";
import "@/stores/preferences-store";
import "@/stores/tools-store";
import "@/stores/vault-store";
import type { Pick } from "@dfs/core/api/drafts";
import { router } from "expo-router";
import { useShareSheet } from "@/platform/share-sheet";
import { addPicks, picksOf, useSelection } from "@/stores/selection-store";
import { toastError } from "./ui/toast";

function sendShared(picks: Pick[]): void {
  // What was picked earlier must be seen before it goes along.
  const isAlone = picksOf(useSelection.getState()).length === 0;
  addPicks(picks).catch(toastError);
  router.navigate(isAlone ? "/send/to" : "/send");
}

/** Leads from the system's share sheet to the choice of a target. */
export function LibraryRoot() {
  useShareSheet(sendShared, toastError);
  return null;
}
