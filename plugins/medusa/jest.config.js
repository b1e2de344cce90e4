module.exports = {
  roots: ['test'],
  transform: { '\\.ts$': '@swc/jest' },
  setupFiles: ['./test/environment.ts'],
  // The first hook of a file migrates and starts Medusa.
  testTimeout: 180_000,
  restoreMocks: true,
};
