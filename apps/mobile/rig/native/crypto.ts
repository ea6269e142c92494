import * as node from "node:crypto";
import { ownBuffer, readBuffer } from "./array-buffers";

interface CipherArgs {
  isCipher: boolean;
  cipherType: node.CipherGCMTypes;
  cipherKey: ArrayBuffer;
  iv: ArrayBuffer;
}

function createCipher({ isCipher, cipherType, cipherKey, iv }: CipherArgs) {
  const args = [cipherType, readBuffer(cipherKey), readBuffer(iv)] as const;
  const cipher = isCipher ? node.createCipheriv(...args) : node.createDecipheriv(...args);
  return {
    update: (data: ArrayBuffer) => ownBuffer(cipher.update(readBuffer(data))),
    final: () => ownBuffer(cipher.final()),
    setAAD: (data: ArrayBuffer) => Boolean(cipher.setAAD(readBuffer(data))),
    getAuthTag: () => "getAuthTag" in cipher && ownBuffer(cipher.getAuthTag()),
    setAuthTag: (tag: ArrayBuffer) =>
      "setAuthTag" in cipher && Boolean(cipher.setAuthTag(readBuffer(tag))),
  };
}

class Digest {
  private state: node.Hash | ReturnType<typeof node.createHmac> | undefined;

  createHash(algorithm: string) {
    this.state = node.createHash(algorithm);
  }
  createHmac(algorithm: string, key: ArrayBuffer) {
    this.state = node.createHmac(algorithm, readBuffer(key));
  }
  update(data: ArrayBuffer) {
    this.state?.update(readBuffer(data));
  }
  digest() {
    return this.state && ownBuffer(this.state.digest());
  }
}

/** X25519 keys in DER, the only kind that the app uses. They are exported raw. */
class KeyHandle {
  private key: node.KeyObject | undefined;

  init(keyType: number, der: ArrayBuffer) {
    const input = { key: readBuffer(der), format: "der" } as const;
    this.key =
      keyType === 2
        ? node.createPrivateKey({ ...input, type: "pkcs8" })
        : node.createPublicKey({ ...input, type: "spki" });
    return true;
  }
  getAsymmetricKeyType() {
    return this.key?.asymmetricKeyType;
  }
  exportKey() {
    const { d, x = "" } = this.key?.export({ format: "jwk" }) ?? {};
    return ownBuffer(Buffer.from(d ?? x, "base64url"));
  }
}

function diffieHellman(privateKey: ArrayBuffer, publicKey: ArrayBuffer) {
  const [d, x] = [privateKey, publicKey].map((key) => readBuffer(key).toString("base64url"));
  const curve = { kty: "OKP", crv: "X25519", x };
  return ownBuffer(
    node.diffieHellman({
      // Node wants `x` on a private key too, and ignores it.
      privateKey: node.createPrivateKey({ key: { ...curve, d }, format: "jwk" }),
      publicKey: node.createPublicKey({ key: curve, format: "jwk" }),
    }),
  );
}

type ScryptArgs = [ArrayBuffer, ArrayBuffer, number, number, number, number, number];

const deriveKey = (...[secret, salt, N, r, p, maxmem, length]: ScryptArgs) =>
  new Promise((resolve, reject) =>
    node.scrypt(readBuffer(secret), readBuffer(salt), length, { N, r, p, maxmem }, (error, key) =>
      error ? reject(error) : resolve(ownBuffer(key)),
    ),
  );

/** quick-crypto's hybrid objects. Like Node they wrap OpenSSL, on the calling thread. */
export const cryptoObjects = {
  Cipher: () => ({ getCipherInfo: (name: string) => node.getCipherInfo(name) }),
  CipherFactory: () => ({ createCipher }),
  Hash: () => new Digest(),
  Hmac: () => new Digest(),
  KeyObjectHandle: () => new KeyHandle(),
  EdKeyPair: () => ({ setCurve() {}, diffieHellman }),
  Scrypt: () => ({ deriveKey }),
  Random: () => ({
    randomFillSync: (buffer: ArrayBuffer, offset: number, size: number) =>
      node.randomFillSync(readBuffer(buffer), offset, size),
  }),
  Utils: () => ({
    bufferToString: (buffer: ArrayBuffer, encoding: BufferEncoding, start: number, end: number) =>
      readBuffer(buffer).toString(encoding, start, end),
    stringToBuffer: (text: string, encoding: BufferEncoding) =>
      ownBuffer(Buffer.from(text, encoding)),
  }),
};
