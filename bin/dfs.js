#!/usr/bin/env node
import module from "node:module";
import { cached } from "./build-cache.js";

const require = module.createRequire(import.meta.url);

const command = await cached("command", async (folder) => {
  const { bundleCommand } = await import("./bundle-command.js");
  return bundleCommand(folder);
});
// Node 22 and later can keep compiled code between runs.
Reflect.get(
  module,
  "enableCompileCache",
)?.(require("node:path").join(command, "..", "..", "compiled"));
await import(require("node:url").pathToFileURL(command).href);
