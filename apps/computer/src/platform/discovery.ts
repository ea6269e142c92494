import type { Cancel } from "@dfs/core/ports/clock";
import type { Discovery } from "@dfs/core/ports/discovery";
import type { StopOnLink } from "./multicast-link";
import { currentLinks, type Link, watchLinks } from "./network";

const loadMulticast = () => import("./multicast-link");

/** Without any network, commands on this computer still find each other. */
function multicastLinks(bind?: string): Link[] {
  const links = currentLinks(bind).filter((link) => !link.remote);
  return links.length > 0 || bind ? links : currentLinks("127.0.0.1");
}

/** Runs a job on each link for as long as that link is up. */
function onEveryLink(bind: string | undefined, start: (link: Link) => Promise<StopOnLink>): Cancel {
  const jobs = new Map<string, Promise<StopOnLink | undefined>>();
  const follow = (links: Link[]) => {
    for (const [address, job] of jobs) {
      if (links.some((link) => link.address === address)) continue;
      jobs.delete(address);
      void job.then((stop) => stop?.());
    }
    for (const link of links.filter(({ address }) => !jobs.has(address))) {
      // A link without multicast is no fault: typed and remembered addresses still work.
      const job = start(link).catch(() => undefined);
      jobs.set(link.address, job);
    }
  };
  const stopWatching = watchLinks(bind, () => follow(multicastLinks(bind)));
  follow(multicastLinks(bind));
  return () => {
    stopWatching();
    follow([]);
  };
}

/** With `bind`, nothing is sent on or taken from any other link. */
export function createNodeDiscovery(bind?: string): Discovery {
  return {
    publish: (announcement) =>
      onEveryLink(bind, async (link) => (await loadMulticast()).publishOn(link, announcement)),
    browse: (browsing) =>
      onEveryLink(bind, async (link) => (await loadMulticast()).browseOn(link, browsing)),
  };
}
