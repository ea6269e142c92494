import { concatBytes } from "@dfs/core/util/bytes";
import { browserCrypto } from "../platform/crypto";

/** The bytes as the page's cipher gives them, from a record that holds nothing else. */
export async function received(bytes: Uint8Array): Promise<Uint8Array> {
  const cipher = browserCrypto.createCipher("ChaChaPoly", browserCrypto.randomBytes(32));
  const nonce = browserCrypto.randomBytes(12);
  return cipher.open(nonce, concatBytes(await cipher.seal(nonce, [bytes])));
}
