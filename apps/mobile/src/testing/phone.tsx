import "@/i18n/i18n";
import { setTimeout as sleep } from "node:timers/promises";
import { type App, createApp } from "@dfs/core/app";
import type { Platform } from "@dfs/core/ports/platform";
import { type TestDevice, World } from "@dfs/core/testing/world";
import { configure, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";
import { Dimensions } from "react-native";
import { StyleCollection } from "react-native-css/native";
import { connectApp } from "@/platform/connect-app";

StyleCollection.inject(JSON.parse(process.env.PHONE_STYLES ?? ""));
configure({ asyncUtilTimeout: 30_000 });

const routes = getMockContext("src/app");

export interface Scene {
  world: World;
  /** The device whose screens are rendered. */
  phone: TestDevice;
  app: App;
  /** Nearby, and says yes to everything. */
  laptop: TestDevice;
}

/** Runs a phone and a laptop for the tests of one file. */
export function setUpScene(adapt = (platform: Platform) => platform): Scene {
  const scene = { world: new World() } as Scene;
  const { world } = scene;
  let isOver = false;
  let ticking: Promise<void>;

  // Outside any test's time: with an empty cache, compiling the routes takes a minute or more.
  for (const route of routes.keys()) routes(route);

  beforeAll(async () => {
    const size = { width: 390, height: 844, scale: 3, fontScale: 1 };
    Dimensions.set({ window: size, screen: size });
    scene.laptop = await world.addDevice("Kitchen laptop", "computer").boot();
    scene.phone = world.addDevice("Blue phone");
    const guestPage = { gzipped: new Uint8Array(), scriptHashes: [], styleHashes: [] };
    scene.app = await createApp(adapt(scene.phone.newPlatform()), { guestPage });
    await world.clock.run(scene.app.start());
    await world.clock.advance(500);
    jest.mocked(connectApp).mockResolvedValue(scene.app);
    ticking = (async () => {
      for (; !isOver; await sleep(10)) await world.clock.advance(10);
    })();
  });

  afterAll(async () => {
    isOver = true;
    await ticking;
  });
  return scene;
}

/** Renders the real routes, starting at `location`. */
export async function openApp(location = "/"): Promise<void> {
  await render(<ExpoRoot context={routes} location={location} />);
  // The engine speaks at its own time, not inside a test's `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await screen.findAllByRole("heading");
}

/** Waits for a button, and for it to be enabled, before tapping it. */
export async function tap(name: string | RegExp, role = "button"): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
