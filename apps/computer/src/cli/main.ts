import { runCli } from "./run-cli";

process.exit(
  await runCli(process.argv.slice(2), async (options) => {
    const { createNodePlatform } = await import("../platform/node-platform");
    return createNodePlatform(options);
  }),
);
