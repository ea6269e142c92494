import { randomBytes } from "node:crypto";
import { exec } from "./machine.ts";

const SUBNET = "192.168.77";
const LINK = "wlan0";

type OnClose = (cleanUp: () => void) => void;

/** A network namespace, deleted when its lab closes. */
class Namespace {
  readonly name = `dfs-${randomBytes(5).toString("hex")}`;

  constructor(onClose: OnClose) {
    exec(["ip", "netns", "add", this.name]);
    onClose(() => exec(["ip", "netns", "del", this.name]));
    this.ip("link set lo up");
  }

  /** The command line that runs `command` in here, as the same process. */
  wrap(command: string[]): string[] {
    return ["ip", "netns", "exec", this.name, ...command];
  }

  ip(...commands: string[]): void {
    exec(["ip", "-n", this.name, "-batch", "-"], commands.join("\n"));
  }

  shapeLink(link: string, megabits: number | null): void {
    const queue = megabits ? `tbf rate ${megabits}mbit burst 256k latency 20ms` : "pfifo";
    exec(["tc", "-n", this.name, "qdisc", "replace", "dev", link, "root", ...queue.split(" ")]);
  }
}

/** A LAN with no way out: one switch, and hosts that each have a namespace of their own. */
export class Network {
  private readonly onClose: OnClose;
  private readonly hub: Namespace;
  private lastNumber = 1;

  constructor(onClose: OnClose) {
    this.onClose = onClose;
    this.hub = new Namespace(onClose);
    this.hub.ip("link add br0 type bridge mcast_snooping 0", "link set br0 up");
  }

  addHost(): Host {
    return new Host(this.onClose, this.hub, () => ++this.lastNumber);
  }
}

export class Host extends Namespace {
  address: string;
  private readonly hub: Namespace;
  private readonly port: string;
  private readonly nextNumber: () => number;

  constructor(onClose: OnClose, hub: Namespace, nextNumber: () => number) {
    super(onClose);
    const number = nextNumber();
    this.hub = hub;
    this.nextNumber = nextNumber;
    this.port = `port${number}`;
    this.address = `${SUBNET}.${number}`;
    hub.ip(
      `link add ${this.port} type veth peer name ${LINK} netns ${this.name}`,
      `link set ${this.port} master br0 up`,
    );
    this.restore();
    // Asking for the link makes the kernel settle its state, which it otherwise delays by a second.
    this.ip(`link show ${LINK}`);
    hub.ip(`link show ${this.port}`);
  }

  /** Wi-Fi off: the host sees its link and its address go. */
  cut(): void {
    this.ip(`link set ${LINK} down`);
  }

  restore(): void {
    this.ip(
      `address replace ${this.address}/24 dev ${LINK}`,
      `link set ${LINK} up`,
      `route replace 224.0.0.0/4 dev ${LINK}`,
    );
  }

  /** Moves to a new address, or to one that another host has left. */
  changeAddress(address = `${SUBNET}.${this.nextNumber()}`): void {
    this.ip(`address del ${this.address}/24 dev ${LINK}`);
    this.address = address;
    this.restore();
  }

  /** Limits both directions, in Mbit/s. Null lifts the limit. */
  shape(megabits: number | null): void {
    this.shapeLink(LINK, megabits);
    this.hub.shapeLink(this.port, megabits);
  }

  /** Drops this share of the packets that reach the host, with no sign to either side. */
  lose(percent: number): void {
    // Without this, one "packet" is up to 64 KiB of merged segments.
    if (percent > 0 && percent < 100) this.hub.ip(`link set ${this.port} gso_max_segs 1`);
    this.filter("loss", `numgen random mod 100 >= ${100 - Math.max(percent, 1)} drop`, percent > 0);
  }

  blockMulticast(): void {
    this.filter("multicast", "ip daddr 224.0.0.0/4 drop");
  }

  /** As a router that isolates its clients: announcements arrive, connections do not. */
  isolate(): void {
    this.filter("isolation", "ip protocol tcp drop");
  }

  /** All that has crossed the host's link, headers included. */
  bytes(): { sent: number; received: number } {
    const [{ stats64 }] = JSON.parse(
      exec(["ip", "-n", this.name, "-s", "-j", "link", "show", LINK]),
    );
    return { sent: stats64.tx.bytes, received: stats64.rx.bytes };
  }

  connectionsAccepted(): number {
    const counter = exec(this.wrap(["nstat", "-asz", "TcpPassiveOpens"]));
    return Number(/TcpPassiveOpens\s+(\d+)/.exec(counter)?.[1]);
  }

  private filter(name: string, rule: string, on = true): void {
    const chain = `chain in { type filter hook input priority 0; iifname ${LINK} ${rule}; }`;
    const table = `table ip ${name}`;
    exec(
      this.wrap(["nft", "-f", "-"]),
      `${table}\ndelete ${table}\n${on ? `${table} {\n${chain}\n}\n` : ""}`,
    );
  }
}
