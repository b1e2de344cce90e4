import { type Coordinates, EARTH_RADIUS_METERS } from '@cornerpost/contracts';
import type { Bounds } from './bounds';

export const TILE_SIZE_PIXELS = 256;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;

const MAX_MERCATOR_LATITUDE = 85.0511;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Position {
  x: number;
  y: number;
}

export interface PixelSize {
  width: number;
  height: number;
}

/** `x` and `y` are the world position at the centre of the viewport. */
export interface Camera extends Position {
  zoom: number;
}

export interface Viewport extends Camera, PixelSize {}

/** The heights in pixels that controls cover at the edges of a viewport. */
export interface MapInsets {
  top: number;
  bottom: number;
}

const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Web Mercator. A world position runs from (0, 0) in the north-west to (1, 1) in the south-east. */
export function projectToWorld({ lat, lon }: Coordinates): Position {
  const latRadians = clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: Position): Coordinates {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE, lon: (x - 0.5) * 360 };
}

export function getWorldSizePixels(zoom: number): number {
  return TILE_SIZE_PIXELS * 2 ** zoom;
}

export function convertWorldToScreen(viewport: Viewport, { x, y }: Position): Position {
  const worldSize = getWorldSizePixels(viewport.zoom);
  return {
    x: (x - viewport.x) * worldSize + viewport.width / 2,
    y: (y - viewport.y) * worldSize + viewport.height / 2,
  };
}

function convertScreenToWorld(viewport: Viewport, { x, y }: Position): Position {
  const worldSize = getWorldSizePixels(viewport.zoom);
  return {
    x: viewport.x + (x - viewport.width / 2) / worldSize,
    y: viewport.y + (y - viewport.height / 2) / worldSize,
  };
}

export function projectToScreen(viewport: Viewport, coordinates: Coordinates): Position {
  return convertWorldToScreen(viewport, projectToWorld(coordinates));
}

export function unprojectFromScreen(viewport: Viewport, position: Position): Coordinates {
  return unprojectFromWorld(convertScreenToWorld(viewport, position));
}

export function getVisibleBounds(viewport: Viewport, insets = NO_INSETS): Bounds {
  const northWest = unprojectFromScreen(viewport, { x: 0, y: insets.top });
  const southEast = unprojectFromScreen(viewport, { x: viewport.width, y: viewport.height - insets.bottom });
  return { west: northWest.lon, south: southEast.lat, east: southEast.lon, north: northWest.lat };
}

export function getMetersPerPixel(lat: number, zoom: number): number {
  return (2 * Math.PI * EARTH_RADIUS_METERS * Math.cos(lat * RADIANS_PER_DEGREE)) / getWorldSizePixels(zoom);
}

/** Returns the camera that shows `worldPosition` midway between the insets. */
export function centerCamera(worldPosition: Position, zoom: number, insets: MapInsets): Camera {
  const offsetY = (insets.bottom - insets.top) / 2 / getWorldSizePixels(zoom);
  return { x: worldPosition.x, y: worldPosition.y + offsetY, zoom };
}

/** Keeps a pin on the edge of fitted bounds wholly visible. */
export const FIT_PADDING_PIXELS = 28;

/** Returns the closest camera that shows all of `bounds` between the insets. */
export function fitCamera(bounds: Bounds, size: PixelSize, insets = NO_INSETS): Camera {
  const northWest = projectToWorld({ lat: bounds.north, lon: bounds.west });
  const southEast = projectToWorld({ lat: bounds.south, lon: bounds.east });
  const availableWidth = Math.max(1, size.width - 2 * FIT_PADDING_PIXELS);
  const availableHeight = Math.max(1, size.height - insets.top - insets.bottom - 2 * FIT_PADDING_PIXELS);
  const worldSize = Math.min(
    availableWidth / (southEast.x - northWest.x),
    availableHeight / (southEast.y - northWest.y),
  );
  const zoom = clamp(Math.log2(worldSize / TILE_SIZE_PIXELS), MIN_ZOOM, MAX_ZOOM);
  return centerCamera({ x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 }, zoom, insets);
}
