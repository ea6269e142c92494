import type { Channel } from "../../channel/channel";
import { CodeAttempts } from "../../channel/code-attempts";
import { CodeCheck, type CodeServices } from "../../channel/code-check";
import { openChannel } from "../../channel/handshake";
import { deviceIdOf, type KeyPair, keyPairOf } from "../../channel/identity";
import { Questions } from "../../channel/questions";
import { type Failure, type FailureCode, toFailure } from "../../failure";
import type { Socket } from "../../ports/sockets";
import { RetrySchedule } from "../../transfer/retry-schedule";
import { newId } from "../../util/ids";
import { ROOM_LIMITS } from "../limits";
import type { Ticket } from "../link";
import {
  CaughtUp,
  CodeNeeded,
  CodePassed,
  Join,
  Leave,
  Rename,
  Roster,
  Welcome,
} from "../messages";
import type { ClientOptions, ClientState } from "./client-types";
import { DownloadChannel } from "./download-channel";

/** What the host says inside the channel when coming back is pointless. */
const FINAL_CODES: FailureCode[] = [
  "room-closed",
  "removed",
  "bad-key",
  "room-locked",
  "room-full",
];
/** A connection that lasted this long is dialled again at once; a shorter one waits its turn. */
const STEADY_MS = 1000;

interface ConnectionEvents {
  onState(state: ClientState): void;
  /** Let in. The feed follows on this channel. */
  onWelcome(channel: Channel): void;
  /** The feed is complete, and requests can go. */
  onOpen(channel: Channel, downloads: DownloadChannel | undefined): void;
}

/** Gets a member into a room, and back in after every break. */
export class Connection {
  state: ClientState;
  private readonly keys: KeyPair;
  private readonly codes: CodeServices;
  private readonly retries: RetrySchedule;
  private name: string;
  private socket: Socket | undefined;
  private channel: Channel | undefined;
  private attempt: Promise<void> | undefined;

  constructor(
    private readonly options: ClientOptions,
    private readonly events: ConnectionEvents,
    codes?: CodeServices,
  ) {
    const { crypto, clock, ticket } = options;
    this.keys = keyPairOf(crypto, options.privateKey);
    this.name = options.name;
    this.codes = codes ?? this.ownCodeServices();
    this.state = {
      status: "connecting",
      errorCode: null,
      code: null,
      ticket: ticket?.sessionKey === null ? ticket : null,
      mode: null,
      selfId: deviceIdOf(crypto, this.keys.publicKey),
      members: [],
      locked: false,
    };
    this.retries = new RetrySchedule(clock, {
      onDue: () => this.connect(),
      onGiveUp: () => this.update({ status: "lost", errorCode: "unreachable" }),
    });
    this.connect();
  }

  reconnect(): void {
    if (this.state.status === "lost") this.update({ status: "reconnecting", errorCode: null });
    if (this.state.status !== "reconnecting") return;
    this.retries.start();
    this.connect();
  }

  answerCode(same: boolean): void {
    const { questions } = this.codes;
    for (const { id } of questions.list()) questions.answer(id, same);
  }

  rename(name: string): void {
    this.name = name;
    if (this.state.status === "open") this.channel?.main.send(Rename, { name });
  }

  async end(isLeaving: boolean): Promise<void> {
    const { channel } = this;
    if (isLeaving && this.state.ticket) channel?.main.send(Leave, {});
    if (channel) channel.close();
    else this.socket?.close();
    this.finish(null);
    await channel?.closed;
  }

  private get hasEnded(): boolean {
    return this.state.status === "ended";
  }

  private connect(): void {
    if (this.attempt || this.hasEnded) return;
    const startedAt = this.options.clock.now();
    this.attempt = this.visit()
      .catch(toFailure)
      .then((failure) => {
        this.attempt = undefined;
        this.lose(failure, startedAt);
      });
  }

  /** Resolves to the reason why the connection ended. */
  private async visit(): Promise<Failure> {
    const ticket = this.state.ticket ?? this.options.ticket;
    this.channel = undefined;
    this.socket = await this.options.dial();
    if (this.hasEnded) this.socket.close();
    const { name } = this;
    const channel = await this.greetHost(this.socket, ticket);
    this.channel = channel;
    if (this.hasEnded) channel.destroy();

    const lane = channel.main;
    lane.send(Join, { roomId: ticket?.roomId ?? null, sessionKey: ticket?.sessionKey ?? null });
    if (!ticket) await this.checkCode(channel);

    lane.on(Welcome, ({ roomId, mode, offersDownloadChannel }) => {
      const known = { roomId, hostFingerprint: channel.peer.fingerprint, sessionKey: null };
      this.retries.stop();
      this.update({ mode, code: null, ticket: known });
      this.events.onWelcome(channel);
      lane.on(Roster, (roster) => this.update(roster));
      lane.on(CaughtUp, () => {
        if (name !== this.name) lane.send(Rename, { name: this.name });
        const downloads = offersDownloadChannel ? this.downloadsBeside(channel, known) : undefined;
        this.events.onOpen(channel, downloads);
        this.update({ status: "open", errorCode: null });
      });
    });
    if (!ticket) lane.send(CodePassed, {});
    return new Promise((resolve) => lane.onClose(resolve));
  }

  private async greetHost(socket: Socket, ticket: Ticket | null): Promise<Channel> {
    const { crypto, clock, suite, platform } = this.options;
    const { keys, name } = this;
    const endpoint = { crypto, clock, keys, profile: { name, platform, port: 0 } };
    const channel = await openChannel(socket, endpoint, {
      mode: "hosted",
      suite,
      isExpected: (host) => !ticket || host.fingerprint === ticket.hostFingerprint,
    });
    channel.setPatience(ROOM_LIMITS.patienceMs);
    return channel;
  }

  private downloadsBeside(first: Channel, ticket: Ticket): DownloadChannel {
    const { clock, platform, dial } = this.options;
    const enter = async (socket: Socket) => {
      const channel = await this.greetHost(socket, ticket);
      channel.main.send(Join, { roomId: ticket.roomId, sessionKey: null, isForDownloads: true });
      await channel.main.next(Welcome);
      return channel;
    };
    return new DownloadChannel(first, { clock, platform, dial, enter });
  }

  private async checkCode(channel: Channel): Promise<void> {
    await channel.main.next(CodeNeeded);
    const check = new CodeCheck(this.codes, {
      transferId: null,
      onBegin: () => this.update({ status: "verifying" }),
      onRefused: (failure) => channel.close(failure),
    });
    try {
      await check.run(channel, false);
    } catch (error) {
      channel.close(toFailure(error));
      throw error;
    } finally {
      check.dispose();
    }
  }

  private lose({ code }: Failure, startedAt: number): void {
    if (this.hasEnded) return;
    const isBreak = code === "connection-lost" || code === "bad-record";
    // Starting the code again unasked would hand an impostor free guesses.
    const mayRetry = this.state.ticket !== null || (this.options.ticket !== null && isBreak);
    const isRetrying = this.state.status === "reconnecting" && code === "unreachable";
    if (FINAL_CODES.includes(code) || !(mayRetry || isRetrying)) {
      this.finish(code);
    } else if (code === "replaced") {
      this.retries.stop();
      this.update({ status: "lost", errorCode: code });
    } else if (this.state.status !== "lost") {
      const wasOpen = this.state.status === "open";
      this.retries.start();
      this.update({ status: "reconnecting" });
      if (wasOpen && this.options.clock.now() - startedAt >= STEADY_MS) this.connect();
    }
  }

  private finish(errorCode: FailureCode | null): void {
    this.retries.stop();
    this.update({ status: "ended", errorCode, code: null });
  }

  private update(changes: Partial<ClientState>): void {
    if (this.hasEnded) return;
    this.state = { ...this.state, ...changes };
    this.events.onState(this.state);
  }

  /** A page has no queue of questions, so its code shows in `state`. */
  private ownCodeServices(): CodeServices {
    const { crypto, clock } = this.options;
    const questions = new Questions(clock, () => newId(crypto));
    questions.changed.subscribe(([asked]) => {
      if (asked?.kind !== "code") return;
      this.update({ code: { digits: asked.code, confirmed: asked.confirmed } });
    });
    return { crypto, questions, attempts: new CodeAttempts(clock, (change) => change([])) };
  }
}
