/** The phone's ZIP library. Calls fail with `damaged-file`, `wrong-password` or `no-space`. */
export interface Archives {
  /** Packs the contents of a folder, encrypted with AES-256 if a password is given. */
  zip(folder: string, to: string, password?: string): Promise<void>;
  /** The size that the archive declares for its contents. */
  unpackedSize(archive: string): Promise<number>;
  /** Unpacks into an empty folder, and never outside it. */
  unzip(archive: string, folder: string, password?: string): Promise<void>;
}
