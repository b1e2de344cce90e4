import {
  type Coordinates,
  formatCount,
  getDistanceMeters,
  getLocalTime,
  isOpenAt,
  type LocalTime,
  type Point,
} from '@cornerpost/contracts';
import { type Bounds, containsCoordinates, METERS_PER_DEGREE } from './bounds';

export function findNearestPoint(points: Point[], origin: Coordinates): Point | null {
  let nearestPoint: Point | null = null;
  let minDistanceMeters = Infinity;
  for (const point of points) {
    // The difference in latitude is a lower bound of the distance, and far cheaper to compute.
    if (Math.abs(point.lat - origin.lat) * METERS_PER_DEGREE > minDistanceMeters) {
      continue;
    }
    const distanceMeters = getDistanceMeters(origin, point);
    if (distanceMeters < minDistanceMeters) {
      nearestPoint = point;
      minDistanceMeters = distanceMeters;
    }
  }
  return nearestPoint;
}

/** Returns the points within `bounds`, nearest first to `origin` or, without one, to the centre of `bounds`. */
export function listPointsInBounds(points: Point[], bounds: Bounds, origin: Coordinates | null = null): Point[] {
  const center = origin ?? { lat: (bounds.south + bounds.north) / 2, lon: (bounds.west + bounds.east) / 2 };
  return points
    .filter((point) => containsCoordinates(bounds, point))
    .map((point) => ({ point, distanceMeters: getDistanceMeters(center, point) }))
    .sort((a, b) => a.distanceMeters - b.distanceMeters)
    .map(({ point }) => point);
}

/** Returns the points that are open at `now`, each in its own time zone. */
export function listOpenPoints(points: Point[], now: Date): Point[] {
  const localTimeByTimezone = new Map<string, LocalTime>();
  return points.filter(({ hours, timezone }) => {
    const localTime = localTimeByTimezone.get(timezone) ?? getLocalTime(now, timezone);
    localTimeByTimezone.set(timezone, localTime);
    return isOpenAt(hours, localTime);
  });
}

/** Formats as "1 point" or "12 points". */
export function formatPointCount(pointCount: number): string {
  return formatCount(pointCount, 'point');
}
