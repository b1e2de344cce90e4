import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildTileset } from './buildTileset';
import { readLayerFile } from './layerFile';

const USAGE = 'Usage: npm run tiles -- <country code> [--layer <GeoJSON file> --credit <text>]... [--output <file>]';
const BUNDLED_TILESET_PATH = path.join(import.meta.dirname, '../tiles/tileset.json');

async function runBuilder(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      layer: { type: 'string', multiple: true, default: [] },
      credit: { type: 'string', multiple: true, default: [] },
      output: { type: 'string', default: BUNDLED_TILESET_PATH },
    },
  });
  const [countryCode] = positionals;
  if (!countryCode || positionals.length > 1) {
    throw new Error(`Expected one country code, got ${positionals.length}`);
  }
  if (values.layer.length > 0 && values.credit.length === 0) {
    throw new Error('--layer requires --credit, which names the source of the data on the map');
  }

  const detailFeatures = (await Promise.all(values.layer.map(readLayerFile))).flat();
  const json = JSON.stringify(buildTileset(countryCode.toUpperCase(), detailFeatures, values.credit));
  await writeFile(values.output, `${json}\n`);
  console.log(`Wrote ${values.output} (${Math.round(Buffer.byteLength(json) / 1000)} kB)`);
}

try {
  await runBuilder();
} catch (error) {
  console.error(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
  process.exitCode = 1;
}
