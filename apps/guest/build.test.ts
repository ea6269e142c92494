import { createHash } from "node:crypto";
import { gunzipSync } from "node:zlib";
import { base64 } from "@scure/base";
import { expect, it } from "vitest";
import { buildGuestPage } from "./build.js";
import { unpackPage } from "./src/packed-page";

const page = unpackPage(JSON.parse(JSON.stringify(await buildGuestPage())), base64);
const html = gunzipSync(page.gzipped).toString();

it("stays under 150 KB gzipped", () => {
  expect(page.gzipped.length).toBeLessThan(150_000);
});

it("names the hash of each inline script and style, and loads nothing else", () => {
  const hashesOf = (tag) =>
    [...html.matchAll(new RegExp(`<${tag}>(.*?)</${tag}>`, "gs"))].map(([, text]) =>
      createHash("sha256").update(text).digest("base64"),
    );
  expect(hashesOf("script")).toEqual(page.scriptHashes);
  expect(hashesOf("style")).toEqual(page.styleHashes);
  expect(html.replace(/<script>.*<\/script>/s, "")).not.toMatch(/(src|href)="(?!data:)|url\(/);
});
