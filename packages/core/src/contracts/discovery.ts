import { describe, expect, it, onTestFinished } from "vitest";
import type { Discovery, Sighting } from "../ports/discovery";
import { eventually, type SetUp } from "./helpers";

export interface DiscoverySubject {
  publisher: Discovery;
  browser: Discovery;
  /** The publisher's address. */
  host: string;
}

/** Other tests may be announcing on the same network, so each looks for its own mark. */
function announcer(discovery: Discovery) {
  const id = Math.random().toString(36).slice(2);
  const txt = { id, name: "S2l0Y2hlbg==" };
  const publish = (port: number) => {
    const cancel = discovery.publish({ instance: `test-${id}-${port}`, port, txt });
    onTestFinished(cancel);
    return cancel;
  };
  return { txt, publish };
}

function watch(discovery: Discovery, id: string) {
  const sightings: Sighting[] = [];
  const cancel = discovery.browse({
    onSighting: (sighting) => sighting.txt.id === id && sightings.push(sighting),
    onDenied: () => expect.unreachable("discovery was denied"),
  });
  onTestFinished(cancel);
  const ports = () => sightings.map(({ port }) => port);
  const sees = (port: number) => eventually(() => expect(ports()).toContain(port));
  return { sightings, ports, sees, cancel };
}

export function discoveryContract(name: string, setUp: SetUp<DiscoverySubject>): void {
  describe(`discovery: ${name}`, () => {
    it("shows a device that starts later, with its address, port and text", async () => {
      const { publisher, browser, host } = await setUp();
      const { txt, publish } = announcer(publisher);
      const watching = watch(browser, txt.id);
      publish(4001);
      await watching.sees(4001);
      expect(watching.sightings[0]).toEqual({ hosts: [host], port: 4001, txt });
    });

    it("shows a device again to a search that starts afresh", async () => {
      const { publisher, browser } = await setUp();
      const { txt, publish } = announcer(publisher);
      publish(4001);
      const first = watch(browser, txt.id);
      await first.sees(4001);
      first.cancel();
      await watch(browser, txt.id).sees(4001);
    });

    it("is silent after a cancel, on both sides", async () => {
      const { publisher, browser } = await setUp();
      const { txt, publish } = announcer(publisher);
      const withdraw = publish(4001);
      const first = watch(browser, txt.id);
      await first.sees(4001);
      first.cancel();
      withdraw();
      publish(4002);
      const second = watch(browser, txt.id);
      await second.sees(4002);
      second.cancel();
      const third = watch(browser, txt.id);
      await third.sees(4002);
      expect(first.ports()).not.toContain(4002);
      expect(third.ports()).not.toContain(4001);
    });
  });
}
