import { type Coordinates, getDistanceMeters, type Point } from '@cornerpost/contracts';
import {
  CLUSTER_RADIUS_PIXELS,
  type ClusterPin,
  clusterPoints,
  createPointPin,
  type Pin,
  type PointPin,
} from './clusters';
import type { Box } from './labels';
import {
  getMetersPerPixel,
  MAX_ZOOM,
  type Position,
  projectToScreen,
  unprojectFromScreen,
  type Viewport,
} from './viewport';

/** The side of a pin's touch target. */
export const PIN_SIZE_PIXELS = 44;

const CLUSTER_DIAMETER_PIXELS = 38;
const MAX_PIN_COUNT = 150;
const CLUSTER_ZOOM_STEP = 0.25;
// Farther out, a highlighted point stays in its cluster.
const MIN_HIGHLIGHT_ZOOM = 10;

function getDistancePixels(from: Coordinates, to: Coordinates, zoom: number): number {
  return getDistanceMeters(from, to) / getMetersPerPixel(from.lat, zoom);
}

/** No zoom separates points in one building, so their pins are arranged in a grid around it. */
function spreadCluster(cluster: ClusterPin, viewport: Viewport): PointPin[] {
  const members = cluster.listPoints().slice(0, MAX_PIN_COUNT);
  const columnCount = Math.ceil(Math.sqrt(members.length));
  const rowCount = Math.ceil(members.length / columnCount);
  const center = projectToScreen(viewport, cluster);
  return members.map((point, index) => {
    const x = center.x + ((index % columnCount) - (columnCount - 1) / 2) * PIN_SIZE_PIXELS;
    const y = center.y + (Math.floor(index / columnCount) - (rowCount - 1) / 2) * PIN_SIZE_PIXELS;
    return createPointPin(point, unprojectFromScreen(viewport, { x, y }));
  });
}

function getPointCount(pin: Pin): number {
  return pin.type === 'cluster' ? pin.pointCount : 1;
}

function listPinPoints(pin: Pin): Point[] {
  return pin.type === 'cluster' ? pin.listPoints() : [pin.point];
}

/** Returns a cluster of both pins' points, at the position of `pin`. */
function mergePins(pin: Pin, other: Pin): ClusterPin {
  return {
    type: 'cluster',
    key: `${pin.key}+${other.key}`,
    lat: pin.lat,
    lon: pin.lon,
    pointCount: getPointCount(pin) + getPointCount(other),
    listPoints: () => listPinPoints(pin).concat(listPinPoints(other)),
  };
}

/** Clusters stand at their centroids, which can be closer than their diameter. The larger one keeps its position. */
function mergeOverlappingPins(pins: Pin[], viewport: Viewport): Pin[] {
  const positionedPins: (Position & { pin: Pin })[] = [];
  for (const pin of [...pins].sort((a, b) => getPointCount(b) - getPointCount(a))) {
    const { x, y } = projectToScreen(viewport, pin);
    const overlapped = positionedPins.find(
      (other) => (other.x - x) ** 2 + (other.y - y) ** 2 < CLUSTER_DIAMETER_PIXELS ** 2,
    );
    if (overlapped) {
      overlapped.pin = mergePins(overlapped.pin, pin);
    } else {
      positionedPins.push({ x, y, pin });
    }
  }
  return positionedPins.map(({ pin }) => pin);
}

function listClusteredPins(points: Point[], viewport: Viewport, maxCount: number): Pin[] {
  let zoom = Math.floor(viewport.zoom / CLUSTER_ZOOM_STEP) * CLUSTER_ZOOM_STEP;
  let pins = clusterPoints(points, viewport, zoom);
  if (zoom === MAX_ZOOM) {
    return pins.flatMap((pin) => (pin.type === 'cluster' ? spreadCluster(pin, viewport) : pin)).slice(0, maxCount);
  }
  while (pins.length > maxCount) {
    zoom -= 2 * CLUSTER_ZOOM_STEP;
    pins = clusterPoints(points, viewport, zoom);
  }
  return mergeOverlappingPins(pins, viewport);
}

/** Returns `pin`, moved away from `obstacle` as far as two pins need in order not to overlap. */
function displacePin(pin: Pin, obstacle: Coordinates, viewport: Viewport): Pin {
  const origin = projectToScreen(viewport, obstacle);
  const { x, y } = projectToScreen(viewport, pin);
  const angle = Math.atan2(y - origin.y, x - origin.x);
  const distance = Math.max(PIN_SIZE_PIXELS, Math.hypot(x - origin.x, y - origin.y));
  const position = { x: origin.x + distance * Math.cos(angle), y: origin.y + distance * Math.sin(angle) };
  return { ...pin, ...unprojectFromScreen(viewport, position) };
}

/** If `pin` is a cluster that holds `point`, returns a pin for the point and another for the rest. */
function extractPoint(pin: Pin, point: Point, viewport: Viewport): Pin[] {
  if (pin.type === 'point' || getDistancePixels(pin, point, viewport.zoom) > 4 * CLUSTER_RADIUS_PIXELS) {
    return [pin];
  }
  const others = pin.listPoints().filter(({ id }) => id !== point.id);
  const [firstOther] = others;
  if (!firstOther || others.length === pin.pointCount) {
    return [pin];
  }
  const rest = others.length === 1 ? createPointPin(firstOther) : { ...pin, pointCount: others.length };
  return [displacePin(rest, point, viewport), createPointPin(point)];
}

/** Returns at most MAX_PIN_COUNT pins. At city zoom and closer, `highlightedPoint` is not hidden in a cluster. */
export function listPins(points: Point[], viewport: Viewport, highlightedPoint: Point | null = null): Pin[] {
  // Extracting highlightedPoint adds one pin.
  const pins = listClusteredPins(points, viewport, MAX_PIN_COUNT - 1);
  if (!highlightedPoint || viewport.zoom < MIN_HIGHLIGHT_ZOOM) {
    return pins;
  }
  return pins.flatMap((pin) => extractPoint(pin, highlightedPoint, viewport));
}

/** Returns a zoom at which `cluster` has split and its points are still near the centre. */
export function getExpansionZoom(cluster: ClusterPin, currentZoom: number): number {
  const zoom = Math.round(currentZoom);
  const radius = cluster.listPoints().reduce((max, point) => Math.max(max, getDistancePixels(cluster, point, zoom)), 0);
  return Math.min(MAX_ZOOM, zoom + Math.max(1, Math.ceil(Math.log2(CLUSTER_RADIUS_PIXELS / radius))));
}

/** Formats as "12" or "3k", to fit a pin. */
export function formatClusterCount({ pointCount }: ClusterPin): string {
  return pointCount < 1000 ? String(pointCount) : `${Math.round(pointCount / 1000)}k`;
}

export function getPinBox(viewport: Viewport, coordinates: Coordinates): Box {
  return { ...projectToScreen(viewport, coordinates), width: PIN_SIZE_PIXELS, height: PIN_SIZE_PIXELS };
}
