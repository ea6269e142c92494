/** The page that a QR code opens: one HTML document that loads nothing else. */
export interface GuestPage {
  gzipped: Uint8Array;
  /** The base64 SHA-256 of the text of each inline `<script>`. */
  scriptHashes: readonly string[];
  /** The same for each inline `<style>`. */
  styleHashes: readonly string[];
}

export function contentSecurityPolicy(page: GuestPage): string {
  const allow = (hashes: readonly string[]) => hashes.map((hash) => `'sha256-${hash}'`).join(" ");
  return [
    "default-src 'none'",
    `script-src ${allow(page.scriptHashes)} 'wasm-unsafe-eval'`,
    `style-src ${allow(page.styleHashes) || "'none'"}`,
    "worker-src blob:",
    "connect-src 'self'",
    "img-src blob: data:",
    "media-src blob:",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join("; ");
}
