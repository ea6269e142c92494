import { join, resolve } from "node:path";
import { CommandError, EXIT } from "@dfs/computer/cli/exit";
import { runCli } from "@dfs/computer/cli/run-cli";
import { switchOn } from "./boot";
import { reportHolds } from "./holds";

const { DFS_RIG_OS, DFS_RIG_SOCKETS, DFS_RIG_HOLDS } = process.env;

process.exit(
  await runCli(process.argv.slice(2), async ({ data, inbox, bind, repair }) => {
    if (!data)
      throw new CommandError(EXIT.usage, "The phone rig needs a folder.", "Add --data DIR.");
    switchOn({
      os: DFS_RIG_OS === "ios" ? "ios" : "android",
      home: join(resolve(data), "phone"),
      bind,
    });
    const { createPhonePlatform } = await import("../src/platform/ports/phone-platform");
    if (repair) await (await import("../src/platform/ports/database")).repairDatabase();
    const platform = createPhonePlatform();
    if (inbox) platform.folders.inbox = resolve(inbox);
    if (DFS_RIG_SOCKETS === "stock")
      platform.sockets = (await import("./stock-sockets")).stockSockets;
    if (DFS_RIG_HOLDS) await reportHolds();
    return { ...platform, close: async () => {} };
  }),
);
