import jsQR from "jsqr";
import { PNG } from "pngjs";
import type { AppWindow } from "./window.ts";

/** Reads the code from the screen's pixels, as a camera would. */
export async function scan({ page }: AppWindow): Promise<string> {
  const { data, width, height } = PNG.sync.read(
    await page.getByRole("img", { name: "QR code" }).screenshot(),
  );
  return jsQR(new Uint8ClampedArray(data), width, height)?.data ?? "";
}

export async function enter(window: AppWindow, link: string) {
  await window.goHome();
  await window.press("Group Room");
  await window.field("Room link or address").fill(link);
  await window.press("Join");
}

export async function drop(window: AppWindow, path: string) {
  await window.press("Add items");
  await window.choose(path);
  await window.press("Send");
  await window.button("Add items").waitFor();
}
