import { ROOM_LIMITS } from "@dfs/core/hosting/limits";

const LONG_EDGE = 320;
const QUALITIES = [0.75, 0.5, 0.25];
/** A phone may never load a video that is not on screen. */
const VIDEO_PATIENCE_MS = 3000;

/** A small upright JPEG without metadata. Null where this browser cannot decode the file. */
export async function makeThumbnail(
  file: File,
  kind: "photo" | "video",
): Promise<Uint8Array | null> {
  try {
    return await encode(await (kind === "photo" ? drawPhoto(file) : drawVideo(file)));
  } catch {
    return null;
  }
}

async function drawPhoto(file: File): Promise<HTMLCanvasElement> {
  // Decodes and shrinks off this thread.
  const bitmap = await createImageBitmap(file, { resizeWidth: LONG_EDGE, resizeQuality: "medium" });
  const canvas = draw(bitmap, bitmap.width, bitmap.height);
  bitmap.close();
  return canvas;
}

async function drawVideo(file: File): Promise<HTMLCanvasElement> {
  const video = document.createElement("video");
  const url = URL.createObjectURL(file);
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
    URL.revokeObjectURL(url);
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
    context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  }
  return canvas;
}

async function encode(canvas: HTMLCanvasElement): Promise<Uint8Array | null> {
  for (const quality of QUALITIES) {
    const jpeg = await new Promise<Blob | null>((done) =>
      canvas.toBlob(done, "image/jpeg", quality),
    );
    if (jpeg && jpeg.size < ROOM_LIMITS.thumbnailBytes) {
      return new Uint8Array(await jpeg.arrayBuffer());
    }
  }
  return null;
}
