/** Runs every test as `platform`, which selects Platform.OS and the .ios or .android files of libraries. */
function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const {
    '\\.[jt]sx?$': [babelJest, babelOptions],
    ...assetTransforms
  } = preset.transform;
  return {
    ...preset,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    resolver: '<rootDir>/test/harness/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/harness/nativeModules.ts'],
    transform: {
      ...assetTransforms,
      '\\.m?[jt]sx?$': [babelJest, { ...babelOptions, presets: ['babel-preset-expo'] }],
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

module.exports = { projects: [createProject('ios'), createProject('android')], testTimeout: 60_000 };
