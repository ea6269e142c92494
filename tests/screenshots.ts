// Makes the pictures in docs/images from real windows. Needs the web export, Linux and root.
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { type Device, PHONE_RIG } from "./support/device.ts";
import { MIB, makeFile } from "./support/files.ts";
import { Lab } from "./support/lab.ts";
import { AppWindow, PHONE_SIZE } from "./support/window.ts";
import { scan } from "./support/window-rooms.ts";

const IMAGES = fileURLToPath(new URL("../docs/images", import.meta.url));
const SCALE = 1.5;
const GAP = 24;

const SKIES = [
  ["#F9B17A", "#C8566B", "#3B2C57"],
  ["#BFE3F5", "#5C9EAD", "#1F4E4A"],
  ["#FCE7A8", "#D98E48", "#6B3A2A"],
  ["#C9C3F2", "#6674B8", "#22305C"],
  ["#D6F0D8", "#6DB285", "#25594A"],
];

/** A landscape, different for each number. */
async function drawPhoto(folder: string, number: number): Promise<string> {
  const [sky, far, near] = SKIES[number % SKIES.length] ?? [];
  const peak = 15 + ((number * 23) % 50);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="4000" height="3000" viewBox="0 0 100 75">
    <rect width="100" height="75" fill="${sky}" />
    <circle cx="${95 - peak}" cy="20" r="8" fill="#fff" opacity=".85" />
    <path d="M0 50L${peak} 26L${peak + 18} 46L${peak + 30} 37L100 54V75H0Z" fill="${far}" />
    <path d="M0 62Q${100 - peak} 46 100 64V75H0Z" fill="${near}" /></svg>`;
  const path = join(folder, `IMG_${2040 + number}.jpg`);
  await sharp(Buffer.from(svg)).jpeg({ quality: 100 }).toFile(path);
  return path;
}

async function capture({ page }: AppWindow, colorScheme: "light" | "dark"): Promise<Buffer> {
  await page.emulateMedia({ colorScheme });
  await page.mouse.move(0, 0);
  await page.waitForTimeout(700);
  return page.screenshot();
}

/** Saves screens side by side, each in a frame with round corners. */
async function save(name: string, screens: Buffer[]): Promise<void> {
  const { width, height } = await sharp(screens[0]).metadata();
  const shape = (paint: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="20" ${paint} /></svg>`,
    );
  const layers = screens.flatMap((input, place) => {
    const at = { left: place * (width + GAP), top: 0 };
    return [
      { ...at, input: shape("") },
      { ...at, input, blend: "atop" as const },
      { ...at, input: shape('fill="none" stroke="#8FA5A2" stroke-width="2"') },
    ];
  });
  const create = {
    width: screens.length * (width + GAP) - GAP,
    height,
    channels: 4,
    background: "#0000",
  } as const;
  await sharp({ create })
    .composite(layers)
    .png({ palette: true, dither: 0 })
    .toFile(join(IMAGES, `${name}.png`));
}

mkdirSync(IMAGES, { recursive: true });
const lab = new Lab();
const network = lab.network();
const folder = lab.folder();
const photos = await Promise.all(
  Array.from({ length: 12 }, (_, number) => drawPhoto(folder, number)),
);
const film = await makeFile(join(folder, "Lake swim.mp4"), 500 * MIB);
const tickets = await makeFile(join(folder, "Train tickets.pdf"), MIB);

const open = (name: string, size?: typeof PHONE_SIZE) =>
  AppWindow.open(lab, name, { host: network.addHost(), scale: SCALE, size });
const rig = (name: string) => lab.device(name, { host: network.addHost(), program: PHONE_RIG });
const [blue, tablet] = [rig("Blue phone"), rig("Family tablet")];
const laptop = await open("Kitchen laptop");
laptop.host?.shape(400);

const small = await open("Green phone", PHONE_SIZE);
await laptop.startSendTo(small);
await laptop.choose(tickets, ...photos.slice(0, 2), film);
await laptop.press("Send");
await small.button("Codes match").click({ trial: true });
const code = await capture(small, "light");
await Promise.all([laptop.press("Codes match"), small.press("Codes match")]);
await small.button("Accept").click({ trial: true });
const offer = await capture(small, "light");
await small.press("Accept");
await small.shows(/^[3-9]\d%$/);
await save("phone", [code, offer, await capture(small, "dark")]);
await small.shows("Completed");
await small.run.kill("SIGTERM");

await laptop.goHome();
await Promise.all([blue.receive(["--yes"], { input: "y\n" }), tablet.receive()]);
await laptop.text(small.name).waitFor({ state: "hidden" });
await laptop.startSendTo(blue);
await laptop.choose(film, ...photos.slice(0, 4));
await save("send", [await capture(laptop, "light")]);
await laptop.press("Send");
await laptop.press("Codes match");
await laptop.shows(/^[3-9]\d%$/);
await laptop.press("Back");
await save("home", [await capture(laptop, "light")]);

await laptop.text("Transferring").waitFor({ state: "hidden" });
await laptop.press("Group Room");
await laptop.press("Start a room");
const link = await scan(laptop);
// The rig has no image codec, so the photos come from computers.
const computer = (name: string) => lab.device(name, { host: network.addHost() });
const joinWith = (device: Device, ...args: string[]) => {
  device.run(["room", "join", link, "--out", device.inbox, ...args]);
};
joinWith(computer("Work laptop"), ...photos.slice(6));
await laptop.shows("Saved");
joinWith(rig("Red phone"), "--text", "The last train leaves at 21:40");
await laptop.shows(/^The last train/);
joinWith(computer("Studio computer"), ...photos.slice(0, 4));
await laptop.shows(/4 items/);
await laptop.page.locator("img[src^='data:']").nth(7).waitFor();
await save("room", [await capture(laptop, "dark")]);

await lab.close();
process.exit();
