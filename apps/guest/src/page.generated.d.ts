import type { PackedPage } from "./packed-page";

/** Written by `embed.js`. */
export const packedPage: PackedPage;
