import type { Device } from "./api/devices";
import type { Pick } from "./api/drafts";
import type { Question } from "./api/questions";
import type { Transfer } from "./api/transfers";
import type { Engine } from "./engine";
import type { Cancel } from "./ports/clock";

export type IncomingOffer = Extract<Question, { kind: "offer" }> & {
  accept(): Promise<void>;
  decline(): Promise<void>;
};

/** The engine in four calls: discovery, key exchange and chunked transfer. */
export interface Transport {
  announce(device: { name: string }): Promise<void>;
  /** Gets the devices that are online, at each change. */
  onPeers(listener: (peers: Device[]) => void): Cancel;
  send(peer: { id: string }, items: Pick[]): Promise<Transfer>;
  /** Gets each offer once. */
  onOffer(listener: (offer: IncomingOffer) => void): Cancel;
}

export function transportOf({ api, start, subscribe }: Engine): Transport {
  return {
    async announce({ name }) {
      await api.devices.renameSelf(name);
      await start({ listen: true, adopt: ["in", "out"] });
    },

    onPeers: (listener) =>
      subscribe((event) => {
        if (event.type === "nearby") listener(event.nearby.devices.filter(({ online }) => online));
      }),

    send: async (peer, items) => api.transfers.send((await api.drafts.create(items)).id, peer.id),

    onOffer(listener) {
      let told = new Set<string>();
      return subscribe((event) => {
        if (event.type !== "questions") return;
        const earlier = told;
        told = new Set(event.questions.map(({ id }) => id));
        for (const question of event.questions) {
          if (question.kind !== "offer" || earlier.has(question.id)) continue;
          const answer = (yes: boolean) => () => api.questions.answer(question.id, yes);
          listener({ ...question, accept: answer(true), decline: answer(false) });
        }
      });
    },
  };
}
