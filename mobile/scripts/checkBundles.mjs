// Prints the size of each bundle that `expo export --source-maps` wrote, and fails if one holds development or test code.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BYTES_PER_MEGABYTE = 1_000_000;

// Source maps give paths relative to the repository root.
const NON_PRODUCTION_PATH_PATTERN = /^\/(dev|e2e)\/|\/(test|__tests__|__mocks__)\/|\.test\./;

const outputDirectory = process.argv[2];

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function formatTotalSize(relativePaths) {
  const sizes = relativePaths.map((relativePath) => statSync(path.join(outputDirectory, relativePath)).size);
  const byteCount = sizes.reduce((sum, size) => sum + size, 0);
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

for (const [platform, { bundle, assets }] of Object.entries(readJson('metadata.json').fileMetadata)) {
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  console.log(`${platform}: bytecode ${formatTotalSize([bundle])}, assets ${formatTotalSize(assetPaths)}`);

  const { sources } = readJson(`${bundle}.map`);
  for (const source of sources.filter((sourcePath) => NON_PRODUCTION_PATH_PATTERN.test(sourcePath))) {
    console.error(`The ${platform} bundle contains the development or test module ${source}`);
    process.exitCode = 1;
  }
}
