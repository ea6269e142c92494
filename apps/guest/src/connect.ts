import { dialOverHttp } from "@dfs/core/hosting/http/stream-client";
import { parseRoomLink } from "@dfs/core/hosting/link";
import { createRoomClient } from "@dfs/core/hosting/member/client";
import { deviceName } from "./platform/browser";
import { browserClock as clock } from "./platform/clock";
import { browserCrypto as crypto } from "./platform/crypto";
import { browserFetch } from "./platform/fetch";
import { keepJournals } from "./spool/journal";
import { TabSession } from "./stores/session";
import { createStores, type Stores } from "./stores/stores";

/** Joins the room or QR session of the host that served this page. Throws `bad-link`. */
export function connect(): Stores {
  const { ticket } = parseRoomLink(`host/${location.hash}`);
  const session = new TabSession(ticket);
  const client = createRoomClient({
    dial: () => dialOverHttp({ fetch: browserFetch, crypto, clock }),
    crypto,
    clock,
    suite: "ChaChaPoly",
    privateKey: session.privateKey,
    name: session.data.name ?? deviceName(),
    platform: "browser",
    ticket: session.data.ticket,
  });
  const stores = createStores(client, session);

  let wasAdmitted = false;
  client.subscribe((event) => {
    if (event.type !== "state") return;
    const { status, ticket } = event.state;
    if (status === "ended") {
      session.forget();
      void keepJournals([]);
    } else if (status === "open" && ticket && !wasAdmitted) {
      wasAdmitted = true;
      // From here on the member's own key admits it, so the session key need not linger.
      if (session.update({ ticket })) history.replaceState(null, "", "/");
      stores.saves.start();
    }
  });

  addEventListener("online", () => client.reconnect());
  document.addEventListener("visibilitychange", () => document.hidden || client.reconnect());
  addEventListener("beforeunload", (event) => {
    // A reload would lose the picked files.
    const { list } = stores.activities;
    if (list.value.some((one) => one.direction === "out" && one.isRunning)) event.preventDefault();
  });
  return stores;
}
