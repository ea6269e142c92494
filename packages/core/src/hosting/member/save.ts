import { eq } from "drizzle-orm";
import type { Database } from "../../ports/platform";
import { inTransaction } from "../../storage/database";
import { filesBroughtBy } from "../../storage/received-files";
import { donePositions } from "../../storage/transfer-items";
import type { Item } from "../../transfer/item";
import type { TransferRecord, TransferRow } from "../../transfer/transfer-record";
import type { Drop } from "../feed";
import { found } from "../open-room";
import { fromRuns, type Runs, toRuns } from "../runs";
import { roomSaves } from "../schema";

interface Holdings {
  delivered: Set<number>;
  kept: Set<number>;
  keptBytes: number;
}

const indexesIn = (runs: Runs) => fromRuns(runs, Number.POSITIVE_INFINITY);

/**
 * One incoming transfer, of some items of one drop. Files alone says which of its files are saved:
 * an entry there is written as the item completes, outlasts Clear History, and goes with its file.
 */
export class Save {
  readonly indexes: number[];
  /** Set while it runs. */
  record: TransferRecord | undefined;
  /** Whether the host may have got, since it last ran, an item that it could not give then. */
  mayHeal = true;
  /** Its drop, as the feed had it when the save was last taken up again unasked. */
  healedFor: Drop | undefined;
  private known: Holdings | undefined;

  constructor(
    private readonly database: Database,
    readonly row: typeof roomSaves.$inferSelect,
    /** The record's own row while it runs, and its last state after. */
    public transfer: TransferRow | undefined,
  ) {
    this.indexes = indexesIn(row.indexes);
  }

  /** For one that begins now, and so has nothing to look up. */
  static fresh(...parts: ConstructorParameters<typeof Save>): Save {
    const save = new Save(...parts);
    save.known = { delivered: new Set(), kept: new Set(), keptBytes: 0 };
    save.mayHeal = false;
    return save;
  }

  /** The drop's indexes that it has brought, even if they were deleted since. */
  get delivered(): ReadonlySet<number> {
    return this.holdings.delivered;
  }

  /** Those of them that are still there. */
  get kept(): ReadonlySet<number> {
    return this.holdings.kept;
  }

  get keptBytes(): number {
    return this.holdings.keptBytes;
  }

  /** Its entries in Files and the Private Folder, by the drop's indexes. */
  files() {
    return filesBroughtBy(this.database, this.row.transferId, this.indexes.length).map(
      ({ position, ...file }) => ({ ...file, index: this.indexAt(position) }),
    );
  }

  /** Call it when one of its files has left Files. */
  recheck(): void {
    this.known = undefined;
  }

  itemChanged({ index: position, status, size }: Item): void {
    const index = this.indexAt(position);
    if (status !== "done" || this.delivered.has(index)) return;
    this.holdings.delivered.add(index);
    this.holdings.kept.add(index);
    this.holdings.keptBytes += size;
  }

  /** Copies what it has brought out of its item list, which Clear History deletes. */
  storeDelivered(): void {
    const { database, row } = this;
    const delivered = toRuns(this.delivered);
    const isIt = eq(roomSaves.transferId, row.transferId);
    inTransaction(database, () => database.update(roomSaves).set({ delivered }).where(isIt).run());
    row.delivered = delivered;
  }

  private get holdings(): Holdings {
    this.known ??= this.read();
    return this.known;
  }

  private read(): Holdings {
    const { database, row } = this;
    const files = this.files();
    const listed = files.map(({ index }) => index);
    const isWhole = this.transfer?.status === "completed";
    const done = isWhole
      ? this.indexes
      : donePositions(database, row.transferId).map((position) => this.indexAt(position));
    const delivered = new Set([...indexesIn(row.delivered), ...done, ...listed]);
    const folders = indexesIn(row.folders).filter((index) => delivered.has(index));
    const keptBytes = files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    return { delivered, kept: new Set([...listed, ...folders]), keptBytes };
  }

  private indexAt(position: number): number {
    return found(this.indexes[position]);
  }
}
