// Prints the size of each bundle that `expo export --source-maps --dump-assetmap` wrote.
// Fails if one holds development code, test code or a font that the app does not load.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BYTES_PER_MEGABYTE = 1_000_000;

// Source maps give paths relative to the repository root.
const NON_PRODUCTION_PATH_PATTERN = /^\/(dev|e2e)\/|\/(test|__tests__|__mocks__)\/|\.test\./;

// The files of FONT_ASSETS in constants/fonts.ts.
const LOADED_FONT_NAMES = [
  'Inter_500Medium',
  'Inter_600SemiBold',
  'Inter_700Bold',
  'Inter_800ExtraBold',
  'MaterialIcons',
];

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

const exportedFonts = Object.values(readJson('assetmap.json')).filter(
  ({ type, files }) => ['ttf', 'otf'].includes(type) && files.length > 0,
);
for (const { name } of exportedFonts.filter((font) => !LOADED_FONT_NAMES.includes(font.name))) {
  console.error(`The export contains the font ${name}, which is not in LOADED_FONT_NAMES`);
  process.exitCode = 1;
}
