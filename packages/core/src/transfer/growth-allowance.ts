import { CHUNK_BYTES } from "../limits";
import { type Item, totalSize } from "./item";

/**
 * A source may grow after the offer, but not far past what the user accepted. The sender skips
 * an item that does. The receiver allows twice as much, and past that ends the transfer.
 */
export class GrowthAllowance {
  private left: number;
  private readonly granted = new Map<number, number>();

  constructor(items: readonly Item[], factor = 1) {
    this.left = factor * (64 * CHUNK_BYTES + totalSize(items) / 10);
  }

  allows(item: Item, size: number): boolean {
    const growth = size - (this.granted.get(item.index) ?? item.size);
    if (growth <= 0) return true;
    if (growth > this.left) return false;
    this.left -= growth;
    this.granted.set(item.index, size);
    return true;
  }
}
