import { toFailure } from "@dfs/core/failure";
import type { Drop, FeedItem } from "@dfs/core/hosting/feed";
import type { RoomClient } from "@dfs/core/hosting/member/client-types";
import { type Signal, signal } from "@preact/signals";
import { createContext } from "preact";
import { useContext } from "preact/hooks";
import { ActivityStore } from "./activity";
import { RoomStore } from "./room";
import { SaveStore } from "./saves";
import { SendStore } from "./sends";
import type { TabSession } from "./session";
import { ThumbnailStore } from "./thumbnails";

export type OpenSheet =
  { kind: "text" | "people" | "leave" } | { kind: "items"; drop: Signal<Drop> };

/** Without `item`, the whole drop. */
interface Withdrawal {
  drop: Drop;
  item?: FeedItem;
}

export function createStores(client: RoomClient, session: TabSession) {
  const room = new RoomStore(client, session);
  const activities = new ActivityStore();
  return {
    room,
    activities,
    saves: new SaveStore(room, session, activities),
    sends: new SendStore(client, activities),
    thumbnails: new ThumbnailStore(client),
    sheet: signal<OpenSheet | null>(null),
    /** Kept while its sheet is closed. */
    draftText: signal(""),
    /** Asked about over any open sheet. */
    withdrawal: signal<Withdrawal | null>(null),
    async withdraw({ drop, item }: Withdrawal): Promise<void> {
      try {
        await client.withdraw(drop.id, item && [item.index]);
      } catch (error) {
        activities.report("Taking back", toFailure(error));
      }
    },
  };
}

export type Stores = ReturnType<typeof createStores>;

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error("The page has not connected");
  return stores;
}
