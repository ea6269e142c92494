import { connectWindow } from "@dfs/computer/window/client";

export const windowClient = connectWindow();
