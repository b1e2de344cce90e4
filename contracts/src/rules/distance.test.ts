import { expect, test } from 'vitest';
import { formatDistance, getDistanceMeters } from './distance';

test('measures Lyon to Paris to the millimetre', () => {
  // The expected value is a test value of mapado/haversine (MIT).
  expect(getDistanceMeters({ lat: 45.7597, lon: 4.8422 }, { lat: 48.8567, lon: 2.3508 })).toBeCloseTo(392_217.2596, 3);
});

test('takes the shorter arc across the antimeridian', () => {
  expect(getDistanceMeters({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
});

test.each([
  [847, '850 m'],
  [996, '1 km'],
  [1240, '1.2 km'],
  [36_700, '37 km'],
])('formats %d metres as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});
