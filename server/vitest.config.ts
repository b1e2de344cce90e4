import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each file has its own server and database, so files can share the loaded modules.
    isolate: false,
    // A server opens up to 18 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
