import type { FileQuery } from "../library/api";
import { createLibrary } from "../library/library";
import type { Platform } from "../ports/platform";
import { twoDevices } from "./scene";

/** A phone that has received `contents` from a laptop, with its library. */
export async function phoneWith(
  contents: Record<string, string | Uint8Array>,
  ports: Pick<Platform, "media" | "archives"> = {},
) {
  const { sender: phone, receiver: laptop, clock } = await twoDevices();
  for (const [path, content] of Object.entries(contents)) laptop.disk.put(`/${path}`, content);
  const tops = new Set(Object.keys(contents).map((path) => `/${path.split("/")[0]}`));
  if (tops.size > 0) {
    await laptop.send(phone, ...tops);
    await phone.ended();
  }

  const open = async () => {
    const { context } = phone.engine;
    const library = createLibrary({ ...context, platform: { ...context.platform, ...ports } });
    await clock.run(library.start());
    return library.api;
  };
  const scene = {
    phone,
    laptop,
    clock,
    api: await open(),
    run: <Result>(work: Promise<Result>) => clock.run(work),
    list: async (query: FileQuery = {}) =>
      (await scene.api.files.list(query, { offset: 0, limit: 100 })).files,
    paths: async (query?: FileQuery) =>
      (await scene.list(query)).map((file) => file.relativePath).sort(),
    async restart() {
      phone.kill();
      await phone.boot();
      scene.api = await open();
    },
  };
  return scene;
}
