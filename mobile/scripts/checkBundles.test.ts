import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs the script on an export of one iOS bundle that was built from `sources` and holds one font. */
function checkExport(sources, fontName = 'Inter_700Bold') {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'cornerpost-export-'));
  const files = {
    'metadata.json': JSON.stringify({ fileMetadata: { ios: { bundle: 'index.hbc', assets: [{ path: 'font' }] } } }),
    'index.hbc': Buffer.alloc(1_250_000),
    'index.hbc.map': JSON.stringify({ sources }),
    'assetmap.json': JSON.stringify({ hash: { name: fontName, type: 'ttf', files: ['font'] } }),
    font: Buffer.alloc(340_000),
  };
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(path.join(outputDirectory, name), content);
  }
  const result = spawnSync('node', [path.join(__dirname, 'checkBundles.mjs'), outputDirectory], { encoding: 'utf8' });
  rmSync(outputDirectory, { recursive: true });
  return result;
}

test('prints the sizes of a bundle of production modules', () => {
  const result = checkExport(['/mobile/index.tsx', '/node_modules/react/index.js']);

  expect(result).toMatchObject({ status: 0, stdout: 'ios: bytecode 1.25 MB, assets 0.34 MB\n' });
});

test.each(['/dev/mobile/index.tsx', '/mobile/test/harness/fakeMap.tsx', '/mobile/lib/apiUrl.test.ts'])(
  'fails for a bundle that contains %s',
  (source) => {
    const result = checkExport(['/mobile/index.tsx', source]);

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(source) });
  },
);

test('fails for a font that the app does not load', () => {
  const result = checkExport(['/mobile/index.tsx'], 'MaterialSymbols_400Regular');

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('MaterialSymbols_400Regular') });
});
