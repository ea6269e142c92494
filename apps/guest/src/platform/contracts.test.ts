import "../testing/thread-workers";
import { clockContract } from "@dfs/core/contracts/clock";
import { cryptoContract } from "@dfs/core/contracts/crypto";
import { browserClock } from "./clock";
import { browserCrypto } from "./crypto";

clockContract("browser", async () => ({ clock: browserClock }));
cryptoContract("browser", async () => browserCrypto, ["ChaChaPoly"]);
