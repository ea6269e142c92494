// TcpSocketModule.java and TcpSockets.m, with their faults. A throw here is a crash of the app.
import { connect, createServer, Server, Socket } from "node:net";
import { parentPort, workerData } from "node:worker_threads";
import pLimit from "p-limit";

const { os, bind }: { os: string; bind?: string } = workerData;
const android = os === "android";
const EVENT_BYTES = android ? 16_384 : 65_536;

/** Android never forgets a closed socket. iOS does. */
const entries = new Map<number, Socket | Server>();
/** Android runs connect, listen, destroy and close on two threads. */
const pool = pLimit(android ? 2 : Number.POSITIVE_INFINITY);
let nextIosId = 5000;

const emit = (name: string, event: object) => parentPort?.postMessage([name, event]);
const endsOf = ({ localPort, remoteAddress }: Socket) => ({ localPort, remoteAddress });

function find<Entry>(id: number, kind: new () => Entry): Entry | undefined {
  const entry = entries.get(id);
  if (entry instanceof kind) return entry;
  if (android) throw new Error(`IllegalArgumentException: no ${kind.name} with id ${id}`);
  emit("error", { id, error: `no client found with id ${id}` });
  return undefined;
}

function closedOnIos(id: number, error?: Error | null) {
  if (!entries.delete(id)) return;
  if (error) emit("error", { id, error: error.message });
  emit("close", { id, hadError: Boolean(error) });
}

function watch(id: number, socket: Socket) {
  socket.on("data", (bytes: Buffer) => {
    for (let at = 0; at < bytes.length; at += EVENT_BYTES) {
      emit("data", { id, data: bytes.toString("base64", at, at + EVENT_BYTES) });
    }
  });
  // Android swallows read errors, so a reset gives an idle reader no event at all.
  socket.on("error", () => {});
  socket.on("end", () => (android ? emit("end", { id }) : socket.destroy()));
  if (!android) socket.on("close", () => closedOnIos(id, socket.errored));
}

type DialOptions = { connectTimeout?: number; isLost: boolean };

function dial(id: number, host: string, port: number, { connectTimeout, isLost }: DialOptions) {
  return new Promise<void>((done) => {
    if (entries.has(id)) return done(emit("error", { id, error: "connect() called twice" }));
    const socket = isLost
      ? new Socket()
      : connect({ host, port, localAddress: bind, allowHalfOpen: true });
    entries.set(id, socket);
    const fail = (error: Error) => {
      clearTimeout(timer);
      socket.destroy();
      if (android) emit("error", { id, error: error.message });
      else closedOnIos(id, error);
      done();
    };
    const limit = connectTimeout ?? 2 ** 30;
    const timer = setTimeout(
      () => fail(new Error("connect timed out")),
      android ? limit : Math.floor(limit / 1000) * 1000,
    );
    socket.once("error", fail).once("connect", () => {
      clearTimeout(timer);
      socket.off("error", fail);
      const connection = endsOf(socket);
      const report = () => done(emit("connect", { id, connection }));
      watch(id, socket);
      // Android's reading thread starts first, and may get ahead of this event.
      if (android) setTimeout(report, 1);
      else report();
    });
  });
}

function listen(id: number, { port, host }: { port: number; host: string }) {
  let nextAndroidId = (id + 1) * 1000;
  const server = createServer({ allowHalfOpen: true }, (socket) => {
    // A Java int, put in the map over whatever has that id.
    const accepted = android ? nextAndroidId++ | 0 : nextIosId++;
    entries.set(accepted, socket);
    emit("connection", { id, info: { id: accepted, connection: endsOf(socket) } });
    watch(accepted, socket);
  });
  server.on("error", (error) => emit("error", { id, error: error.message }));
  server.listen({ port, host: bind ?? host, backlog: 50 }, () => {
    const address = server.address();
    entries.set(id, server);
    emit("listening", { id, connection: { localPort: Object(address).port } });
  });
}

const destroyed = new WeakSet<Socket>();

/** Drops the writes that are still queued. */
function destroy(id: number) {
  const socket = find(id, Socket);
  if (!socket || destroyed.has(socket)) return;
  destroyed.add(socket);
  socket.destroy();
  if (android) emit("close", { id, hadError: false });
}

function close(id: number) {
  if (!find(id, Server)?.close()) return;
  entries.delete(id);
  emit("close", { id, hadError: false });
}

function write(id: number, base64: string, msgId: number) {
  const socket = find(id, Socket);
  if (!socket || (!android && base64 === "")) return;
  socket.write(Buffer.from(base64, "base64"), (error) => {
    if (destroyed.has(socket) || (error && !android)) return;
    emit("written", { id, msgId, err: error?.message });
    if (error) emit("error", { id, error: error.message });
  });
}

function reclaim() {
  const lost = [...entries.values()];
  entries.clear();
  for (const entry of lost) {
    if (entry instanceof Server) entry.close();
    else entry.destroy();
  }
}

const inPool =
  <Args extends unknown[]>(run: (...args: Args) => unknown) =>
  (...args: Args) =>
    void pool(run, ...args);

const METHODS = {
  connect: inPool(dial),
  listen: inPool(listen),
  destroy: inPool(destroy),
  close: inPool(close),
  end: inPool((id: number) => (android ? destroy(id) : find(id, Socket)?.destroySoon())),
  write,
  setNoDelay: (id: number, on: boolean) => find(id, Socket)?.setNoDelay(on),
  pause: (id: number) => find(id, Socket)?.pause(),
  resume: (id: number) => find(id, Socket)?.resume(),
  reclaim,
};

parentPort?.on("message", ([method, args]: [keyof typeof METHODS, unknown[]]) => {
  Reflect.apply(METHODS[method], undefined, args);
});
