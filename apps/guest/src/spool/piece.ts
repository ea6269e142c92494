/** A run of one item's bytes. */
export interface Piece {
  /** Names the item within a save. */
  slot: string;
  /** The item's size and date when these bytes came. */
  size: number;
  modifiedAt: number;
  offset: number;
  length: number;
}
