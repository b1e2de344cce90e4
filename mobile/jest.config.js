/** Runs every test as `platform`, which selects Platform.OS and the .ios or .android files of libraries. */
function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const {
    '\\.[jt]sx?$': [babelJest, { caller }],
    ...assetTransforms
  } = preset.transform;

  function createBabelTransform(presetOptions) {
    const options = {
      // Metro names the engine too. Without it, the preset compiles everything to ES5.
      caller: { ...caller, engine: 'hermes' },
      presets: [['babel-preset-expo', presetOptions]],
      // Babel would otherwise search for these files once per module and test file.
      babelrc: false,
      browserslistConfigFile: false,
      configFile: false,
    };
    return [babelJest, options];
  }

  return {
    ...preset,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    resolver: '<rootDir>/test/harness/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/harness/globals.ts', '<rootDir>/test/harness/nativeModules.ts'],
    // Reading a global is slow in Jest's sandbox, and React and tweetnacl read these in their inner loops.
    globals: { __DEV__: true },
    sandboxInjectedGlobals: ['__DEV__', 'Array', 'Error', 'Math', 'Object'],
    transform: {
      ...assetTransforms,
      // The worklets plugin is slow, and libraries need it only for the UI thread, which Jest lacks.
      '/node_modules/.+\\.m?[jt]sx?$': createBabelTransform({ reanimated: false }),
      '\\.m?[jt]sx?$': createBabelTransform({}),
    },
    // These packages ship as ES modules only.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(supercluster|kdbush|'),
    ),
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
      // The React Native build of axios needs XMLHttpRequest, which Node lacks.
      '^axios$': require.resolve('axios'),
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/harness/globalSetup.js',
  globalTeardown: '<rootDir>/test/harness/globalTeardown.js',
  // Jest's default leaves one core unused, which is half of a CI runner.
  maxWorkers: '100%',
  testTimeout: 120_000,
};
