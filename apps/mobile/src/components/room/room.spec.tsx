import type { RoomsApi } from "@dfs/core/hosting/api";
import { ROOM_LIMITS } from "@dfs/core/hosting/limits";
import { createRooms } from "@dfs/core/hosting/rooms";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { toast } from "burnt";
import { openApp, setUpScene, tap } from "@/testing/phone";

const scene = setUpScene();
let laptopRooms: RoomsApi;

beforeAll(() => {
  const page = { gzipped: new Uint8Array(), scriptHashes: [], styleHashes: [] };
  laptopRooms = createRooms(scene.laptop.engine.context, page).api;
});

beforeEach(async () => {
  for (const rooms of [scene.app.api.rooms, laptopRooms]) {
    for (const { id } of await rooms.list()) await rooms.close(id);
  }
  jest.mocked(toast).mockClear();
});

async function dropFromLaptop(roomId, names, text) {
  const { disk, api } = scene.laptop;
  for (const name of names) disk.put(`/${name}`, name);
  const files = names.map((name) => ({ uri: `/${name}`, name }));
  const draft = await api.drafts.create(text ? [...files, { text }] : files);
  return laptopRooms.drop(roomId, draft.id);
}

async function joinLaptop() {
  const room = await laptopRooms.host("room");
  await openApp();
  await tap("Group Room");
  await fireEvent.changeText(
    await screen.findByLabelText("Room link or address"),
    room.invite.link,
  );
  await tap("Join");
  await screen.findByText("Nothing shared yet");
  return room.id;
}

const toasts = () => jest.mocked(toast).mock.calls.map(([{ title }]) => title);

test("a card counts and names only the files that it has not shown and still holds", async () => {
  const roomId = await joinLaptop();
  await dropFromLaptop(roomId, ["1.jpg", "2.jpg", "3.jpg", "4.jpg", "5.jpg"], "From the lake");
  await screen.findByText("From the lake");
  expect(screen.getByText(/^\+\d+$/)).toHaveTextContent("+1");

  const dropId = await dropFromLaptop(roomId, ["a.pdf", "b.pdf", "c.pdf"]);
  await screen.findByText("a.pdf and 2 more");
  await laptopRooms.withdraw(roomId, dropId, [0]);
  await screen.findByText("b.pdf and 1 more");
});

test("a long text can be read to its end", async () => {
  await dropFromLaptop(await joinLaptop(), [], `${"Tent, stove and map.\n".repeat(100)}Gate 4`);
  await tap("Read all");
  expect((await screen.findByText(/Gate 4$/)).props.numberOfLines).toBeUndefined();
});

test("closing takes a member from a drop to the room, which says what was not saved", async () => {
  const roomId = await joinLaptop();
  await dropFromLaptop(roomId, ["map.pdf"]);
  await dropFromLaptop(roomId, ["out.pdf", "back.pdf"]);
  await tap("Show out.pdf and 1 more");
  await tap("Save out.pdf");
  await screen.findByRole("button", { name: "Save the rest" });
  await laptopRooms.close(roomId);
  await screen.findByText("The host ended this session");
  expect(screen.getByText("Partly saved")).toBeOnTheScreen();
  expect(screen.getByText("Not saved")).toBeOnTheScreen();
});

test("a member on Home hears that the room closed, but not that they left it", async () => {
  const roomId = await joinLaptop();
  await tap("Back");
  await screen.findByText("Sharing now");
  await scene.app.api.rooms.close(roomId);
  expect(toasts()).toEqual([]);

  await scene.app.api.rooms.join((await laptopRooms.host("room")).invite.link);
  await laptopRooms.close(roomId);
  await waitFor(() => expect(toasts()).toEqual(["The host ended this session"]));
});

test("a code that the host hid stays out of the feed's way after a send", async () => {
  await openApp();
  await tap("Group Room");
  await tap("Start a room");
  await tap("Hide code");
  await tap("Add items");
  await tap("Text", "tab");
  await fireEvent.changeText(await screen.findByLabelText("Text or link"), "Gate 4");
  await tap("Send");
  await screen.findByRole("button", { name: "Copy text" });
  expect(screen.getByRole("button", { name: "Show code" })).toBeOnTheScreen();
});

test("a send to a QR code shows its sender that the guest has it", async () => {
  await openApp("/send");
  await tap("Text", "tab");
  await fireEvent.changeText(await screen.findByLabelText("Text or link"), "Gate 4");
  await tap("Next");
  await tap(/QR code/, "radio");
  await tap("Send to a QR code");
  await screen.findByLabelText("QR code");
  const [{ invite }] = await scene.app.api.rooms.list();
  await laptopRooms.join(invite.link, { autoSave: true });
  await screen.findByText("Latest downloads");
  await screen.findByRole("button", { name: /To Kitchen laptop.*1 item · 6 B.*Completed/ });
});

test("QR Share shows its address, a guest and their upload, and says that it expired", async () => {
  await openApp();
  await tap("Receive via QR");
  await screen.findByLabelText("QR code");
  const [{ id, invite }] = await scene.app.api.rooms.list();
  expect(screen.getByText(invite.address)).toBeOnTheScreen();

  await laptopRooms.join(invite.link, { name: "Blue phone" });
  await dropFromLaptop(id, ["ticket.pdf"]);
  await screen.findByText("Saved");
  await screen.findByText("Online · Computer");
  const names = screen.getAllByText("Blue phone (2)");
  expect(names.map(({ props }) => props.numberOfLines)).toEqual([undefined, undefined]);

  await laptopRooms.close(id);
  await scene.world.clock.advance(ROOM_LIMITS.qrIdleMs + 60_000);
  await screen.findByText("QR Share has expired");
});
