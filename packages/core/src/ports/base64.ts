/** Standard base64 in native code, for anything longer than a key: a phone has no JIT. */
export interface Base64 {
  encode(bytes: Uint8Array): string;
  decode(text: string): Uint8Array;
}
