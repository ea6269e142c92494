import { Failure, type FailureCode } from "@dfs/core/failure";
import type { Archives } from "@dfs/core/ports/archives";
import {
  EncryptionMethods,
  ErrorCodes,
  getUncompressedSize,
  isPasswordProtected,
  unzip,
  unzipWithPassword,
  zip,
  zipWithPassword,
} from "react-native-zip-archive";
import { removeIfThere, resolvePath } from "./ports/uris";
import { copyToCache } from "./ports/working-copies";

const CAUSES = new Map<unknown, FailureCode>([
  [ErrorCodes.WRONG_PASSWORD, "wrong-password"],
  [ErrorCodes.UNSAFE_PATH, "unsafe-path"],
  [ErrorCodes.FILE_NOT_FOUND, "source-missing"],
  [ErrorCodes.ZIP, "write-failed"],
]);

function explain(error: unknown): never {
  if (error instanceof Failure) throw error;
  if (/ENOSPC|no space/i.test(String(error))) throw new Failure("no-space");
  const code = error instanceof Error && "code" in error ? error.code : null;
  throw new Failure(CAUSES.get(code) ?? "damaged-file");
}

export function createArchives(): Archives {
  return {
    async zip(folder, to, password) {
      const [source, target] = [resolvePath(folder), resolvePath(to)];
      // Left to itself, the library would use ZipCrypto, which is broken.
      const packing = password
        ? zipWithPassword(source, target, password, EncryptionMethods.AES_256)
        : zip(source, target);
      await packing.catch(explain);
    },

    async unzip(archive, folder, { password, checkSize }) {
      const copy = archive.startsWith("content://") ? await copyToCache(archive) : null;
      const [source, target] = [resolvePath(copy ?? archive), resolvePath(folder)];
      try {
        await checkSize(await getUncompressedSize(source));
        if (!(await isPasswordProtected(source))) await unzip(source, target);
        else if (password) await unzipWithPassword(source, target, password);
        else throw new Failure("wrong-password");
      } catch (error) {
        explain(error);
      } finally {
        if (copy) removeIfThere(copy);
      }
    },
  };
}
