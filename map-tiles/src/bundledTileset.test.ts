import { statSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createViewport } from '../test/factories';
import { TILESET } from './bundledTileset';
import { layOutLabels } from './labels';
import { getPinBox } from './pins';
import { listShapes } from './shapes';

function listLayerNames(viewport) {
  return [...new Set(listShapes(TILESET, viewport).map(({ layerName }) => layerName))];
}

test('the tiles take at most 1.5 MB', () => {
  expect(statSync(new URL('../tiles/tileset.json', import.meta.url)).size).toBeLessThanOrEqual(1_500_000);
});

test('the Canary Islands have land, municipalities and a coast, drawn in that order', () => {
  const lasPalmas = { lat: 28.1, lon: -15.41 };

  expect(listLayerNames(createViewport({ center: lasPalmas }))).toEqual(['land', 'municipalities', 'outline']);
});

test('a close view far from the country still shows land', () => {
  const buenosAires = { lat: -34.6, lon: -58.4 };

  expect(listLayerNames(createViewport({ center: buenosAires }))).toContain('neighbors');
});

test.each([5, 8, 10, 12])('no two labels overlap at zoom %d', (zoom) => {
  const labels = layOutLabels(TILESET, createViewport({ zoom }), []);

  const overlappingLabels = labels.filter((a) =>
    labels.some(
      (b) =>
        a !== b && Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2,
    ),
  );
  expect(labels.length).toBeGreaterThan(5);
  expect(overlappingLabels).toEqual([]);
});

test('districts are named at city zoom only', () => {
  const listNames = (zoom) => layOutLabels(TILESET, createViewport({ zoom }), []).map(({ name }) => name);

  expect(listNames(12)).toContain('Chamberí');
  expect(listNames(10)).not.toContain('Chamberí');
});

test('the name of a city moves below the pin that covers it', () => {
  const viewport = createViewport({ zoom: 6 });
  const pinBox = getPinBox(viewport, { lat: 40.42, lon: -3.7 });

  const [label] = layOutLabels(TILESET, viewport, [pinBox]);

  expect(label.name).toBe('Madrid');
  expect(label.y - label.height / 2).toBeGreaterThan(pinBox.y + pinBox.height / 2);
});
