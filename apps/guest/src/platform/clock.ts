import { createSystemClock } from "@dfs/core/ports/system-clock";

/** Unlike a timer, a message is not held back in a background tab. */
function breathe(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

export const browserClock = createSystemClock(breathe);
