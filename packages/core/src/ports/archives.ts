/** The phone's ZIP library. Calls fail with `damaged-file`, `wrong-password` or `no-space`. */
export interface Archives {
  /** Packs the contents of a folder, encrypted with AES-256 if a password is given. */
  zip(folder: string, to: string, password?: string): Promise<void>;
  /**
   * Unpacks into an empty folder, and never outside it. `checkSize` first gets the size that the
   * archive declares for its contents, and stops the unpacking by rejecting.
   */
  unzip(
    archive: string,
    folder: string,
    options: { password?: string; checkSize(bytes: number): Promise<void> },
  ): Promise<void>;
}
