import * as format from "@dfs/view/format";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Burnt from "burnt";
import { openApp, setUpScene, tap } from "@/testing/phone";

const scene = setUpScene();

async function offer(...picks) {
  const { api } = scene.laptop;
  const { self } = await scene.app.api.devices.nearby();
  const draft = await api.drafts.create(picks);
  return api.transfers.send(draft.id, self.id);
}

const file = (name) => {
  scene.laptop.disk.put(`/${name}`, name);
  return { uri: `/${name}`, name };
};

test("offers queue up, each with its countdown, and an unanswered one expires", async () => {
  await openApp();
  await screen.findByText("Kitchen laptop");
  await offer(file("first.txt"));
  await tap("Codes match");
  await screen.findByText("first.txt");
  await offer(file("second.txt"));
  await screen.findByText("1 more is waiting");
  expect(screen.getByText(/ left$/)).toBeVisible();

  await tap("Decline");
  await screen.findByText("second.txt");
  await scene.world.clock.advance(61_000);
  await waitFor(() => expect(screen.queryByText("Accept")).toBeNull());
  expect(scene.phone.disk.tree("/inbox")).toEqual({});
  expect(Burnt.toast).not.toHaveBeenCalled();
});

test("10,000 items render a screenful, and a tick redraws only the item that moved", async () => {
  // Each row has its own size, which tells whose row was drawn.
  const BIG = 24_000_000;
  scene.laptop.disk.put("/many/0.bin", new Uint8Array(BIG));
  for (let at = 1; at < 10_000; at += 1)
    scene.laptop.disk.put(`/many/a${at}.bin`, "x".repeat(1 + (at % 100)));
  await openApp();
  await offer({ uri: "/many", name: "many" });
  await screen.findByText(/^10,000 items/);
  await screen.findByText("0.bin");
  expect(screen.getAllByText(/\.bin$/).length).toBeLessThan(40);

  scene.world.network.bytesPerMs = 1000;
  const ticks = [];
  scene.app.subscribe((event) => {
    if (event.type === "progress" && event.progress.items.some(({ bytesDone }) => bytesDone > 0))
      ticks.push(event.progress);
  });
  await tap("Accept");
  await screen.findByText("Transferring");
  await screen.findByText("a1.bin");
  await waitFor(() => expect(ticks.length).toBeGreaterThan(0));
  expect(screen.getAllByText(/\.bin$/).length).toBeLessThan(40);

  const drawn = jest.spyOn(format, "percentOf");
  const seen = ticks.length;
  await waitFor(() => expect(ticks.length).toBeGreaterThan(seen + 1));
  const sizesDrawn = new Set(drawn.mock.calls.map(([, total]) => total));
  expect(sizesDrawn).toEqual(new Set([BIG, ticks[0].totalBytes]));

  await tap("Cancel");
  await tap("Cancel transfer");
  await screen.findByText("Items that had fully arrived are kept.");
});

test("a text goes into a new room from Send, and the host can take it back and close", async () => {
  await openApp("/send");
  await tap("Text", "tab");
  await fireEvent.changeText(screen.getByLabelText("Text or link"), "Meet at the gate");
  await tap("Next");
  await tap(/New group room/, "radio");
  await tap("Send to a new room");
  await screen.findByLabelText("QR code");
  await screen.findByText("Meet at the gate");

  await tap(/^Withdraw ./);
  await tap("Withdraw");
  await screen.findByText("Nothing shared yet");
  await tap("Close room");
  await screen.findByText("Close the room?");
  await tap("Close room");
  await waitFor(async () => expect(await scene.app.api.rooms.list()).toEqual([]));
});
