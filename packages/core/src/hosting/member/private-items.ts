import type { Database } from "../../ports/platform";
import { hiddenPositions } from "../../storage/transfer-items";
import type { Saves } from "./saves";
import type { SentDrops } from "./sent-drops";

/** The items of a room that this device's user has put in the Private Folder. */
export class PrivateItems {
  private readonly byDrop = new Map<string, Set<number>>();

  constructor(
    private readonly database: Database,
    private readonly saves: Saves,
    private readonly sent: SentDrops,
  ) {}

  of(dropId: string): Set<number> {
    const known = this.byDrop.get(dropId) ?? this.read(dropId);
    this.byDrop.set(dropId, known);
    return known;
  }

  forget(): void {
    this.byDrop.clear();
  }

  private read(dropId: string): Set<number> {
    const upload = this.sent.rowOf(dropId);
    if (upload) return new Set(hiddenPositions(this.database, upload.id));
    return new Set(
      this.saves.of(dropId).flatMap(({ row, indexes }) => {
        return hiddenPositions(this.database, row.transferId).flatMap((at) => indexes[at] ?? []);
      }),
    );
  }
}
