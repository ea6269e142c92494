import { hex, utf8 } from "@scure/base";
import { describe, expect, it } from "vitest";
import { type AppCrypto, type Crypto, type Suite, TAG_BYTES } from "../ports/crypto";
import { concatBytes } from "../util/bytes";
import { expectBytes, expectHex, MIB, pattern, type SetUp } from "./helpers";

// RFC 7748, section 6.1.
const PRIVATE_KEY = "77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a";
const PUBLIC_KEY = "8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a";
const OTHER_PUBLIC_KEY = "de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f";
const SHARED_SECRET = "4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742";

/** Sixteen zero bytes under an all-zero key and nonce, as OpenSSL seals them. */
const SEALED_ZEROS: Record<Suite, string> = {
  AESGCM: "cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919",
  ChaChaPoly: "9f07e7be5551387a98ba977c732d080dc34a88047320f52aa2c6683ef8084d2f",
};

export function cryptoContract(
  name: string,
  setUp: SetUp<Crypto>,
  suites: Suite[] = ["AESGCM", "ChaChaPoly"],
): void {
  describe(`crypto: ${name}`, () => {
    it("gives fresh random bytes", async () => {
      const crypto = await setUp();
      expect(crypto.randomBytes(32)).toHaveLength(32);
      expect([...crypto.randomBytes(32)]).not.toEqual([...crypto.randomBytes(32)]);
    });

    it("agrees on X25519's published secret, and refuses a key of low order", async () => {
      const crypto = await setUp();
      const privateKey = hex.decode(PRIVATE_KEY);
      expectHex(crypto.publicKey(privateKey), PUBLIC_KEY);
      expectHex(crypto.agree(privateKey, hex.decode(OTHER_PUBLIC_KEY)), SHARED_SECRET);
      expect(() => crypto.agree(privateKey, new Uint8Array(32))).toThrow();
    });

    it("matches the published SHA-256 and HMAC values", async () => {
      const crypto = await setUp();
      expectHex(
        crypto.sha256(utf8.decode("xabcx").subarray(1, 4)),
        "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
      );
      expectHex(
        crypto.hmacSha256(utf8.decode("Jefe"), utf8.decode("what do ya want for nothing?")),
        "5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843",
      );
    });

    it.each([0, 3, 100 * MIB])("hashes streams side by side, told of %i bytes", async (told) => {
      const crypto = await setUp();
      const hashOne = async (length: number) => {
        const bytes = pattern(length, length);
        const hasher = crypto.createHasher(told);
        const reused = new Uint8Array(MIB + 7);
        for (let offset = 0; offset < length; offset += reused.length) {
          const piece = bytes.subarray(offset, offset + reused.length);
          reused.set(piece);
          await hasher.update(reused.subarray(0, piece.length));
        }
        expectHex(crypto.sha256(bytes), await hasher.digest());
      };
      const abandoned = crypto.createHasher(told);
      await abandoned.update(pattern(10));
      abandoned.dispose();
      await Promise.all([0, 1, MIB, 5 * MIB + 1, 6 * MIB].map(hashOne));
    });

    describe.each(suites)("%s", (suite) => {
      const nonce = new Uint8Array(12);

      it("seals as OpenSSL does", async () => {
        const cipher = (await setUp()).createCipher(suite, new Uint8Array(32));
        expectHex(concatBytes(await cipher.seal(nonce, [new Uint8Array(16)])), SEALED_ZEROS[suite]);
      });

      it.each([0, 1, MIB + 1])("opens %i bytes that were sealed in parts", async (length) => {
        const cipher = (await setUp()).createCipher(suite, pattern(32));
        const plain = pattern(length);
        const parts = [plain.subarray(0, 5), plain.subarray(5)];
        const sealed = concatBytes(await cipher.seal(nonce, parts, pattern(9)));
        expect(sealed).toHaveLength(length + TAG_BYTES);
        const opening = cipher.open(nonce, sealed, pattern(9));
        sealed.fill(0);
        expectBytes(await opening, pattern(length));
      });

      it("refuses changed bytes, another nonce, other data and a short input", async () => {
        const cipher = (await setUp()).createCipher(suite, pattern(32));
        const sealed = concatBytes(await cipher.seal(nonce, [pattern(40)]));
        const flipped = (at: number) => sealed.map((byte, index) => (index === at ? ~byte : byte));
        const attempts = [
          async () => cipher.open(nonce, flipped(0)),
          async () => cipher.open(nonce, flipped(sealed.length - 1)),
          async () => cipher.open(pattern(12), sealed),
          async () => cipher.open(nonce, sealed, pattern(1)),
          async () => cipher.open(nonce, sealed.subarray(0, 4)),
        ];
        for (const attempt of attempts) await expect(attempt()).rejects.toThrow();
      });
    });
  });
}

export function appCryptoContract(name: string, setUp: SetUp<AppCrypto>): void {
  cryptoContract(name, setUp);

  it(`crypto: ${name} matches the scrypt value of RFC 7914`, async () => {
    const cost = { N: 16384, r: 8, p: 1 };
    const [secret, salt] = [utf8.decode("pleaseletmein"), utf8.decode("SodiumChloride")];
    expectHex(
      await (await setUp()).scrypt(secret, salt, cost),
      "7023bdcb3afd7348461c06cd81fd38ebfda8fbba904f8e3ea9b543f6545da1f2",
    );
  });
}
