import { existsSync, readFileSync } from "node:fs";
import { hex } from "@scure/base";
import { expect, test } from "vitest";
import { testCrypto } from "../testing/test-crypto";
import { concatBytes } from "../util/bytes";
import { keyPairOf } from "./identity";
import { NoiseHandshake } from "./noise";
import { RecordKeys } from "./records";

const FILE = new URL("../../../../../shared/data/noise-xx-vectors.json", import.meta.url);

test.skipIf(!existsSync(FILE)).each(["AESGCM", "ChaChaPoly"])(
  "the %s vector passes",
  async (suite) => {
    const vector = JSON.parse(readFileSync(FILE, "utf8")).vectors.find(
      ({ protocol_name }) => protocol_name === `Noise_XX_25519_${suite}_SHA256`,
    );
    const sides = ["init", "resp"].map((side) => {
      const field = (name) => hex.decode(vector[`${side}_${name}`]);
      const [own, ephemeral] = ["static", "ephemeral"].map((key) =>
        keyPairOf(testCrypto, field(key)),
      );
      return new NoiseHandshake(
        testCrypto,
        suite,
        side === "init",
        field("prologue"),
        own,
        ephemeral,
      );
    });

    for (const [at, { payload, ciphertext }] of vector.messages.slice(0, 3).entries()) {
      const sent = await sides[at % 2].write(hex.decode(payload));
      expect(hex.encode(sent)).toBe(ciphertext);
      expect(hex.encode(await sides[1 - (at % 2)].read(sent))).toBe(payload);
    }
    const results = sides.map((side) => side.finish());
    expect(results.map(({ hash }) => hex.encode(hash))).toEqual(
      Array(2).fill(vector.handshake_hash),
    );
    expect(results[0].sendKey).toEqual(results[1].receiveKey);

    const keys = results.map(({ sendKey }) => new RecordKeys(testCrypto, suite, sendKey));
    for (const [at, { payload, ciphertext }] of vector.messages.slice(3).entries()) {
      const { cipher, nonce } = keys[(at + 1) % 2].next();
      expect(hex.encode(concatBytes(cipher.seal(nonce, [hex.decode(payload)])))).toBe(ciphertext);
    }
  },
);

test("both ends change keys in step, and no key serves more than 2^15 records", () => {
  const key = testCrypto.randomBytes(32);
  const ends = [0, 1].map(() => new RecordKeys(testCrypto, "AESGCM", key));
  for (let count = 0; count < 2 ** 15; count++) for (const end of ends) end.next();
  const [sender, receiver] = ends.map((end) => end.next());
  const sealed = concatBytes(sender.cipher.seal(sender.nonce, [Uint8Array.of(7)]));
  expect([...receiver.cipher.open(receiver.nonce, sealed)]).toEqual([7]);
  expect(() => testCrypto.createCipher("AESGCM", key).open(sender.nonce, sealed)).toThrow();
});
