import { bytesOf, MIB, sha256 } from "@dfs/core/testing/scene";
import { expect, test } from "vitest";
import { createFileReader } from "./file-reader";

test.each([3, 6])("a resumed file of %i MiB is read from where it stopped", async (mebibytes) => {
  const bytes = bytesOf(mebibytes * MIB);
  const read = await createFileReader(new File([bytes], "photo.jpg")).read(MIB, MIB);
  expect(sha256(read)).toBe(sha256(bytes.subarray(MIB, 2 * MIB)));
});
