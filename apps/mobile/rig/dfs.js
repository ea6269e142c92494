// `dfs` over the phone's adapters. docs/phone.md has the flags that make Node more like a phone.
import { pathToFileURL } from "node:url";
import { cached } from "../../../bin/build-cache.js";

const command = await cached("phone-rig", async (folder) => {
  const { bundleRig } = await import("./bundle.js");
  return bundleRig("main.ts", folder);
});
await import(pathToFileURL(command).href);
