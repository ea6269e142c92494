import { Failure } from "../failure";
import type { Platform } from "../ports/platform";
import { kindOf } from "../transfer/item-kind";
import { splitExtension } from "../transfer/paths";
import { damaged, unsupported } from "./byte-source";
import { formatOf, type MediaFormat } from "./format";
import { stripMetadata } from "./strip";

const COMPRESSED_PHOTO = { longEdge: 2048, quality: 0.8 };
/** 1080p, whichever way up it was filmed. */
const COMPRESSED_VIDEO = { longEdge: 1920 };
const CONVERTED_PHOTO = { quality: 0.95 };

const VIDEO_FORMATS = new Set<MediaFormat | null>(["movie", "other-video"]);
/** A GIF would lose its animation. */
const PHOTO_FORMATS = new Set<MediaFormat | null>(["jpeg", "png", "webp", "heif", "other-photo"]);
const CLEANABLE_NAME = /\.(jpe?g|png|webp|gif|hei[cf]|avif|mp4|m4v|mov)$/i;
/** Drawings and source code that share a group with photos and videos. */
const NOT_FROM_A_CAMERA = /\.(svg|mts)$/i;

export interface MediaFile {
  source: string;
  path: string;
  size: number;
}

export type MediaFault = "damaged-file" | "unsupported-format";

/** The fault, if it lies with the file itself rather than with the disk. */
export function mediaFault(error: unknown): MediaFault | null {
  if (!(error instanceof Failure)) return null;
  return error.code === "damaged-file" || error.code === "unsupported-format" ? error.code : null;
}

/** Makes changed copies of photos and videos in a folder, which its caller removes. */
export class Workbench {
  private made = 0;

  constructor(
    private readonly platform: Pick<Platform, "files" | "media">,
    private readonly folder: string,
  ) {}

  /** The file itself comes back if compressing would not make it smaller. */
  async compress(file: MediaFile): Promise<MediaFile> {
    const smaller = await this.encode(file, COMPRESSED_PHOTO, COMPRESSED_VIDEO);
    if (smaller.size < file.size) return smaller;
    await this.discard(smaller);
    return file;
  }

  /** A photo becomes a JPEG, and a video an MP4. */
  convert(file: MediaFile): Promise<MediaFile> {
    return this.encode(file, CONVERTED_PHOTO, {});
  }

  /** Null for what is no photo or video. Rejects for one that cannot be cleaned. */
  async strip(file: MediaFile): Promise<{ file: MediaFile; isConverted: boolean } | null> {
    const format = await formatOf(this.platform.files, file.source);
    if (!format) {
      if (CLEANABLE_NAME.test(file.path)) throw damaged();
      if (isNamedLikeMedia(file.path)) throw unsupported();
      return null;
    }
    try {
      return { file: await this.stripAs(format, file), isConverted: false };
    } catch (error) {
      if (format !== "heif" || !this.platform.media || !mediaFault(error)) throw error;
    }
    const jpeg = await this.convert(file);
    const clean = await this.stripAs("jpeg", jpeg).finally(() => this.discard(jpeg));
    return { file: clean, isConverted: true };
  }

  discard(copy: MediaFile): Promise<void> {
    return this.platform.files.remove(copy.source);
  }

  private async stripAs(format: MediaFormat, file: MediaFile): Promise<MediaFile> {
    const source = await this.newUri("clean");
    const size = await stripMetadata(this.platform.files, format, file.source, source);
    return { source, path: file.path, size };
  }

  private async encode(
    file: MediaFile,
    photo: { quality: number; longEdge?: number },
    video: { longEdge?: number },
  ): Promise<MediaFile> {
    const { files, media } = this.platform;
    const format = await formatOf(files, file.source);
    if (!format && CLEANABLE_NAME.test(file.path)) throw damaged();
    const isVideo = VIDEO_FORMATS.has(format);
    if (!media || !(isVideo || PHOTO_FORMATS.has(format))) throw unsupported();

    const extension = isVideo ? "mp4" : "jpg";
    const source = await this.newUri(extension);
    if (isVideo) await media.toMp4(file.source, source, video);
    else await media.toJpeg(file.source, source, photo);
    const made = await files.stat(source);
    if (!made?.size) throw damaged();
    return { source, path: `${splitExtension(file.path)[0]}.${extension}`, size: made.size };
  }

  private async newUri(extension: string): Promise<string> {
    const { files } = this.platform;
    if (this.made === 0) await files.ensureFolder(this.folder, true);
    const uri = files.join(this.folder, `${++this.made}.${extension}`);
    // A writer keeps the bytes that it finds, and a killed run may have left some.
    await files.remove(uri);
    return uri;
  }
}

function isNamedLikeMedia(path: string): boolean {
  return ["photo", "video"].includes(kindOf(path)) && !NOT_FROM_A_CAMERA.test(path);
}
