import { createRooms } from "@dfs/core/hosting/rooms";
import { screen, waitFor } from "@testing-library/react-native";
import { openApp, setUpScene } from "@/testing/phone";

const scene = setUpScene();

test("a room's open screen drops the name and thumbnail of a file that became private", async () => {
  const { laptop, app } = scene;
  const { context } = laptop.engine;
  context.platform.thumbnail = async () => Uint8Array.of(0xff, 0xd8, 0xff);
  const page = { gzipped: new Uint8Array(), scriptHashes: [], styleHashes: [] };
  const host = createRooms(context, page).api;
  const room = await host.host("room");
  laptop.disk.put("/secret.jpg", "a photo");
  const draft = await laptop.api.drafts.create([{ uri: "/secret.jpg", name: "secret.jpg" }]);
  const dropId = await host.drop(room.id, draft.id);
  await app.api.rooms.join(room.invite.link, { autoSave: true });
  await app.api.vault.setPasscode("246810");

  await openApp(`/room/${room.id}/${dropId}`);
  await screen.findByRole("button", { name: /secret\.jpg.*Saved/ });
  const shown = () => JSON.stringify(screen.toJSON(), (key, value) => (key[0] === "_" ? 0 : value));
  await waitFor(() => expect(shown()).toContain("data:image/jpeg"));
  const [{ fileId }] = await app.api.rooms.items(room.id, dropId);
  await app.api.vault.moveIn(fileId);
  await waitFor(() => expect(shown()).not.toMatch(/secret|data:image\/jpeg/));
});
