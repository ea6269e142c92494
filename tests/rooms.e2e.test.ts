import { existsSync } from "node:fs";
import { join } from "node:path";
import { expect } from "vitest";
import { COMMAND, PHONE_RIG } from "./support/device.ts";
import { dropWithFailure } from "./support/failed-drop.ts";
import { hashTree, MIB, makeFile, makeTree } from "./support/files.ts";
import { canMakeDisks, canMakeNetworks } from "./support/machine.ts";
import { test } from "./support/test.ts";
import { until } from "./support/until.ts";

const SAVED = { event: "status", status: "completed", direction: "in" };

const linkOf = async (run) => (await run.next({ event: "link" })).url;
const inRoom = (device, ...args) => device.run(["room", ...args, "--out", device.inbox]);

/** Each device gets a folder of its own to drop, and knows what it must end with. */
async function withFolders(lab, devices, size) {
  const root = lab.folder();
  for (const { name } of devices) {
    await makeTree(join(root, name), { "film.mp4": size, "notes/ñ🙂.txt": name, empty: null });
  }
  const all = Object.entries(await hashTree(root));
  return devices.map((device) => ({
    device,
    path: join(root, device.name),
    expected: Object.fromEntries(all.filter(([path]) => !path.startsWith(device.name))),
  }));
}

const PROGRAMS = { computer: COMMAND, "phone rig": PHONE_RIG };

test.for(Object.keys(PROGRAMS))(
  "in a room hosted on a %s, everyone ends with everything, and members exit 0 when it closes",
  async (kind, { lab }) => {
    const devices = [
      lab.device("Host", { program: PROGRAMS[kind] }),
      lab.device("Kitchen laptop"),
      lab.device("Blue phone", { program: PHONE_RIG }),
    ];
    const parties = await withFolders(lab, devices, 3 * MIB);
    const [host, laptop, phone] = parties;
    const hosting = inRoom(host.device, "host", host.path);
    const link = await linkOf(hosting);
    const members = [
      inRoom(laptop.device, "join", "-", laptop.path),
      inRoom(phone.device, "join", link, phone.path),
    ];
    members[0].answer(`\ufeff${link.slice(0, 72)}\r\n${link.slice(72)}\r`);

    for (const run of [hosting, ...members]) {
      await run.next(SAVED);
      await run.next(SAVED);
    }
    expect(await hosting.kill("SIGINT")).toBe(0);
    for (const member of members) await member.succeeded();
    for (const { device, expected } of parties) {
      expect(await hashTree(device.inbox)).toEqual(expected);
    }
  },
);

test.skipIf(!canMakeNetworks).for(Object.keys(PROGRAMS))(
  "a room on a %s whose host and members keep being killed loses and repeats nothing",
  async (kind, { lab }) => {
    const network = lab.network();
    const devices = ["Host", "Kitchen laptop", "Study computer"].map((name, at) => {
      const host = network.addHost();
      host.shape(200);
      return lab.device(name, { host, program: at === 0 ? PROGRAMS[kind] : COMMAND });
    });
    const parties = await withFolders(lab, devices, 48 * MIB);
    const runs = [inRoom(devices[0], "host", parties[0].path)];
    const link = await linkOf(runs[0]);
    const start = (at) =>
      inRoom(devices[at], ...(at === 0 ? ["host"] : ["join", link]), parties[at].path);
    runs.push(start(1), start(2));
    for (const member of runs.slice(1)) await member.next({ event: "joined" });

    const isWhole = ({ device, expected }) =>
      Object.keys(expected).every((path) => existsSync(join(device.inbox, path)));
    for (const at of [0, 1, 2, 0, 2, 1]) {
      const isMoving = () => runs[at].all({ event: "progress" }).length > 1;
      await until(() => isMoving() || isWhole(parties[at]), "progress");
      await runs[at].kill();
      runs[at] = start(at);
    }

    expect(await linkOf(runs[0])).toBe(link);
    for (const member of runs.slice(1)) await member.next({ event: "joined" });
    await until(() => parties.every(isWhole), "every file to arrive", 120_000);
    await runs[0].kill("SIGINT");
    for (const member of runs.slice(1)) await member.succeeded();
    for (const { device, expected } of parties) {
      expect(await hashTree(device.inbox)).toEqual(expected);
    }
  },
);

test.skipIf(!canMakeNetworks)(
  "a member of a room that closes early exits 0, and says what it did not save or send",
  async ({ lab }) => {
    const network = lab.network();
    const devices = ["Host", "Kitchen laptop"].map((name) => {
      const host = network.addHost();
      host.shape(20);
      return lab.device(name, { host });
    });
    const [host, laptop] = await withFolders(lab, devices, 64 * MIB);
    const hosting = inRoom(host.device, "host", host.path);
    const joining = inRoom(laptop.device, "join", await linkOf(hosting), laptop.path);
    await joining.next({ event: "drop", mine: true });
    await joining.next({ event: "status", status: "active", direction: "in" });
    await hosting.kill("SIGINT");
    await joining.succeeded();
    expect(joining.all({ event: "room", status: "ended" })).toMatchObject([
      { error: "room-closed", unsaved: 1, unsent: 1 },
    ]);
    await joining.printed(/Not sent in full:\s+"Kitchen laptop".*Not saved in full:\s+"Host"/s);
    expect(Object.keys(await hashTree(laptop.device.inbox))).not.toContain("Host/film.mp4");
  },
);

test("everyone is told of an item that failed at its sender, also in the closing list", async ({
  lab,
}) => {
  const hosting = inRoom(lab.device("Host"), "host");
  const link = await linkOf(hosting);
  const sending = await dropWithFailure(lab, link);
  const saving = inRoom(lab.device("Study computer"), "join", link);
  await saving.next(SAVED);
  for (const run of [hosting, sending, saving]) {
    await run.printed(/1 item of "trip" .* never arrived/);
    await run.next({ event: "drop", status: "ready", failedCount: 1 });
  }
  await hosting.kill("SIGINT");
  expect(await saving.next({ event: "room", status: "ended" })).toMatchObject({ unsaved: 1 });
  await saving.printed(/Not saved in full:\s+"trip" .* from Hall computer.*: 1 item never arrived/);
  await sending.printed(/Not sent in full:\s+"trip" .*: 1 item never arrived/);
});

test.for([["room", "host"], ["share"]])(
  "dfs %s and its member show a text as text, and harmless",
  async (command, { lab }) => {
    const start = (name, args, text) => {
      const device = lab.device(name);
      return device.run([...args, "--text", text, "--out", device.inbox], { json: false });
    };
    const hosting = start("Host", command, "Gate 4\n\x1b[2Jat noon");
    const [link] = await hosting.printed(/http:\S+#\S+/);
    const joining = start("Guest", ["room", "join", link], "Gate 5\n\x1b[2Jat noon");
    for (const [run, sender] of [
      [joining, "Host"],
      [hosting, "Guest"],
    ]) {
      await run.printed(/^Gate \d\n\ufffd\[2Jat noon$/m);
      await run.printed(new RegExp(`^Text from ${sender}.*:$`, "m"));
      for (const who of ["You", sender]) {
        const [line] = await run.printed(new RegExp(`^${who}.* shared .*`, "m"));
        expect(line).toMatch(/ shared a text \(18 B\)$/);
      }
      expect(run.stdout + run.stderr).not.toContain("\x1b");
    }
  },
);

test("dfs share draws its code, and a later session honours no earlier key", async ({ lab }) => {
  const host = lab.device("Kitchen laptop");
  const guest = lab.device("Study computer");
  const first = host.run(["share", "--text", "first", "--out", host.inbox], { json: false });
  const [link, port] = await first.printed(/http:\/\/127\.0\.0\.1:(\d+)\/#\S+/);
  await first.printed(/^[█▀▄ ]{30,}$/m);
  await first.kill();

  const second = host.run(["share", "--text", "second", "--out", host.inbox, "--port", port]);
  const current = await linkOf(second);
  const wrongKey = current.slice(0, -8) + (current.endsWith("AAAAAAAA") ? "B" : "A").repeat(8);
  for (const [bad, error, code] of [
    [link, "room-closed", 1],
    [wrongKey, "bad-key", 1],
    [current.slice(0, -8), "bad-link", 2],
  ]) {
    const refused = inRoom(guest, "join", bad);
    expect(await refused.exited).toBe(code);
    expect(refused.all({ event: "error" })).toMatchObject([{ error }]);
  }
  const joined = inRoom(guest, "join", current);
  await joined.next({ event: "text", text: "second" });
  await second.kill("SIGINT");
  await joined.succeeded();
  expect(Object.keys(await hashTree(guest.inbox))).toEqual(["Text.txt"]);
});

test("a typed address asks for the same code on both sides", async ({ lab }) => {
  const hosting = inRoom(lab.device("Kitchen laptop"), "host", "--text", "hello");
  const { address } = await hosting.next({ event: "link" });
  const joining = inRoom(lab.device("Study computer"), "join", address);
  const codes = await Promise.all([hosting, joining].map((run) => run.next({ event: "code" })));
  expect(codes[0].code).toBe(codes[1].code);
  for (const run of [hosting, joining]) run.answer("y");
  expect(await joining.next({ event: "text" })).toMatchObject({ text: "hello" });
});

test.skipIf(!canMakeDisks)("a drop too big for the host's disk is refused", async ({ lab }) => {
  const host = lab.device("Kitchen laptop", { inbox: join(lab.disk(4 * MIB).path, "inbox") });
  const link = await linkOf(inRoom(host, "host"));
  const film = await makeFile(join(lab.folder(), "film.mp4"), 8 * MIB);
  const joining = inRoom(lab.device("Study computer"), "join", link, film);
  await joining.next({ event: "status", status: "declined", error: "no-space" });
  await joining.printed(/Not enough storage/);
  expect(await hashTree(host.inbox)).toEqual({});
});
