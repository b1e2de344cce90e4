import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each file has its own server and database, so files can share the loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
