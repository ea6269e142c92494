// Runs one of the project's TypeScript programs, from the folder that the user is in.
import { join } from "node:path";
import { ROOT } from "../bin/build-cache.js";
import { run, setUp, USER_FOLDER } from "./toolchain.js";

const [program = "", ...args] = process.argv.slice(2);

setUp();
const command = ["node", "--experimental-strip-types", join(ROOT, program), ...args];
process.exitCode = run(command, { cwd: USER_FOLDER });
