import { describe, expect, it } from "vitest";
import type { Secrets } from "../ports/platform";
import type { SetUp } from "./helpers";

export function secretsContract(name: string, setUp: SetUp<Secrets>): void {
  describe(`secrets: ${name}`, () => {
    it("keeps the first secret of each name", async () => {
      const secrets = await setUp();
      expect(await secrets.getOrCreate("first", () => "one")).toBe("one");
      expect(await secrets.getOrCreate("second", () => "two")).toBe("two");
      expect(await secrets.getOrCreate("first", () => "other")).toBe("one");
    });

    it("gives callers that race the same secret", async () => {
      const secrets = await setUp();
      const racing = ["a", "b", "c"].map((secret) => secrets.getOrCreate("raced", () => secret));
      const results = await Promise.all(racing);
      expect(new Set([...results, await secrets.getOrCreate("raced", () => "d")]).size).toBe(1);
    });
  });
}
