import { createPrompt, usePrompt } from "@/stores/prompt";
import { PathBrowser, type Wanted } from "./path-browser";
import type { Picker } from "./pickers";

const browser = createPrompt<Wanted, Awaited<ReturnType<Picker>>>([]);

export const pickPhotos: Picker = () => browser.ask("photos");
export const pickFiles: Picker = () => browser.ask("files");
export const pickFolder: Picker = () => browser.ask("folders");

export function PickerHost() {
  const wanted = usePrompt(browser);
  return wanted && <PathBrowser key={wanted} wanted={wanted} onDone={browser.answer} />;
}
