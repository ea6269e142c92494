import type { SocketReader } from "../../ports/sockets";
import { concatBytes } from "../../util/bytes";

/** The reading half of a socket: it keeps what comes before there is a reader. */
export class Inflow {
  isClosed = false;
  private reader: SocketReader | undefined;
  private early: Uint8Array[] = [];

  read(reader: SocketReader): void {
    const isFirst = !this.reader;
    this.reader = reader;
    const wasClosed = this.isClosed;
    for (const bytes of this.early.splice(0)) this.push(bytes);
    if (wasClosed && isFirst) this.reader.onClose();
  }

  push(bytes: Uint8Array): void {
    if (bytes.length === 0) return;
    if (this.reader) this.reader.onData(bytes);
    else this.early.push(concatBytes([bytes]));
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.reader?.onClose();
  }
}
