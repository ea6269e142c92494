import type { Database } from "../../ports/platform";
import { hiddenPositions } from "../../storage/transfer-items";
import type { Saves } from "./saves";
import type { SentDrops } from "./sent-drops";

/** The items of a room that this device's user has put in the Private Folder. */
export class PrivateItems {
  private readonly byDrop = new Map<string, { hidden: Set<number>; saveCount: number }>();

  constructor(
    private readonly database: Database,
    private readonly saves: Saves,
    private readonly sent: SentDrops,
  ) {}

  of(dropId: string): Set<number> {
    const saveCount = this.saves.of(dropId).length;
    const known = this.byDrop.get(dropId);
    if (known?.saveCount === saveCount) return known.hidden;
    const hidden = this.read(dropId);
    this.byDrop.set(dropId, { hidden, saveCount });
    return hidden;
  }

  forget(dropId: string): void {
    this.byDrop.delete(dropId);
  }

  private read(dropId: string): Set<number> {
    const upload = this.sent.rowOf(dropId);
    if (upload) return new Set(hiddenPositions(this.database, upload.id));
    const hidden = new Set<number>();
    for (const save of this.saves.of(dropId)) {
      const { row, indexes, transfer } = save;
      // An item that was deleted and saved again is an ordinary file.
      for (const index of indexes) hidden.delete(index);
      // Clear History takes the marks with it.
      const marked = transfer?.cleared
        ? save.files().flatMap(({ index, isPrivate }) => (isPrivate ? index : []))
        : hiddenPositions(this.database, row.transferId).flatMap((at) => indexes[at] ?? []);
      for (const index of marked) hidden.add(index);
    }
    return hidden;
  }
}
