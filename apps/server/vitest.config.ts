import { defineConfig } from "vitest/config";

export default defineConfig({
  test: { testTimeout: 60_000, maxConcurrency: 10, expect: { poll: { timeout: 20_000 } } },
});
