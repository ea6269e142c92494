import { ownBuffer, readBuffer } from "./array-buffers";

/** Like quick-base64, Node converts with simdutf, on the calling thread. */
export const quickBase64 = {
  base64FromArrayBuffer: (buffer: ArrayBuffer, urlSafe: boolean) =>
    readBuffer(buffer).toString(urlSafe ? "base64url" : "base64"),
  base64ToArrayBuffer: (text: string) => ownBuffer(Buffer.from(text, "base64")),
};
