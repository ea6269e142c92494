import { describe, expect, it } from "vitest";
import type { Base64 } from "../ports/base64";
import type { SetUp } from "./helpers";

export function base64Contract(name: string, setUp: SetUp<{ base64: Base64 }>): void {
  describe(`base64: ${name}`, () => {
    it("converts parts of a buffer, with padding and the standard alphabet", async () => {
      const { base64 } = await setUp();
      const buffer = Uint8Array.of(1, 0xfb, 0xff, 0xbf, 0, 1);
      for (const [length, text] of ["", "+w==", "+/8=", "+/+/", "+/+/AA=="].entries()) {
        const bytes = buffer.subarray(1, 1 + length);
        expect(base64.encode(bytes)).toBe(text);
        expect([...base64.decode(text)]).toEqual([...bytes]);
      }
    });
  });
}
