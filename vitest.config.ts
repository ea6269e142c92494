import { defineConfig } from "vitest/config";

const exclude = ["**/node_modules/**"];

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: "unit",
          include: ["{apps,packages}/**/*.test.ts"],
          exclude: [...exclude, "**/*.e2e.test.ts"],
          // The caps under which every limit and every refusal is tested.
          testTimeout: 60_000,
          execArgv: ["--max-old-space-size=512"],
        },
      },
      {
        test: {
          name: "e2e",
          include: ["{apps,packages,tests}/**/*.e2e.test.ts"],
          exclude,
          testTimeout: 180_000,
          hookTimeout: 180_000,
        },
      },
    ],
  },
});
