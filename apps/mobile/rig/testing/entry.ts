import { switchOn } from "../boot";

export async function boot(settings: Parameters<typeof switchOn>[0]) {
  switchOn(settings);
  return import("./app-code");
}
