import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: "default", include: ["{src,dev}/**/*.test.ts", "test/*.test.ts"] },
      },
      { extends: true, test: { name: "resilience", include: ["test/resilience/*.test.ts"] } },
    ],
  },
});
