import { type ByteSource, damaged, textAt } from "./byte-source";
import { Recipe } from "./recipe";

const IMAGE = 0x2c;
const EXTENSION = 0x21;
const TRAILER = 0x3b;
const FRAME_CONTROL = 0xf9;
const APPLICATION = 0xff;
/** Looping and the colour profile. */
const KEPT_APPLICATIONS = new Set(["NETSCAPE2.0", "ANIMEXTS1.0", "ICCRGBG1012"]);

const paletteBytes = (flags = 0) => (flags & 0x80 ? 3 * 2 ** ((flags & 7) + 1) : 0);

export async function cleanGif(source: ByteSource): Promise<Recipe> {
  const recipe = new Recipe();
  let at = 13 + paletteBytes((await source.read(0, 13))[10]);
  recipe.copy(0, at);
  for (;;) {
    const [introducer] = await source.read(at, 1);
    let end: number;
    if (introducer === TRAILER) {
      recipe.copy(at, at + 1);
      return recipe;
    } else if (introducer === IMAGE) {
      end = await endOfBlocks(source, at + 11 + paletteBytes((await source.read(at, 10))[9]));
      recipe.copy(at, end);
    } else if (introducer === EXTENSION) {
      const [, label] = await source.read(at, 2);
      const application = label === APPLICATION ? textAt(await source.read(at, 14), 3, 11) : "";
      end = await endOfBlocks(source, at + 2);
      const isFrameControl = label === FRAME_CONTROL && end - at === 8;
      if (isFrameControl || KEPT_APPLICATIONS.has(application)) recipe.copy(at, end);
    } else {
      throw damaged();
    }
    at = end;
  }
}

/** Skips blocks that each start with their length, up to the empty one. */
async function endOfBlocks(source: ByteSource, start: number): Promise<number> {
  for (let offset = start; ; ) {
    const bytes = await source.readAhead(offset, 1);
    let at = 0;
    for (let length = bytes[at]; length !== undefined; length = bytes[at]) {
      at += length + 1;
      if (length === 0) return offset + at;
    }
    offset += at;
  }
}
