import type { Room } from "@dfs/core/hosting/api";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { onAppEvent } from "@/stores/app-store";
import { toastFailure } from "../ui/toast";
import { describeEnding } from "./room-words";

/** Tells of a room that ends while another screen is open. */
export function RoomEndings() {
  const pathname = usePathname();
  const tell = useEffectEvent((room: Room) => {
    const { id, role, errorCode } = room;
    const wasAskedFor = role === "host" ? errorCode !== "code-expired" : errorCode === null;
    if (wasAskedFor || pathname === `/room/${id}`) return;
    if (pathname.startsWith(`/room/${id}/`)) router.dismissTo(`/room/${id}`);
    else toastFailure(describeEnding(room));
  });
  useEffect(() => onAppEvent("room", ({ room }) => room.status === "ended" && tell(room)), []);
  return null;
}
