import { type Coordinates, formatDistance } from '@cornerpost/contracts';
import { type Camera, getMetersPerPixel, unprojectFromWorld } from './viewport';

/** A round ground distance and its length on screen. */
export interface ScaleLength {
  label: string;
  pixels: number;
}

const MAX_SCALE_BAR_PIXELS = 88;

const RING_RADII_METERS = [50, 100, 250, 500, 1000, 2000, 5000, 10_000, 25_000];
const MIN_RING_RADIUS_PIXELS = 36;
const MAX_RING_RADIUS_PIXELS = 320;

export function getScaleBar(camera: Camera): ScaleLength {
  const metersPerPixel = getMetersPerPixel(unprojectFromWorld(camera).lat, camera.zoom);
  const maxMeters = MAX_SCALE_BAR_PIXELS * metersPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters = [5 * magnitude, 2 * magnitude].find((candidate) => candidate <= maxMeters) ?? magnitude;
  return { label: formatDistance(meters), pixels: meters / metersPerPixel };
}

/** Returns the radii of the distance rings around `center` that are legible at `zoom`. */
export function listDistanceRings(center: Coordinates, zoom: number): ScaleLength[] {
  const metersPerPixel = getMetersPerPixel(center.lat, zoom);
  return RING_RADII_METERS.map((meters) => ({ label: formatDistance(meters), pixels: meters / metersPerPixel })).filter(
    ({ pixels }) => pixels >= MIN_RING_RADIUS_PIXELS && pixels <= MAX_RING_RADIUS_PIXELS,
  );
}
