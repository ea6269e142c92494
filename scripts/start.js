import { parseArgs } from "node:util";
import { setUp, USER_FOLDER } from "./toolchain.js";
import { exportWindow } from "./window-export.js";

/** The window's options that take a value, which must not be mistaken for a command's name. */
const text = /** @type {const} */ ({ type: "string" });
const { values, positionals } = parseArgs({
  strict: false,
  options: {
    data: text,
    name: text,
    bind: text,
    out: { ...text, short: "o" },
    port: { ...text, short: "p" },
    "window-port": text,
  },
});
const onlyPrints = ["help", "h", "version"].some((name) => name in values);
const [command = "window"] = positionals;

setUp();
if (command === "window" && !onlyPrints && !process.env.DFS_WINDOW_DIR) exportWindow();

// In this same process, so that signals, input and the exit code are the command's own.
process.chdir(USER_FOLDER);
await import("../bin/dfs.js");
