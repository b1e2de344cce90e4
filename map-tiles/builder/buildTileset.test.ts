import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { layOutLabels } from '../src/labels';
import { listShapes } from '../src/shapes';
import { createViewport } from '../test/factories';
import { buildTileset } from './buildTileset';
import { readLayerFile } from './layerFile';

const AVENUE = {
  type: 'LineString',
  coordinates: [
    [-56.19, -34.906],
    [-56.188, -34.906],
  ],
};

async function writeLayerFile(content) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'cornerpost-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'streets.geojson');
  await writeFile(filePath, content);
  return filePath;
}

function formatGeoJson(...geometries) {
  const features = geometries.map((geometry) => ({ type: 'Feature', geometry, properties: null }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

describe('a build for Uruguay with one street', () => {
  const street = { geometry: AVENUE, tags: { name: 'San José', highway: 'residential' } };
  const tileset = buildTileset('UY', [street], ['OpenStreetMap contributors']);
  const createStreetViewport = (zoom) => createViewport({ center: { lat: -34.906, lon: -56.189 }, zoom });
  const listLayerNames = (zoom) => listShapes(tileset, createStreetViewport(zoom)).map(({ layerName }) => layerName);

  test('has land, neighbours and borders', () => {
    expect(listLayerNames(4)).toEqual(expect.arrayContaining(['land', 'neighbors', 'borders', 'outline']));
  });

  test('names the largest city first', () => {
    expect(layOutLabels(tileset, createStreetViewport(7), [])[0].name).toBe('Montevideo');
  });

  test('draws the street at close zooms only', () => {
    expect(listLayerNames(15)).toContain('streets');
    expect(listLayerNames(11)).not.toContain('streets');
  });

  test('names the street', () => {
    expect(layOutLabels(tileset, createStreetViewport(17), [])).toContainEqual(
      expect.objectContaining({ name: 'San José', kind: 'street' }),
    );
  });

  test('credits every source', () => {
    expect(tileset.credits).toEqual(['OpenStreetMap contributors', 'Natural Earth', 'GeoNames']);
  });
});

test('rejects an unknown country code', () => {
  expect(() => buildTileset('UK', [], [])).toThrow('countryCode "UK" is not the ISO 3166-1 alpha-2 code');
});

test('reads a layer file with a byte order mark', async () => {
  const filePath = await writeLayerFile(`\uFEFF${formatGeoJson(AVENUE)}`);

  expect(await readLayerFile(filePath)).toEqual([{ geometry: AVENUE, tags: {} }]);
});

test('skips points and features without geometry', async () => {
  const filePath = await writeLayerFile(formatGeoJson({ type: 'Point', coordinates: [0, 0] }, null));

  expect(await readLayerFile(filePath)).toEqual([]);
});

test('rejects a layer in projected coordinates', async () => {
  const filePath = await writeLayerFile(formatGeoJson({ type: 'LineString', coordinates: [[440_000, 4_474_000]] }));

  await expect(readLayerFile(filePath)).rejects.toThrow('Expected WGS 84 longitude and latitude');
});

test('names a layer file that is not JSON', async () => {
  await expect(readLayerFile(await writeLayerFile('<osm/>'))).rejects.toThrow('streets.geojson" is not a GeoJSON');
});
