import { once } from "node:events";
import fs from "node:fs";
import { get } from "node:http";
import { join } from "node:path";
import { createApp } from "@dfs/core/app";
import { Failure } from "@dfs/core/failure";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { WebSocket } from "ws";
import { createNodePlatform } from "../platform/node-platform";
import { tempFolder } from "../testing/temp-folder";
import { connectWindow } from "./client";
import { isHarmless } from "./system-opener";
import { startWindowServer } from "./window-server";

async function startWindow() {
  const [data, inbox, screens, folder] = [tempFolder(), tempFolder(), tempFolder(), tempFolder()];
  fs.writeFileSync(join(screens, "index.html"), "<p>The screens</p>");
  const platform = await createNodePlatform({ data, inbox, bind: "127.0.0.1" });
  const guestPage = { gzipped: new Uint8Array(), scriptHashes: [], styleHashes: [] };
  const app = await createApp(platform, { guestPage });
  const server = await startWindowServer({ app, platform, screens });
  onTestFinished(async () => {
    await server.close();
    await app.stop();
    await platform.close();
  });
  const url = new URL(server.url);
  const put = (name, text = name) => {
    fs.writeFileSync(join(folder, name), text);
    return join(folder, name);
  };
  return { app, server, platform, url, folder, put, token: url.hash.replace("#token=", "") };
}

/** The page's own client, with just enough of a browser around it. */
function openPage(address, storage = new Map()) {
  const location = new URL(address);
  vi.stubGlobal("location", location);
  vi.stubGlobal("addEventListener", () => {});
  vi.stubGlobal("history", { replaceState: () => Object.assign(location, { hash: "" }) });
  vi.stubGlobal("localStorage", {
    getItem: (key) => storage.get(key),
    setItem: (key, value) => storage.set(key, value),
  });
  return { ...connectWindow(), location, storage };
}

async function statusOf(url, path, headers = {}) {
  const [response] = await once(
    get({ host: url.hostname, port: url.port, path, headers }),
    "response",
  );
  response.resume();
  return response.statusCode;
}

async function refusalOf(url, query, headers) {
  const [error] = await once(
    new WebSocket(`ws://${url.host}/_dfs/rpc${query}`, { headers }),
    "error",
  );
  return error.message;
}

describe("guards", () => {
  it("refuses a missing or wrong token", async () => {
    const { url, put } = await startWindow();
    for (const query of ["?", "?token=wrong&key=wrong&ticket=wrong"]) {
      for (const route of ["check", "stage", "file", "launch"]) {
        expect(await statusOf(url, `/_dfs/${route}${query}&path=${put("a.txt")}`)).toBe(401);
      }
      expect(await refusalOf(url, query)).toContain("401");
    }
    const page = openPage(url.origin);
    await expect(page.api.devices.nearby()).rejects.toMatchObject({ code: "connection-lost" });
    expect(page.connection.state()).toBe("refused");
  });

  it.each([
    { Origin: "http://other.example" },
    { Origin: "http://127.0.0.1:1" },
    { Origin: "null" },
    { Host: "other.example" },
  ])("refuses %j, even with the token", async (headers) => {
    const { url, token } = await startWindow();
    expect(await statusOf(url, `/_dfs/check?token=${token}`)).toBe(204);
    expect(await statusOf(url, `/_dfs/check?token=${token}`, headers)).toBe(403);
    expect(await statusOf(url, "/", headers)).toBe(403);
    expect(await refusalOf(url, `?token=${token}`, headers)).toContain("403");
  });

  it("hands the token to the browser that it opens, once", async () => {
    const { server, url } = await startWindow();
    const launch = () => fetch(server.launchUrl, { redirect: "manual" });
    expect((await launch()).headers.get("location")).toBe(`/${url.hash}`);
    expect((await launch()).status).toBe(401);
  });

  it("serves the screens for any route, under a policy, and nothing beside them", async () => {
    const { url } = await startWindow();
    const page = await fetch(`${url.origin}/transfer/1`, { headers: { Accept: "text/html" } });
    expect(await page.text()).toBe("<p>The screens</p>");
    expect(page.headers.get("content-security-policy")).toContain("script-src 'self';");
    expect(await statusOf(url, "/missing.js")).toBe(404);
    expect(await statusOf(url, "/..%2f")).toBe(404);
  });

  it("opens one file with one address", async () => {
    const { url, put, token } = await startWindow();
    const address = new URL(openPage(url).fileUrl(put("a.txt")));
    expect(address.href).not.toContain(token);
    address.searchParams.set("path", put("b.txt"));
    expect((await fetch(address)).status).toBe(401);
  });

  it.each([
    ["page.html", "text/plain; charset=utf-8"],
    ["drawing.svg", "image/svg+xml"],
    ["code.js", "text/plain; charset=utf-8"],
  ])("lets %s run no script", async (name, type) => {
    const { url, put } = await startWindow();
    const { headers } = await fetch(openPage(url).fileUrl(put(name)));
    expect(headers.get("content-type")).toBe(type);
    expect(headers.get("content-security-policy")).toMatch(/^sandbox;/);
    expect(headers.get("x-content-type-options")).toBe("nosniff");
  });

  it("shows a private file only while the folder is open", async () => {
    const { url, put, platform } = await startWindow();
    const { api, desktop, fileUrl } = openPage(url);
    await api.tools.keep({ uri: put("photo.png"), name: "photo.png" });
    const [{ id }] = (await api.files.list({}, { offset: 0, limit: 1 })).files;
    await api.vault.setPasscode("123456");
    await api.vault.unlock("123456");
    await api.vault.moveIn(id);
    const address = fileUrl((await api.files.get(id)).uri);
    expect((await fetch(address)).headers.get("content-type")).toBe("image/png");

    await api.vault.lock();
    expect((await fetch(address)).status).toBe(403);
    await expect(desktop.browse(platform.folders.vault)).rejects.toMatchObject({ code: "locked" });
  });

  it("opens only what cannot run", async () => {
    const { put, folder } = await startWindow();
    const harmless = (path) => isHarmless(path, fs.statSync(path));
    fs.mkdirSync(join(folder, "Tool.app"));
    expect([put("a.JPG"), put("a.pdf"), folder].every(harmless)).toBe(true);
    const programs = ["a.jpg.exe", "a.sh", "a.desktop", "a.lnk", "a.html", "a"].map((it) =>
      put(it),
    );
    expect([...programs, join(folder, "Tool.app")].filter(harmless)).toEqual([]);
  });
});

describe("the client", () => {
  it("takes the token out of the address, and keeps it for a reload", async () => {
    const { url } = await startWindow();
    const first = openPage(url);
    expect(first.location.href).toBe(`${url.origin}/`);
    const reloaded = openPage(first.location, first.storage);
    expect(await reloaded.api.transfers.history(undefined)).toEqual([]);
    expect(reloaded.connection.state()).toBe("connected");
  });

  it("carries failures with their codes, and events", async () => {
    const { url, put } = await startWindow();
    const { api, subscribe } = openPage(url);
    const events = [];
    subscribe((event) => events.push(event.type));
    const failure = await api.devices.renameSelf("").catch((error) => error);
    expect(failure).toBeInstanceOf(Failure);
    expect(failure.code).toBe("bad-name");
    await expect(api.devices.constructor()).rejects.toMatchObject({ code: "not-found" });
    await api.tools.keep({ uri: put("a.txt"), name: "a.txt" });
    await vi.waitFor(() => expect(events).toContain("files-changed"), 20_000);
  });

  it("browses folders first, by a path as people paste it", async () => {
    const { url, put, folder } = await startWindow();
    const { desktop } = openPage(url);
    for (const name of ["b10.txt", "b9.txt", ".hidden"]) put(name);
    fs.mkdirSync(join(folder, "z"));
    const listing = await desktop.browse(` "${join(folder, "b9.txt")}" `);
    expect(listing.entries.map(({ name }) => name)).toEqual(["z", ".hidden", "b9.txt", "b10.txt"]);
    expect(listing.trail.at(-1).path).toBe(folder);
    expect((await desktop.browse("~")).path).toBe(
      fs.realpathSync((await desktop.places())[0].path),
    );
    await expect(desktop.browse(join(folder, "none"))).rejects.toMatchObject({
      code: "source-missing",
    });
  });

  it("serves ranges of a file with an awkward name", async () => {
    const { url, put } = await startWindow();
    const address = openPage(url).fileUrl(put(".50% #1 ñ.mp4", "0123456789"));
    const response = await fetch(address, { headers: { Range: "bytes=2-4" } });
    expect([response.status, await response.text()]).toEqual([206, "234"]);
  });

  it("stages dropped files and trees, and leaves nothing of a refused drop", async () => {
    const { url, platform } = await startWindow();
    const { stage, api } = openPage(url);
    const file = (text) => new File([text], "", { lastModified: 1_000_000 });
    const picks = await stage([
      { path: "a.txt", file: file("one") },
      { path: "a.txt", file: file("two") },
      { path: "Trip/day/b.txt", file: file("three") },
      { path: "Trip/empty", file: null },
    ]);
    expect(picks.map(({ name }) => name)).toEqual(["a.txt", "a.txt", "Trip"]);
    expect(fs.readFileSync(picks[1].uri, "utf8")).toBe("two");
    expect(fs.statSync(join(picks[2].uri, "day/b.txt")).mtimeMs).toBe(1_000_000);
    expect(await api.drafts.inspect(picks[2])).toMatchObject({ itemCount: 2, totalBytes: 5 });
    await api.drafts.release(picks);

    const unsafe = [
      { path: "fine.txt", file: file("") },
      { path: "Trip/../../c.txt", file: file("") },
    ];
    await expect(stage(unsafe)).rejects.toMatchObject({ code: "unsafe-path" });
    expect(fs.readdirSync(platform.folders.scratch)).toEqual([]);
  });
});
