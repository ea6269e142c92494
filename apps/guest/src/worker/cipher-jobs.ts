import { openInPlace, type Sealing, sealInPlace } from "../platform/chacha";
import { handOver } from "../platform/hand-over";

export const cipherJobs = {
  seal: (sealing: Sealing, bytes: Uint8Array) => handOver(sealInPlace(sealing, bytes)),
  open: (sealing: Sealing, bytes: Uint8Array) => handOver(openInPlace(sealing, bytes)),
};
