import {
  getDistanceMeters,
  MAX_WALKING_DISTANCE_METERS,
  type Coordinates,
  type WalkingRoute,
} from '@cornerpost/contracts';
import { DomainError } from '../../errors';

// Streets make a walk about 30% longer than the great circle.
const DETOUR_FACTOR = 1.3;
const WALKING_METERS_PER_SECOND = 4800 / 3600;

export function estimateWalkingRoute(from: Coordinates, to: Coordinates): WalkingRoute {
  const distanceMeters = Math.round(getDistanceMeters(from, to) * DETOUR_FACTOR);
  if (distanceMeters > MAX_WALKING_DISTANCE_METERS) {
    throw new DomainError('route_too_long', `distanceMeters ${distanceMeters} exceeds ${MAX_WALKING_DISTANCE_METERS}`);
  }
  return { distanceMeters, durationSeconds: Math.round(distanceMeters / WALKING_METERS_PER_SECOND) };
}
