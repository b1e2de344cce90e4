import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoPlugin from 'eslint-plugin-expo';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', '**/*.spec.*', '**/test/**', 'e2e/**'];
const PRODUCTION_FILES = ['{contracts,map-tiles,mobile,server,web,plugins}/**/*.{ts,tsx}'];

// Each layer may import only from the layers after it.
const APP_LAYERS = ['app', 'components', 'hooks', 'apis', 'lib', 'constants'].map((name) => `./mobile/${name}/**`);
const SERVER_LAYERS = ['{routes,*Routes,jobs}', 'service', 'queries'].map(
  (name) => `./server/src/modules/*/${name}.ts`,
);

function createLayerZones(layers) {
  return layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1),
    message: 'Imports run one way; see docs/architecture.md.',
  }));
}

const IMPORT_ZONES = [
  ...createLayerZones(APP_LAYERS),
  ...createLayerZones(SERVER_LAYERS),
  {
    target: ['./mobile/app/**', './mobile/components/**'],
    from: './mobile/apis/**',
    message: 'Routes and components reach the API through hooks.',
  },
  {
    target: [SERVER_LAYERS[0], './server/src/pages/**', './server/src/middleware/**'],
    from: SERVER_LAYERS[2],
    message: 'Only services call queries.',
  },
  {
    target: './contracts/**',
    from: './{map-tiles,mobile,server,web}/**',
    message: 'contracts/ imports no other workspace.',
  },
  { target: './{map-tiles,mobile,web}/**', from: './server/**', message: 'Clients reach the server over HTTP.' },
  {
    target: './**',
    from: ['./{dev,e2e,bench}/**', './{contracts,map-tiles,mobile,server,web}/test/**'],
    message: 'Production code imports no development or test code.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.medusa/', '**/expo-env.d.ts', '**/test-results/']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  importPlugin.flatConfigs.typescript,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    settings: {
      'import/resolver': { typescript: { project: `${import.meta.dirname}/mobile/tsconfig.json` } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }] },
  },
  {
    files: ['server/src/modules/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^\\.\\./[\\w-]+/(?!service$)', message: 'Use another module through its service.' }] },
      ],
    },
  },
  {
    files: ['server/src/modules/*/{service,queries}.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?hono|/(http|middleware)/', message: 'Services know nothing of HTTP.' }] },
      ],
    },
  },
  { files: ['{mobile,web,dev/mobile}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{mobile,dev/mobile,contracts,map-tiles/src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { expo: expoPlugin },
    rules: {
      'expo/no-dynamic-env-var': 'error',
      'expo/no-env-var-destructuring': 'error',
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
        ].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' })),
      ],
    },
  },
  {
    // These files are outside the root's TypeScript projects.
    files: [...TEST_FILES, '**/*.{js,mjs,cjs}', '**/*.config.ts', 'plugins/**/*.{ts,tsx}'],
    extends: [tseslint.configs.disableTypeChecked],
  },
  {
    files: [...TEST_FILES, '**/*.{js,mjs,cjs}'],
    rules: {
      'no-undef': 'off',
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
