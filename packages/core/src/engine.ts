import type { EngineApi } from "./api/engine-api";
import type { EngineEvent } from "./api/events";
import { DirectTransfers } from "./direct/direct-transfers";
import { createContext, type EngineContext } from "./engine-context";
import { createDevicesApi } from "./nearby/devices-api";
import { Neighbourhood } from "./nearby/neighbourhood";
import type { Cancel } from "./ports/clock";
import type { Platform } from "./ports/platform";
import { createTransfersApi } from "./transfer/transfers-api";
import { ignore } from "./util/ignore";

export interface EngineOptions {
  /** For this run only. */
  name?: string;
  /** Must be free. Without it, the usual port is used, or else any. */
  port?: number;
}

export interface StartOptions {
  /** Also listen and announce, so that others can send to this device. */
  listen: boolean;
  /** Take over unfinished transfers whose process has gone. */
  adopt: ("in" | "out")[];
}

export interface Engine {
  api: EngineApi;
  context: EngineContext;
  subscribe(listener: (event: EngineEvent) => void): Cancel;
  /** Searches the network. Sending to an address works without it. */
  start(options: StartOptions): Promise<void>;
  /** Closes every connection. Unfinished transfers stay resumable. */
  stop(): Promise<void>;
}

export async function createEngine(
  platform: Platform,
  options: EngineOptions = {},
): Promise<Engine> {
  const context = await createContext(platform, options.name);
  const { events, questions, settings, ledger } = context;
  const nearby = new Neighbourhood(context, options.port);
  const direct = new DirectTransfers(nearby);
  const { inspect, release, create, keepUncleaned, discard } = context.drafts;

  const api: EngineApi = {
    devices: createDevicesApi(nearby, {
      onUnpair: (deviceId) => direct.cancelAllWith(deviceId),
      onRefresh: () => direct.pokeAll(),
    }),
    questions: {
      list: async () => questions.list(),
      answer: async (questionId, yes) => questions.answer(questionId, yes),
    },
    drafts: { inspect, release, create, keepUncleaned, discard },
    transfers: createTransfersApi(context, direct),
    preferences: {
      read: async (key) => settings.read(`preference:${key}`),
      write: async (key, value) => settings.write(`preference:${key}`, value),
    },
  };

  let stopWatching: Cancel[] = [];
  let isTellingDue = false;
  /** Changes come in bursts, and each snapshot costs a query. */
  const tellNearby = async () => {
    if (isTellingDue) return;
    isTellingDue = true;
    await platform.clock.breathe();
    isTellingDue = false;
    if (stopWatching.length > 0)
      events.emit({ type: "nearby", nearby: await api.devices.nearby() });
  };

  return {
    api,
    context,
    subscribe: events.subscribe,

    async start({ listen, adopt }) {
      if (stopWatching.length === 0) {
        stopWatching = [
          nearby.changed.subscribe(() => tellNearby().catch(ignore)),
          platform.network.onChange(() => api.devices.refresh().catch(ignore)),
        ];
      }
      await ledger.sweepLeftovers();
      await nearby.start(listen);
      await direct.adopt(adopt);
    },

    async stop() {
      for (const cancel of stopWatching.splice(0)) cancel();
      await direct.stop();
      await nearby.stop();
      await context.temporaries.release(platform.processes.self);
    },
  };
}
