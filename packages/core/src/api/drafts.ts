export interface FilePick {
  /** A file or a folder. */
  uri: string;
  /** What the receiver sees. A uri's last part may be an opaque id. */
  name: string;
  /** Overrides the date of a picker's fresh copy. */
  modifiedAt?: number;
  /** A live photo's clip, which travels with the still. */
  clip?: { uri: string; name: string };
  /** A copy that the engine deletes once nothing needs it. */
  temporary?: boolean;
}

export type Pick = FilePick | { text: string };

/** Something inside a picked folder that is left out. */
export interface Skipped {
  path: string;
  reason: "link-or-special" | "unreadable" | "path-too-long";
}

export interface PickSummary {
  itemCount: number;
  totalBytes: number;
  skipped: Skipped[];
}

export interface PrepareOptions {
  compress?: boolean;
  strip?: boolean;
}

export interface DraftSummary extends PickSummary {
  id: string;
  /** Photos and videos that Strip could not clean. They stay out unless `keepUncleaned` is called. */
  uncleaned: { path: string; reason: "unsupported-format" | "damaged-file" }[];
  /** Photos that had to become JPEGs to be cleaned. */
  converted: string[];
}

/** A draft is a listed and prepared selection. A send or a room drop uses it up. */
export interface DraftsApi {
  inspect(pick: Pick): Promise<PickSummary>;
  /** Deletes the temporary copies of picks that the user took out of the selection. */
  release(picks: Pick[]): Promise<void>;
  create(picks: Pick[], options?: PrepareOptions): Promise<DraftSummary>;
  /** The user chose to send the uncleaned files as they are. */
  keepUncleaned(draftId: string): Promise<DraftSummary>;
  /** Deletes the prepared copies. The picks can be used again. */
  discard(draftId: string): Promise<void>;
}
