import { handset } from "./handset";

/** Sets up the phone. Import the app's code only afterwards: it reads the system as it loads. */
export function switchOn(settings: Partial<typeof handset> & { home: string }): void {
  Object.assign(handset, settings);
  Object.assign(globalThis, { requestIdleCallback: (run: () => void) => setImmediate(run) });
}
