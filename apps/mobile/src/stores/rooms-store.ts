import type { Room, RoomDrop } from "@dfs/core/hosting/api";
import type { RoomMode } from "@dfs/core/hosting/feed";
import { create } from "zustand";
import { useShallow } from "zustand/shallow";
import { api, onAppConnected, onAppEvent } from "./app-store";

interface Rooms {
  /** A room that has ended stays, so that its screen can say why. */
  rooms: Record<string, Room>;
  /** Newest first. */
  feeds: Record<string, RoomDrop[]>;
}

export const useRooms = create<Rooms>(() => ({ rooms: {}, feeds: {} }));

const NO_DROPS: RoomDrop[] = [];

export function useOpenRooms(): Room[] {
  return useRooms(
    useShallow(({ rooms }) => Object.values(rooms).filter((room) => room.status !== "ended")),
  );
}

export function useFeed(roomId: string): RoomDrop[] {
  return useRooms(({ feeds }) => feeds[roomId] ?? NO_DROPS);
}

export async function hostRoom(mode: RoomMode): Promise<Room> {
  return adopt(await api().rooms.host(mode));
}

export async function joinRoom(link: string): Promise<Room> {
  return adopt(await api().rooms.join(link));
}

async function adopt(room: Room): Promise<Room> {
  // An event that came meanwhile is newer.
  if (!useRooms.getState().rooms[room.id]) keep(room);
  await loadFeed(room.id);
  return room;
}

function keep(room: Room): void {
  useRooms.setState(({ rooms }) => ({ rooms: { ...rooms, [room.id]: room } }));
}

function setFeed(roomId: string, drops: RoomDrop[]): void {
  const feed = drops.sort((a, b) => b.number - a.number);
  useRooms.setState(({ feeds }) => ({ feeds: { ...feeds, [roomId]: feed } }));
}

async function loadFeed(roomId: string): Promise<void> {
  setFeed(roomId, [...(await api().rooms.feed(roomId))]);
}

onAppConnected(async () => {
  const rooms = await api().rooms.list();
  useRooms.setState({ rooms: Object.fromEntries(rooms.map((room) => [room.id, room])) });
  await Promise.all(rooms.map((room) => loadFeed(room.id)));
});

onAppEvent("room", ({ room }) => keep(room));

onAppEvent("room-feed", ({ roomId, changed, removed }) => {
  const stale = new Set([...removed, ...changed.map((drop) => drop.id)]);
  const kept = useRooms.getState().feeds[roomId]?.filter((drop) => !stale.has(drop.id)) ?? [];
  setFeed(roomId, [...kept, ...changed.filter((drop) => !removed.includes(drop.id))]);
});
