import { expect, test } from 'vitest';
import { createPoint, createScatteredPoints, createViewport } from '../test/factories';
import { getExpansionZoom, listPins } from './pins';
import { MAX_ZOOM, projectToScreen } from './viewport';

test('the pins of a view count every point once', () => {
  const pins = listPins(createScatteredPoints(2000), createViewport({ zoom: 7 }));

  expect(pins.reduce((sum, pin) => sum + (pin.pointCount ?? 1), 0)).toBe(2000);
});

test.each([9, 10, 11, 12])('a desktop view of 10,000 points has at most 150 pins at zoom %d', (zoom) => {
  const points = createScatteredPoints(10_000);

  const pins = listPins(points, createViewport({ zoom, width: 1920, height: 1080 }), points[0]);

  expect(pins.length).toBeLessThanOrEqual(150);
});

test('no cluster covers another', () => {
  const viewport = createViewport({ zoom: 7 });

  const positions = listPins(createScatteredPoints(2000), viewport).map((pin) => projectToScreen(viewport, pin));

  const distances = positions.flatMap((a, index) =>
    positions.slice(0, index).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
  );
  expect(Math.min(...distances)).toBeGreaterThanOrEqual(38);
});

test('a cluster splits at its expansion zoom', () => {
  const points = [createPoint(), createPoint({ lon: -3.7 })];
  const [cluster] = listPins(points, createViewport({ zoom: 5.5 }));

  const pins = listPins(points, createViewport({ center: cluster, zoom: getExpansionZoom(cluster, 5.5) }));

  expect(pins.map(({ type }) => type)).toEqual(['point', 'point']);
});

test('points with the same coordinates get separate pins at the closest zoom', () => {
  const pins = listPins([createPoint(), createPoint(), createPoint()], createViewport({ zoom: MAX_ZOOM }));

  expect(new Set(pins.map(({ lat, lon }) => `${lat},${lon}`)).size).toBe(3);
});

test('the highlighted point leaves its cluster', () => {
  const points = [createPoint(), createPoint(), createPoint()];

  const pins = listPins(points, createViewport({ zoom: 13 }), points[1]);

  expect(pins).toMatchObject([{ pointCount: 2 }, { point: points[1] }]);
});

test('shows the pins of a distant city after a pan at the same zoom', () => {
  const sevillePoint = createPoint({ lat: 37.389, lon: -5.984 });
  const points = [createPoint(), sevillePoint];
  listPins(points, createViewport());

  expect(listPins(points, createViewport({ center: sevillePoint }))).toMatchObject([{ point: sevillePoint }]);
});
