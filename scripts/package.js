// Not a `prepack` script, because npm would then run the whole set-up for an install from git.
import { run, setUp } from "./toolchain.js";
import { exportWindow } from "./window-export.js";

setUp();
exportWindow();
process.exitCode = run(["npm", "pack", ...process.argv.slice(2)]);
