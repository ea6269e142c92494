// These encode nothing. They note their options, and answer in the shapes that the real ones do.
import { readFileSync, writeFileSync } from "node:fs";
import { handset, recorded } from "../handset";
import { locate } from "./documents";
import { fileSystem } from "./file-system";

let outputs = 0;

function writeOutput(content: string): string {
  const uri = `${fileSystem.cacheDirectory}output-${outputs++}`;
  writeFileSync(locate(uri).path, content);
  return uri;
}

/** A file that holds "damaged" cannot be decoded. */
function decode(uri: string): string {
  const content = readFileSync(locate(uri).path, "utf8");
  if (content === "damaged") throw new Error("Could not decode the file");
  return content;
}

export const imageManipulator = {
  manipulate: (uri: string, options?: object) => ({
    release: recorded("releaseImage"),
    async renderAsync() {
      await recorded("loadImage")(options);
      const content = decode(uri);
      return {
        release: recorded("releaseImage"),
        async saveAsync(saveOptions: object) {
          await recorded("saveImage")(saveOptions);
          return { uri: writeOutput(`JPEG of ${content}`) };
        },
      };
    },
  }),
};

let isAwake = false;

export const compressor = {
  async compress(uri: string, options: object) {
    await recorded("compressVideo")(options);
    if (uri.startsWith("content:")) throw new Error("It takes the uri's path for a file's");
    const content = decode(uri);
    // It hands back an input that is not over its minimum size.
    return content === "" ? uri : writeOutput(`MP4 of ${content}`);
  },

  async createVideoThumbnail(uri: string) {
    // Android reads it with Java's URLDecoder.
    const source = handset.os === "android" ? uri.replaceAll("+", "%20") : uri;
    const frame = writeOutput(`frame of ${decode(source)}`);
    return { path: handset.os === "ios" ? locate(frame).path : frame };
  },

  async activateBackgroundTask() {
    // Android takes a second wake lock and loses the first, which is worse.
    if (isAwake) throw new Error("There is a background task already");
    isAwake = true;
    await recorded("stayAwake")();
  },

  async deactivateBackgroundTask() {
    if (!isAwake) throw new Error("There is no active background task");
    isAwake = false;
    await recorded("letSleep")();
  },
};
