import type { AppClient } from "@dfs/core/app";
import { windowClient } from "./window.web";

export async function connectApp(): Promise<AppClient> {
  return windowClient;
}

export const repairApp = null;
