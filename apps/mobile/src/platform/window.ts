import type { WindowClient } from "@dfs/computer/window/window-api";

/** What only the window on a computer can do. Null on a phone. */
export const windowClient: WindowClient | null = null;
