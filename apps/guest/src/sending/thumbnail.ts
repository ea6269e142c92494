import { ROOM_LIMITS } from "@dfs/core/hosting/limits";
import { base64 } from "@scure/base";

const LONG_EDGE = 320;
const QUALITIES = [0.75, 0.5, 0.25];
/** A phone may never load a video that is not on screen. */
const VIDEO_PATIENCE_MS = 3000;

/** A small upright JPEG without metadata. Null where this browser cannot decode the file. */
export async function makeThumbnail(
  file: File,
  kind: "photo" | "video",
): Promise<Uint8Array | null> {
  const url = URL.createObjectURL(file);
  try {
    return encode(await (kind === "photo" ? drawPhoto(url) : drawVideo(url)));
  } catch {
    return null;
  } finally {
    URL.revokeObjectURL(url);
  }
}

/** Drawn small, a JPEG is decoded small. `decode` and `createImageBitmap` make every pixel. */
async function drawPhoto(url: string): Promise<HTMLCanvasElement> {
  const image = new Image();
  await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src: url }));
  return draw(image, image.naturalWidth, image.naturalHeight);
}

async function drawVideo(url: string): Promise<HTMLCanvasElement> {
  const video = document.createElement("video");
  try {
    await new Promise((resolve, reject) => {
      video.muted = true;
      video.playsInline = true;
      video.onloadedmetadata = () => {
        video.currentTime = Math.min(1, video.duration / 2);
      };
      video.onseeked = resolve;
      video.onerror = reject;
      video.src = url;
      setTimeout(reject, VIDEO_PATIENCE_MS);
    });
    return draw(video, video.videoWidth, video.videoHeight);
  } finally {
    video.removeAttribute("src");
    video.load();
  }
}

function draw(picture: CanvasImageSource, width: number, height: number): HTMLCanvasElement {
  const scale = LONG_EDGE / Math.max(width, height, LONG_EDGE);
  const canvas = document.createElement("canvas");
  canvas.width = Math.round(width * scale);
  canvas.height = Math.round(height * scale);
  const context = canvas.getContext("2d");
  if (context) {
    // JPEG would turn a clear background black.
    context.fillStyle = "white";
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = "medium";
    context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  }
  return canvas;
}

/** Chromium's `toBlob` waits for the page to idle, which it seldom does while it sends. */
function encode(canvas: HTMLCanvasElement): Uint8Array | null {
  for (const quality of QUALITIES) {
    const jpeg = base64.decode(canvas.toDataURL("image/jpeg", quality).split(",")[1] ?? "");
    if (jpeg.length < ROOM_LIMITS.thumbnailBytes) return jpeg;
  }
  return null;
}
