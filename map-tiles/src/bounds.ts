import { type Coordinates, EARTH_RADIUS_METERS, getDistanceMeters } from '@cornerpost/contracts';

/** In degrees. Bounds do not cross the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const METERS_PER_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;
// Any closer, a map without streets shows nothing to orient by.
const MIN_FOCUS_RADIUS_METERS = 600;

export function containsCoordinates(bounds: Bounds, { lat, lon }: Coordinates): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

/** Returns bounds centred on `center` that show its surroundings and reach `included`. */
export function getBoundsAround(center: Coordinates, included: Coordinates | null = null): Bounds {
  const other = included ?? center;
  const latRadius = Math.max(MIN_FOCUS_RADIUS_METERS, getDistanceMeters(center, other)) / METERS_PER_DEGREE;
  const lonRadius = Math.max(latRadius / Math.cos((center.lat * Math.PI) / 180), Math.abs(other.lon - center.lon));
  return {
    west: center.lon - lonRadius,
    south: center.lat - latRadius,
    east: center.lon + lonRadius,
    north: center.lat + latRadius,
  };
}

/** Returns bounds that hold all `locations`, of which there must be at least one, and their surroundings. */
export function getEnclosingBounds(locations: Coordinates[]): Bounds {
  const southWest = { lat: Infinity, lon: Infinity };
  const northEast = { lat: -Infinity, lon: -Infinity };
  for (const { lat, lon } of locations) {
    southWest.lat = Math.min(southWest.lat, lat);
    southWest.lon = Math.min(southWest.lon, lon);
    northEast.lat = Math.max(northEast.lat, lat);
    northEast.lon = Math.max(northEast.lon, lon);
  }
  const { west, south } = getBoundsAround(southWest);
  const { east, north } = getBoundsAround(northEast);
  return { west, south, east, north };
}
