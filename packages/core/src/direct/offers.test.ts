import { expect, test } from "vitest";
import { LIMITS } from "../limits";
import { bytesOf, hashesIn, MIB, twoDevices } from "../testing/scene";

const onlyCodes = ({ kind }) => kind === "code" || undefined;

test("an offer expires after 60 s, and can be made again", async () => {
  const { sender, receiver, clock } = await twoDevices();
  receiver.answer = onlyCodes;
  const { id } = await sender.send(receiver, { text: "hello" });
  await clock.advance(59_000);
  expect(receiver.questions).toMatchObject([{ kind: "offer", itemCount: 1, totalBytes: 5 }]);
  expect(await sender.ended(2000)).toMatchObject({
    status: "declined",
    errorCode: "offer-expired",
  });
  expect(receiver.questions).toEqual([]);
  receiver.answer = () => true;
  await clock.run(sender.api.transfers.retry(id));
  expect((await sender.ended()).status).toBe("completed");
});

test("a code and an offer outlive their connections", async () => {
  const { sender, receiver, clock } = await twoDevices();
  receiver.answer = () => undefined;
  await sender.send(receiver, { text: "hello" });
  for (const kind of ["code", "offer"]) {
    await clock.until(() => receiver.questions[0]?.kind === kind);
    const [question] = receiver.questions;
    receiver.station.isUp = false;
    await clock.advance(20_000);
    receiver.station.isUp = true;
    await clock.advance(5000);
    expect(receiver.questions).toEqual([question]);
    await receiver.api.questions.answer(question.id, true);
  }
  expect((await sender.ended()).status).toBe("completed");
});

test("cancelling takes the offer off the receiver's screen", async () => {
  const { sender, receiver, clock } = await twoDevices();
  receiver.answer = onlyCodes;
  const { id } = await sender.send(receiver, { text: "hello" });
  await clock.until(() => receiver.questions[0]?.kind === "offer");
  await clock.run(sender.api.transfers.cancel(id));
  expect((await receiver.ended(100)).status).toBe("cancelled");
  expect(receiver.questions).toEqual([]);
});

test("two senders, and a send the other way, are all served at once", async () => {
  const { world, sender, receiver, clock } = await twoDevices();
  const third = await world.addDevice("Green phone").boot();
  await clock.advance(500);
  for (const [from, to] of [
    [sender, receiver],
    [third, receiver],
    [sender, receiver],
    [receiver, sender],
  ]) {
    const path = `/${from.transfers.length} ${from.name}/same.bin`;
    from.disk.put(path, bytesOf(5 * MIB, path));
    await from.send(to, path);
  }
  await clock.advance(3000);
  expect(receiver.transfers.map(({ status }) => status)).toEqual(Array(4).fill("completed"));
  expect(new Set(Object.values(hashesIn(receiver))).size).toBe(3);
});

test("a trusted device still asks; a paired one does not, unless one-tap is off", async () => {
  const { sender, receiver, clock } = await twoDevices();
  let asked = 0;
  receiver.answer = ({ kind }) => {
    if (kind === "offer") asked++;
    return true;
  };
  const askedAfterSend = async () => {
    await sender.send(receiver, { text: "hello" });
    expect((await sender.ended()).status).toBe("completed");
    return asked;
  };
  expect([await askedAfterSend(), await askedAfterSend()]).toEqual([1, 2]);
  await clock.run(sender.api.devices.pair(receiver.id));
  expect(await askedAfterSend()).toBe(2);
  await receiver.api.devices.setOneTap(sender.id, false);
  expect(await askedAfterSend()).toBe(3);
});

test("a refused pairing pairs neither side", async () => {
  const { sender, receiver, clock } = await twoDevices();
  receiver.answer = ({ kind }) => kind === "code";
  await expect(clock.run(sender.api.devices.pair(receiver.id))).rejects.toThrow("declined");
  for (const end of [sender, receiver]) {
    expect((await end.api.devices.nearby()).devices).toMatchObject([
      { trusted: true, paired: false },
    ]);
  }
});

test("a device that cannot be reached fails at once", async () => {
  const { sender, receiver } = await twoDevices();
  receiver.station.isUp = false;
  await sender.send(receiver, { text: "hello" });
  expect(await sender.ended(4000)).toMatchObject({ errorCode: "unreachable", canRetry: true });
});

test("offers past the limit for one device are refused, and the others wait", async () => {
  const { sender, receiver, clock } = await twoDevices();
  await sender.send(receiver, { text: "first" });
  await sender.ended();
  receiver.answer = () => undefined;
  for (let at = 0; at <= LIMITS.openOffersPerDevice; at++) {
    await sender.send(receiver, { text: `${at}` });
    await clock.advance(20);
  }
  expect(await sender.ended(100)).toMatchObject({ status: "failed", errorCode: "busy" });
  expect(receiver.questions).toHaveLength(LIMITS.openOffersPerDevice);
});

test("a text past the limit, a missing file and an empty selection are refused by name", async () => {
  const { sender, receiver } = await twoDevices();
  const text = "é".repeat(LIMITS.textBytes / 2 + 1);
  await expect(sender.send(receiver, { text })).rejects.toThrow("text-too-long");
  await expect(sender.send(receiver, "/gone.jpg")).rejects.toThrow("source-missing: gone.jpg");
  await expect(sender.send(receiver)).rejects.toThrow("nothing-to-send");
  expect(sender.transfers).toEqual([]);
});
