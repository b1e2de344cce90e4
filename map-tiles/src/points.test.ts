import { getDistanceMeters } from '@cornerpost/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPoint, MADRID } from '../test/factories';
import { getBoundsAround } from './bounds';
import { findNearestPoint, listOpenPoints, listPointsInBounds } from './points';

const coordinatesArbitrary = fc.record({
  lat: fc.integer({ min: -90, max: 90 }),
  lon: fc.integer({ min: -180, max: 180 }),
});

test('no point is closer than the nearest one', () => {
  const property = fc.property(
    coordinatesArbitrary,
    fc.array(coordinatesArbitrary, { minLength: 1 }),
    (origin, points) => {
      const minDistance = Math.min(...points.map((point) => getDistanceMeters(origin, point)));
      expect(getDistanceMeters(origin, findNearestPoint(points, origin))).toBeCloseTo(minDistance, 3);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('an empty network has no nearest point', () => {
  expect(findNearestPoint([], MADRID)).toBeNull();
});

test('without an origin, lists the points in bounds from the centre outwards', () => {
  const [outer, outside, inner] = [0.004, 0.1, 0.001].map((offset) => createPoint({ lat: MADRID.lat + offset }));

  expect(listPointsInBounds([outer, outside, inner], getBoundsAround(MADRID))).toEqual([inner, outer]);
});

test('a point in the Canary Islands is still open when one in Madrid has closed', () => {
  const canaryPoint = createPoint({ timezone: 'Atlantic/Canary' });

  expect(listOpenPoints([createPoint(), canaryPoint], new Date('2027-01-11T21:00+01:00'))).toEqual([canaryPoint]);
});
