import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { expect, it } from "vitest";

const ROOT = fileURLToPath(new URL("../../..", import.meta.url));
const ON_THE_PHONE = ["apps/mobile/src", "packages/core/src", "packages/view/src"];
const NOT_SHIPPED = /\.(test|spec|web|d)\.|(testing|contracts)\//;

/** Node has these, and so the rig does. React Native 0.88's Hermes does not. */
const MISSING =
  /\.toSorted\(|Array\.fromAsync|Uint8Array\.from(Base64|Hex)|\bBuffer\.|\bcrypto\.(getRandomValues|randomUUID|subtle)\b/;

it("uses nothing on the phone that Hermes lacks", () => {
  const sources = ON_THE_PHONE.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true }).map((name) => join(folder, name)),
  ).filter((path) => /\.tsx?$/.test(path) && !NOT_SHIPPED.test(path));
  expect(sources.length).toBeGreaterThan(100);
  expect(sources.filter((path) => MISSING.test(readFileSync(join(ROOT, path), "utf8")))).toEqual(
    [],
  );
});
