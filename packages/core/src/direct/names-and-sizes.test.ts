import { expect, test } from "vitest";
import { bytesOf, hashesIn, MIB, sha256, twoDevices } from "../testing/scene";

/** Sends files, given by path, and returns what is in the receiver's inbox. */
async function deliver({ sender, receiver }, files, picks = Object.keys(files)) {
  for (const [path, content] of Object.entries(files)) sender.disk.put(path, content);
  await sender.send(receiver, ...picks);
  expect((await sender.ended()).status).toBe("completed");
  await receiver.ended();
  return hashesIn(receiver);
}

const hashed = (files) =>
  Object.fromEntries(Object.entries(files).map(([path, content]) => [path, sha256(content)]));

test("odd names arrive, and the receiver sees which ones its disk changed", async () => {
  const scene = await twoDevices();
  scene.receiver.disk.rules = { style: "windows", maxBytes: 255 };
  const names = ["a:b?.txt", "<x>.txt", "ñ🙂.png", "CON", "aux.txt", "d./x"];
  await deliver(scene, Object.fromEntries(names.map((name) => [`/f/${name}`, name])), ["/f"]);
  const items = await scene.receiver.api.transfers.items(scene.receiver.transfers[0].id);
  expect(Object.fromEntries(items.map((item) => [item.relativePath, item.savedAs]))).toEqual({
    "f/a:b?.txt": "f/a_b_.txt",
    "f/<x>.txt": "f/_x_.txt",
    "f/ñ🙂.png": "f/ñ🙂.png",
    "f/CON": "f/CON_",
    "f/aux.txt": "f/aux_.txt",
    "f/d./x": "f/d_/x",
  });
});

test("names that a disk shortens to the same are both kept", async () => {
  const scene = await twoDevices();
  scene.receiver.disk.rules = { style: "posix", maxBytes: 40 };
  const long = "é".repeat(30);
  expect(await deliver(scene, { [`/${long}1.jpg`]: "1", [`/${long}2.jpg`]: "2" })).toEqual(
    hashed({ [`${"é".repeat(18)}.jpg`]: "1", [`${"é".repeat(16)} (1).jpg`]: "2" }),
  );
});

test("names that differ only in case or Unicode form are all kept on a folding disk", async () => {
  const scene = await twoDevices();
  scene.receiver.disk.foldsNames = true;
  const files = {
    "/f/A": "1",
    "/f/a": "2",
    "/f/\u00e9": "3",
    "/f/e\u0301": "4",
    "/f/X": "5",
    "/f/x/y": "6",
  };
  const arrived = await deliver(scene, files, ["/f"]);
  expect(Object.values(arrived).sort()).toEqual(Object.values(files).map(sha256).sort());
});

test("three files of one name get suffixes in order", async () => {
  const files = { "/1/clip.mp4": bytesOf(2 * MIB), "/2/clip.mp4": "two", "/3/clip.mp4": "three" };
  const [one, two, three] = Object.values(files);
  expect(await deliver(await twoDevices(), files)).toEqual(
    hashed({ "clip.mp4": one, "clip (1).mp4": two, "clip (2).mp4": three }),
  );
});

test("a folder sent twice, and two folders of one name, each arrive whole", async () => {
  const scene = await twoDevices();
  await deliver(scene, { "/a/Trip/x": "1" }, ["/a/Trip"]);
  await deliver(scene, {}, ["/a/Trip"]);
  expect(hashesIn(scene.receiver)).toEqual(hashed({ "Trip/x": "1", "Trip (1)/x": "1" }));
  const arrived = await deliver(scene, { "/a/Day/x": "2", "/b/Day/x": "3" }, ["/a/Day", "/b/Day"]);
  expect(arrived).toMatchObject(hashed({ "Day/x": "2", "Day (1)/x": "3" }));
});

test("a link in the inbox is neither followed nor replaced", async () => {
  const scene = await twoDevices();
  for (const name of ["Trip", "a"])
    scene.receiver.disk.put(`/inbox/${name}`, "", { kind: "other" });
  expect(await deliver(scene, { "/Trip/x": "1", "/a": "2" }, ["/Trip", "/a"])).toEqual(
    hashed({ "Trip (1)/x": "1", "a (1)": "2" }),
  );
});

test("a folder named like the staging folder arrives beside it", async () => {
  expect(await deliver(await twoDevices(), { "/.dfs-staging/x": "1" }, ["/.dfs-staging"])).toEqual(
    hashed({ ".dfs-staging (1)/x": "1" }),
  );
});

test("the sender is told of links and unreadable folders that are left out", async () => {
  const { sender, clock } = await twoDevices();
  sender.disk.put("/f/link", "", { kind: "other" });
  sender.disk.put("/f/locked/secret", "x");
  sender.disk.put("/f/fine", "x");
  sender.disk.node("/f/locked").isUnreadable = true;
  expect(await clock.run(sender.api.drafts.inspect({ uri: "/f", name: "f" }))).toEqual({
    itemCount: 1,
    totalBytes: 1,
    skipped: [
      { path: "f/link", reason: "link-or-special" },
      { path: "f/locked", reason: "unreadable" },
    ],
  });
});

test("the private folder does not go along with a folder above it", async () => {
  const { sender, clock } = await twoDevices();
  sender.engine.context.platform.folders.vault = "/home/data/vault";
  for (const path of ["/home/data/vault/secret", "/home/fine"]) sender.disk.put(path, "x");
  const inspect = (uri) => clock.run(sender.api.drafts.inspect({ uri, name: "home" }));
  expect(await inspect("/home")).toMatchObject({
    totalBytes: 1,
    skipped: [{ path: "home/data/vault" }],
  });
  await expect(inspect("/home/data/vault")).rejects.toThrow("locked");
});

test("a pick arrives under its display name and date, not its uri's", async () => {
  const scene = await twoDevices();
  const pick = { uri: "/document/1234", name: "a.pdf", modifiedAt: Date.UTC(2020, 1, 1) };
  expect(await deliver(scene, { [pick.uri]: "pdf" }, [pick])).toEqual(hashed({ "a.pdf": "pdf" }));
  expect(scene.receiver.disk.node("/inbox/a.pdf").modifiedAt).toBe(pick.modifiedAt);
});

test("sizes around a chunk all arrive", async () => {
  const scene = await twoDevices();
  const sizes = [0, 1, MIB - 1, MIB, MIB + 1];
  const files = Object.fromEntries(sizes.map((size) => [`/s/${size}`, bytesOf(size)]));
  expect(await deliver(scene, files)).toEqual(hashesIn(scene.sender, "/s"));
});

test("an offer of no bytes, and empty folders, arrive", async () => {
  const scene = await twoDevices();
  scene.sender.disk.putFolder("/lone");
  scene.sender.disk.putFolder("/nested/inner");
  await deliver(scene, {}, ["/lone", "/nested"]);
  expect(await deliver(scene, { "/empty": "" })).toEqual(hashed({ empty: "" }));
  for (const path of ["lone", "nested/inner"]) {
    expect(scene.receiver.disk.node(`/inbox/${path}`).kind).toBe("folder");
  }
});

test("a file from 2001 keeps its date, on disk and in Files", async () => {
  const scene = await twoDevices();
  const modifiedAt = Date.UTC(2001, 8, 9);
  scene.sender.disk.put("/old.txt", "x", { modifiedAt });
  await deliver(scene, {}, ["/old.txt"]);
  expect(scene.receiver.disk.node("/inbox/old.txt").modifiedAt).toBe(modifiedAt);
  const rows = scene.receiver.storage.connection.prepare("select * from received_files").all();
  expect(rows).toMatchObject([{ modified_at: modifiedAt }]);
});

test.each(["IMG_1.HEIC", "IMG_1.MOV"])(
  "a live photo stays a pair when %s is taken",
  async (taken) => {
    const scene = await twoDevices();
    scene.receiver.disk.put(`/inbox/${taken}`, "older");
    expect(
      await deliver(scene, { "/p/IMG_1.MOV": bytesOf(3 * MIB), "/p/IMG_1.HEIC": "still" }),
    ).toEqual(
      hashed({ [taken]: "older", "IMG_1 (1).HEIC": "still", "IMG_1 (1).MOV": bytesOf(3 * MIB) }),
    );
    const query = "select * from received_files order by name";
    const [still, clip] = scene.receiver.storage.connection.prepare(query).all();
    expect(clip.still_id).toBe(still.id);
  },
);

test("the offer goes out before any file is opened", async () => {
  const { sender, receiver, clock } = await twoDevices();
  const operations = [];
  sender.disk.put("/big", bytesOf(MIB));
  sender.disk.onOperation = (name) => operations.push(name);
  receiver.answer = ({ kind }) => kind === "code" || undefined;
  await sender.send(receiver, "/big");
  await clock.until(() => receiver.questions[0]?.kind === "offer", 1000);
  expect(operations).toEqual(["stat"]);
});

test("15,000 small files cost the same work throughout, and Cancel is heard at once", async () => {
  const { sender, receiver, clock } = await twoDevices();
  const kibibyte = bytesOf(1024);
  for (let at = 0; at < 15_000; at++) sender.disk.put(`/many/${at}`, kibibyte);
  let operations = 0;
  receiver.disk.onOperation = () => operations++;
  const { id } = await sender.send(receiver, "/many");
  await clock.until(() => receiver.events.at(-1).transfer?.status === "active");
  const { row } = receiver.engine.context.ledger.runningRecord(receiver.transfers[0].id);
  const operationsUpTo = async (count) => {
    await clock.until(() => row.doneCount >= count);
    return operations / row.doneCount;
  };
  const early = await operationsUpTo(2000);
  expect(await operationsUpTo(12_500)).toBeLessThanOrEqual(early);

  await clock.run(sender.api.transfers.cancel(id), 10);
  expect(sender.transfers[0].status).toBe("cancelled");
  await clock.until(() => receiver.transfers[0].status === "cancelled", 200);
});
