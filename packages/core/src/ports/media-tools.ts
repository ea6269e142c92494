/**
 * The phone's image and video codecs. Each call reads `from`, leaves it untouched, writes a new
 * file at `to`, and fails with `damaged-file` or `unsupported-format`.
 */
export interface MediaTools {
  /** A JPEG without metadata, shrunk to `longEdge` if given and larger. */
  toJpeg(from: string, to: string, options: { quality: number; longEdge?: number }): Promise<void>;
  /** An MP4, shrunk to `longEdge` if given and larger. It may keep the location. */
  toMp4(from: string, to: string, options: { longEdge?: number }): Promise<void>;
}
