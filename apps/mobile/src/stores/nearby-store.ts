import type { Nearby } from "@dfs/core/api/devices";
import { create } from "zustand";
import { api, onAppConnected, onAppEvent } from "./app-store";

export const useNearby = create<Nearby>(() => ({
  self: {
    id: "",
    name: "",
    platform: "phone",
    fingerprint: "",
    port: null,
    hosts: [],
    connectLink: null,
  },
  devices: [],
  unreachable: [],
  discoveryDenied: false,
}));

onAppConnected(async () => useNearby.setState(await api().devices.nearby()));
onAppEvent("nearby", ({ nearby }) => useNearby.setState(nearby));
