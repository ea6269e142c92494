import { fileURLToPath } from "node:url";
import { version } from "../../../../package.json";

export const VERSION = version;

/** The checkout or the installed package. In the bundle, `import.meta.url` still names this file. */
export const INSTALL_ROOT = fileURLToPath(new URL("../../../..", import.meta.url));
