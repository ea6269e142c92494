import { create } from "zustand";
import { keyValue } from "@/platform/key-value";
import { onAppConnected } from "./app-store";

interface Preferences {
  defaultCompress: boolean;
  defaultStrip: boolean;
}

export const usePreferences = create<Preferences>(() => ({
  defaultCompress: false,
  defaultStrip: false,
}));

export async function setPreference(key: keyof Preferences, on: boolean): Promise<void> {
  await keyValue.write(key, String(on));
  usePreferences.setState({ [key]: on });
}

const isOn = async (key: keyof Preferences) => (await keyValue.read(key)) === "true";

onAppConnected(async () => {
  usePreferences.setState({
    defaultCompress: await isOn("defaultCompress"),
    defaultStrip: await isOn("defaultStrip"),
  });
});
