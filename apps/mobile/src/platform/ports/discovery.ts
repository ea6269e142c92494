import { type Browsing, type Discovery, SERVICE_TYPE } from "@dfs/core/ports/discovery";
import Zeroconf from "react-native-zeroconf";
import { mayUseLocalNetwork } from "./local-network-permission";

/** Each search resolves a service only once, and Android's can die without a word. */
const SEARCH_AGAIN_MS = 20_000;
/** Bonjour's codes for a refusal, which arrive only inside the error's text. */
const IOS_DENIED = /-(72008|65570)/;

/** The native half has one search for the whole app, so there is one of these. */
const zeroconf = new Zeroconf();
const browsers = new Set<Browsing>();
/** By the name that was asked for: what to do once it is registered. */
const registering = new Map<string, (registeredName: string) => void>();
let searchTimer: ReturnType<typeof setTimeout> | undefined;
let publications = 0;

function reportDenial() {
  for (const browser of browsers) browser.onDenied();
}

function search() {
  clearTimeout(searchTimer);
  searchTimer = setTimeout(search, SEARCH_AGAIN_MS);
  zeroconf.scan(SERVICE_TYPE, "tcp", "local.");
}

zeroconf.on("resolved", ({ addresses = [], port, txt = {} }) => {
  // Android may give a lone IPv6 address, which other phones listen on too.
  const ipv4 = addresses.filter((address) => !address.includes(":"));
  const hosts = ipv4.length > 0 ? ipv4 : addresses;
  for (const browser of browsers) browser.onSighting({ hosts, port, txt });
});

zeroconf.on("error", ({ message }) => {
  if (IOS_DENIED.test(message)) reportDenial();
});

zeroconf.on("published", ({ name }) => {
  for (const [asked, onRegistered] of registering) {
    // After a clash the system appends a number.
    if (!name.startsWith(asked)) continue;
    registering.delete(asked);
    onRegistered(name);
  }
});

export const discovery: Discovery = {
  publish({ instance, port, txt }) {
    // A new name each time: the old one may still be leaving, and other phones miss TXT changes.
    const name = `${publications++}-${instance}`;
    const registered = new Promise<string>((resolve) => registering.set(name, resolve));
    zeroconf.publishService(SERVICE_TYPE, "tcp", "local.", name, port, { ...txt });
    // Android ignores an unpublish that comes before the registration is complete.
    return () => void registered.then((finalName) => zeroconf.unpublishService(finalName));
  },

  browse(browsing) {
    browsers.add(browsing);
    search();
    void mayUseLocalNetwork().then((allowed) => allowed || reportDenial());
    return () => {
      if (!browsers.delete(browsing) || browsers.size > 0) return;
      clearTimeout(searchTimer);
      zeroconf.stop();
    };
  },
};
