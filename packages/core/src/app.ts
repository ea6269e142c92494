import type { EngineApi } from "./api/engine-api";
import type { EngineEvent } from "./api/events";
import { createEngine, type EngineOptions } from "./engine";
import type { RoomEvent, RoomsApi } from "./hosting/api";
import type { GuestPage } from "./hosting/guest-page";
import { createRooms } from "./hosting/rooms";
import type { LibraryApi, LibraryEvent } from "./library/api";
import { createLibrary } from "./library/library";
import type { Cancel } from "./ports/clock";
import type { Platform } from "./ports/platform";
import { checkDatabase } from "./storage/repair";

export type AppApi = EngineApi & LibraryApi & { rooms: RoomsApi };
export type AppEvent = EngineEvent | LibraryEvent | RoomEvent;

/** All that a screen can reach, whether the engine runs beside it or in another process. */
export interface AppClient {
  api: AppApi;
  subscribe(listener: (event: AppEvent) => void): Cancel;
}

export interface App extends AppClient {
  /** Listens, announces, and takes up the transfers and rooms of the last run. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export async function createApp(
  platform: Platform,
  options: EngineOptions & { guestPage: GuestPage },
): Promise<App> {
  checkDatabase(platform.database);
  const engine = await createEngine(platform, options);
  const rooms = createRooms(engine.context, options.guestPage);
  const library = createLibrary(engine.context);
  const devices = {
    ...engine.api.devices,
    refresh: async () => void (await Promise.all([engine.api.devices.refresh(), rooms.refresh()])),
  };

  return {
    api: { ...engine.api, ...library.api, devices, rooms: rooms.api },

    subscribe(listener) {
      const cancels = [engine, library, rooms].map((part) => part.subscribe(listener));
      return () => {
        for (const cancel of cancels) cancel();
      };
    },

    async start() {
      await library.start();
      await engine.start({ listen: true, adopt: ["in", "out"] });
      await rooms.start();
    },

    async stop() {
      await rooms.stop();
      await engine.stop();
    },
  };
}
