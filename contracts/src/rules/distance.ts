export interface Coordinates {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_METERS = 6_371_008.8;
export const MAX_WALKING_DISTANCE_METERS = 10_000;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Formats as "850 m", "1.2 km" or "37 km". */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) {
    return `${roundedMeters} m`;
  }
  return `${meters < 10_000 ? Math.round(meters / 100) / 10 : Math.round(meters / 1000)} km`;
}
