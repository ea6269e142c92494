import { damaged, textAt, unsupported } from "../byte-source";
import { type Box, boxesIn, Fields, findBox, requireBox, type Span } from "./boxes";

/** Where a track's samples lie in the file, as one span for each chunk of them. */
export function sampleSpans(table: Box[], isSound: boolean): Span[] {
  const wideOffsets = findBox(table, "co64");
  const offsets = new Fields((wideOffsets ?? requireBox(table, "stco")).body, 4);
  const runs = new Fields(requireBox(table, "stsc").body, 4);
  const sizeOfNext = sampleSizes(table, isSound);

  let runsLeft = runs.number(4);
  const startOfNextRun = () => (runsLeft-- > 0 ? runs.number(4) : Infinity);
  let nextRun = startOfNextRun();
  let samplesPerChunk = 0;
  const spans: Span[] = [];
  const chunkCount = offsets.number(4);
  for (let chunk = 1; chunk <= chunkCount; chunk++) {
    while (nextRun <= chunk) {
      samplesPerChunk = runs.number(4);
      runs.skip(4);
      nextRun = startOfNextRun();
    }
    const start = offsets.number(wideOffsets ? 8 : 4);
    const size = sizeOfNext(samplesPerChunk);
    if (size > 0) spans.push({ start, end: start + size });
  }
  return spans;
}

/** Gives a function that adds up the next `count` samples. */
function sampleSizes(table: Box[], isSound: boolean): (count: number) => number {
  if (findBox(table, "stz2")) throw unsupported();
  const sizes = new Fields(requireBox(table, "stsz").body, 4);
  const uniform = sizes.number(4);
  let left = sizes.number(4);
  const packet = uniform === 1 && isSound ? soundPacket(table) : { samples: 1, bytes: uniform };
  return (wanted) => {
    const count = Math.min(wanted, left);
    left -= count;
    if (uniform > 0) return Math.ceil(count / packet.samples) * packet.bytes;
    let total = 0;
    for (let index = 0; index < count; index++) total += sizes.number(4);
    return total;
  };
}

/** Older QuickTime sound gives every sample the size 1, and the real one in its description. */
function soundPacket(table: Box[]): { samples: number; bytes: number } {
  const [description] = boxesIn(requireBox(table, "stsd").body.subarray(8));
  if (!description) throw damaged();
  const field = (at: number, size: number) => new Fields(description.body, at).number(size);
  const version = field(8, 2);
  if (version === 1) return { samples: field(28, 4) || 1, bytes: field(36, 4) };
  if (version === 2) return { samples: field(60, 4) || 1, bytes: field(56, 4) };
  const channels = field(16, 2);
  const codec = textAt(description.whole, 4, 4);
  if (["ulaw", "alaw"].includes(codec)) return { samples: 1, bytes: channels };
  if (["raw ", "twos", "sowt", "NONE"].includes(codec)) {
    return { samples: 1, bytes: (channels * field(18, 2)) / 8 };
  }
  throw unsupported();
}
