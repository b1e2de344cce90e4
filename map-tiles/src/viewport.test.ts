import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createViewport, MADRID } from '../test/factories';
import { containsCoordinates, getBoundsAround } from './bounds';
import { getScaleBar, listDistanceRings } from './scale';
import { fitCamera, getVisibleBounds, projectToScreen, projectToWorld, unprojectFromWorld } from './viewport';

const SIZE = { width: 390, height: 844 };
const INSETS = { top: 100, bottom: 300 };

const coordinatesArbitrary = fc.record({
  lat: fc.double({ min: 27, max: 44, noNaN: true }),
  lon: fc.double({ min: -18, max: 5, noNaN: true }),
});

test('projects Madrid into its Web Mercator tile', () => {
  const { x, y } = projectToWorld(MADRID);

  expect([Math.floor(x * 2 ** 12), Math.floor(y * 2 ** 12)]).toEqual([2005, 1544]);
});

test('unprojects to the coordinates that were projected', () => {
  const property = fc.property(coordinatesArbitrary, ({ lat, lon }) => {
    expect(unprojectFromWorld(projectToWorld({ lat, lon }))).toEqual({
      lat: expect.closeTo(lat, 8),
      lon: expect.closeTo(lon, 8),
    });
  });
  fc.assert(property, { seed: 1 });
});

test('a view fitted around the user shows the nearest point between the insets', () => {
  const property = fc.property(coordinatesArbitrary, coordinatesArbitrary, (user, point) => {
    const camera = fitCamera(getBoundsAround(user, point), SIZE, INSETS);
    return containsCoordinates(getVisibleBounds({ ...camera, ...SIZE }, INSETS), point);
  });
  fc.assert(property, { seed: 1 });
});

test('centres fitted bounds midway between the insets', () => {
  const camera = fitCamera(getBoundsAround(MADRID), SIZE, INSETS);

  expect(projectToScreen({ ...camera, ...SIZE }, MADRID)).toEqual({
    x: expect.closeTo(195, 1),
    y: expect.closeTo(322, 1),
  });
});

test('the scale bar shows a round distance at its true length', () => {
  expect(getScaleBar(createViewport({ zoom: 12 }))).toEqual({ label: '2 km', pixels: expect.closeTo(68.8, 1) });
});

test('draws only the distance rings that are legible at the zoom', () => {
  expect(listDistanceRings(MADRID, 14).map(({ label }) => label)).toEqual(['500 m', '1 km', '2 km']);
  expect(listDistanceRings(MADRID, 5)).toEqual([]);
});
