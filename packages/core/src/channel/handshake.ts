import { Failure, toFailure } from "../failure";
import { LIMITS } from "../limits";
import type { Clock } from "../ports/clock";
import type { Crypto, Suite } from "../ports/crypto";
import type { Socket } from "../ports/sockets";
import { concatBytes, NO_BYTES, sameBytes, toUtf8 } from "../util/bytes";
import { Signal } from "../util/signal";
import { CHANNEL_MODES, Channel, type ChannelMode } from "./channel";
import { FrameReader, framed } from "./frames";
import {
  deviceIdOf,
  fingerprintOf,
  type KeyPair,
  type Peer,
  type Profile,
  ProfileSchema,
} from "./identity";
import { parseInput } from "./message";
import { NoiseHandshake } from "./noise";
import { parseJson, RecordKeys } from "./records";

const PROTOCOL_VERSION = 1;

const MAGIC = toUtf8("DFS");
const GREETING = concatBytes([MAGIC, Uint8Array.of(PROTOCOL_VERSION)]);
const PROLOGUE_BYTES = GREETING.length + 2;
const SUITES: readonly Suite[] = ["AESGCM", "ChaChaPoly"];
/** Records may follow the last handshake message at once, but only a few. */
const MAX_EARLY_FRAMES = 16;

/** This end of a channel. */
export interface Endpoint {
  crypto: Crypto;
  clock: Clock;
  keys: KeyPair;
  profile: Profile;
}

export interface CallOptions {
  mode: ChannelMode;
  suite?: Suite;
  /** Refuses another key with `wrong-device`, before saying who we are. */
  isExpected?(peer: Peer): boolean;
}

/** Runs the caller's side. On failure the socket is closed. */
export function openChannel(
  socket: Socket,
  self: Endpoint,
  options: CallOptions,
): Promise<Channel> {
  const { mode, suite = "AESGCM", isExpected } = options;
  return new Handshake(socket, self).run(async (handshake) => {
    const choices = Uint8Array.of(SUITES.indexOf(suite), CHANNEL_MODES.indexOf(mode));
    const prologue = concatBytes([GREETING, choices]);
    const noise = new NoiseHandshake(self.crypto, suite, true, prologue, self.keys);
    await handshake.write([prologue, await noise.write(NO_BYTES)]);

    const reply = await handshake.nextFrame();
    if (!hasOurVersion(reply)) throw new Failure("update-needed");
    const peer = await handshake.readPeer(noise, reply.subarray(GREETING.length));
    if (isExpected && !isExpected(peer)) throw new Failure("wrong-device");
    await handshake.write([await noise.write(profileOf(self))]);
    return { noise, suite, mode, peer, isCaller: true };
  });
}

/** Runs the called side. On failure the socket is closed. */
export function acceptChannel(
  socket: Socket,
  self: Endpoint,
  modes: readonly ChannelMode[],
): Promise<Channel> {
  return new Handshake(socket, self).run(async (handshake) => {
    const first = await handshake.nextFrame();
    if (!hasOurVersion(first)) {
      await handshake.write([GREETING]);
      throw new Failure("update-needed");
    }
    const suite = SUITES[first[GREETING.length] ?? -1];
    const mode = CHANNEL_MODES[first[GREETING.length + 1] ?? -1];
    if (!suite || !mode || !modes.includes(mode)) throw new Failure("bad-record", "mode");

    const prologue = first.subarray(0, PROLOGUE_BYTES);
    const noise = new NoiseHandshake(self.crypto, suite, false, prologue, self.keys);
    await noise.read(first.subarray(PROLOGUE_BYTES));
    await handshake.write([GREETING, await noise.write(profileOf(self))]);
    const peer = await handshake.readPeer(noise, await handshake.nextFrame());
    return { noise, suite, mode, peer, isCaller: false };
  });
}

function hasOurVersion(frame: Uint8Array): boolean {
  if (!sameBytes(frame.subarray(0, MAGIC.length), MAGIC)) throw new Failure("bad-record", "magic");
  return frame[MAGIC.length] === PROTOCOL_VERSION;
}

function profileOf(self: Endpoint): Uint8Array {
  return toUtf8(JSON.stringify(self.profile));
}

interface Agreement {
  noise: NoiseHandshake;
  suite: Suite;
  mode: ChannelMode;
  peer: Peer;
  isCaller: boolean;
}

/** Reads the socket frame by frame until a channel takes over. */
class Handshake {
  private readonly early: Uint8Array[] = [];
  private readonly changed = new Signal();
  private failure: Failure | undefined;
  private channel: Channel | undefined;

  private readonly frames = new FrameReader((frame) => {
    if (this.early.length >= MAX_EARLY_FRAMES) throw new Failure("bad-record", "too early");
    this.early.push(concatBytes([frame]));
    this.changed.notify();
  });

  constructor(
    private readonly socket: Socket,
    private readonly self: Endpoint,
  ) {}

  async run(talk: (handshake: Handshake) => Promise<Agreement>): Promise<Channel> {
    const stopTimer = this.self.clock.after(LIMITS.handshakeMs, () =>
      this.fail(new Failure("connection-lost", "no handshake")),
    );
    this.socket.read({
      onData: (bytes) => this.push(bytes),
      onClose: () => this.fail(new Failure("connection-lost")),
    });
    try {
      return this.handOver(await talk(this));
    } catch (error) {
      this.socket.close();
      throw toFailure(error, "bad-record");
    } finally {
      stopTimer();
    }
  }

  write(parts: Uint8Array[]): Promise<void> {
    return this.socket.write([concatBytes(framed(parts))]);
  }

  async nextFrame(): Promise<Uint8Array> {
    await this.changed.until(() => this.early.length > 0 || this.failure !== undefined);
    const frame = this.early.shift();
    if (!frame) throw this.failure;
    return frame;
  }

  async readPeer(noise: NoiseHandshake, message: Uint8Array): Promise<Peer> {
    const profile = parseInput(ProfileSchema, parseJson(await noise.read(message)), "profile");
    return {
      ...profile,
      id: deviceIdOf(this.self.crypto, noise.remoteKey),
      fingerprint: fingerprintOf(this.self.crypto, noise.remoteKey),
      publicKey: noise.remoteKey,
      host: this.socket.remoteHost,
    };
  }

  private handOver({ noise, suite, ...facts }: Agreement): Channel {
    const { crypto, clock } = this.self;
    const { sendKey, receiveKey, hash } = noise.finish();
    this.channel = new Channel({
      ...facts,
      clock,
      socket: this.socket,
      frames: this.frames,
      sendKeys: new RecordKeys(crypto, suite, sendKey),
      receiveKeys: new RecordKeys(crypto, suite, receiveKey),
      handshakeHash: hash,
    });
    for (const frame of this.early.splice(0)) this.frames.onFrame(frame);
    if (this.failure) this.channel.lose(this.failure);
    return this.channel;
  }

  private push(bytes: Uint8Array): void {
    if (this.failure) return;
    this.channel?.heard();
    try {
      this.frames.push(bytes);
    } catch (error) {
      this.fail(toFailure(error));
    }
  }

  private fail(failure: Failure): void {
    if (this.failure) return;
    this.failure = failure;
    this.socket.close();
    this.channel?.lose(failure);
    this.changed.notify();
  }
}
