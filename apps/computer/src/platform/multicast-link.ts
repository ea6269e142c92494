import { createSocket } from "node:dgram";
import { once } from "node:events";
import type { Cancel } from "@dfs/core/ports/clock";
import type { Announcement, Browsing } from "@dfs/core/ports/discovery";
import multicastDns, { type MulticastDNS } from "multicast-dns";
import { isOnLink, type Link } from "./network";
import { RECORD_SECONDS, readRecords, recordsOf, SERVICE, sameName } from "./service-records";

const GROUP = "224.0.0.251";
const PORT = 5353;
/** Wi-Fi drops multicast often, so the first messages repeat. */
const FIRST_MESSAGES_MS = [0, 250, 1000, 2500];
const QUERY_MS = 4000;
const ANSWER_GAP_MS = 100;

export type StopOnLink = () => Promise<void>;

/**
 * The socket is set up here because the library, when an interface refuses, goes on to send by the
 * default route.
 */
async function join(link: Link): Promise<MulticastDNS> {
  const socket = createSocket({ type: "udp4", reuseAddr: true });
  try {
    // Only Linux can send from a socket that is bound to the group, and so hears nothing else.
    socket.bind(PORT, process.platform === "linux" ? GROUP : "0.0.0.0");
    await once(socket, "listening");
    socket.addMembership(GROUP, link.address);
    socket.setMulticastInterface(link.address);
    socket.setMulticastTTL(255);
    socket.setMulticastLoopback(true);
  } catch (error) {
    socket.close();
    throw error;
  }
  // A link that fails is joined again when the network changes.
  return multicastDns({ socket, bind: false }).on("error", () => {});
}

function atFirst(send: () => void): Cancel {
  const timers = FIRST_MESSAGES_MS.map((ms) => setTimeout(send, ms));
  return () => timers.forEach(clearTimeout);
}

export async function publishOn(link: Link, announcement: Announcement): Promise<StopOnLink> {
  const mdns = await join(link);
  const answers = recordsOf(announcement, link.address, RECORD_SECONDS);
  let answeredAt = Number.NEGATIVE_INFINITY;
  let waiting: NodeJS.Timeout | undefined;

  const answerSoon = () => {
    const wait = Math.max(0, answeredAt + ANSWER_GAP_MS - performance.now());
    waiting ??= setTimeout(() => {
      waiting = undefined;
      answeredAt = performance.now();
      mdns.respond({ answers });
    }, wait);
  };
  mdns.on("query", ({ questions }, from) => {
    const ours = questions.some(({ name }) => answers.some((it) => sameName(it.name, name)));
    if (ours && isOnLink(link, from.address)) answerSoon();
  });
  const stopAnnouncing = atFirst(answerSoon);

  return async () => {
    stopAnnouncing();
    clearTimeout(waiting);
    mdns.removeAllListeners("query");
    const goodbye = { answers: recordsOf(announcement, link.address, 0) };
    await new Promise((sent) => mdns.respond(goodbye, sent));
    mdns.destroy();
  };
}

export async function browseOn(link: Link, browsing: Browsing): Promise<StopOnLink> {
  const mdns = await join(link);
  const ask = () => mdns.query([{ name: SERVICE, type: "PTR" }]);
  const stopAsking = atFirst(ask);
  const asking = setInterval(ask, QUERY_MS);

  // Everyone hears the answers to anyone's question, so a full room asks as often as one device.
  mdns.on("query", ({ questions, answers }, from) => {
    const same = answers.length === 0 && questions.some(({ name }) => sameName(name, SERVICE));
    if (same && isOnLink(link, from.address)) asking.refresh();
  });
  mdns.on("response", ({ answers, additionals }, from) => {
    if (!isOnLink(link, from.address)) return;
    const { sightings, incomplete } = readRecords([...answers, ...additionals], from.address);
    for (const sighting of sightings) browsing.onSighting(sighting);
    const [name] = incomplete;
    if (name && answers.some((record) => record.type === "PTR")) {
      mdns.query([
        { name, type: "SRV" },
        { name, type: "TXT" },
      ]);
    }
  });

  return async () => {
    stopAsking();
    clearInterval(asking);
    mdns.removeAllListeners("query").removeAllListeners("response");
    mdns.destroy();
  };
}
