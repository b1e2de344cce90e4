import type { Coordinates, Point } from '@cornerpost/contracts';
import Supercluster, { type ClusterFeature, type PointFeature } from 'supercluster';
import type { Box } from './labels';
import { memoizeByReference } from './memoize';
import {
  getVisibleBounds,
  MAX_ZOOM,
  projectToScreen,
  TILE_SIZE_PIXELS,
  unprojectFromScreen,
  type Viewport,
} from './viewport';

interface BasePin extends Coordinates {
  key: string;
}

export interface PointPin extends BasePin {
  type: 'point';
  point: Point;
}

export interface ClusterPin extends BasePin {
  type: 'cluster';
  clusterId: number;
  pointCount: number;
  /** As in "12" or "1.4k". */
  countLabel: string;
}

export type Pin = PointPin | ClusterPin;

interface PointProperties {
  point: Point;
}

/** The side of a pin's touch target. */
export const PIN_SIZE_PIXELS = 44;

const MAX_PIN_COUNT = 150;
const CLUSTER_RADIUS_PIXELS = 48;

const getClusterIndex = memoizeByReference((points: Point[]) =>
  new Supercluster<PointProperties, object>({
    radius: CLUSTER_RADIUS_PIXELS,
    extent: TILE_SIZE_PIXELS,
    maxZoom: MAX_ZOOM,
  }).load(
    points.map((point) => ({
      type: 'Feature',
      properties: { point },
      geometry: { type: 'Point', coordinates: [point.lon, point.lat] },
    })),
  ),
);

function createPointPin(point: Point, { lat, lon }: Coordinates = point): PointPin {
  return { type: 'point', key: point.id, point, lat, lon };
}

function createPin({ properties, geometry }: ClusterFeature<object> | PointFeature<PointProperties>): Pin {
  if ('point' in properties) {
    return createPointPin(properties.point);
  }
  const [lon, lat] = geometry.coordinates as [number, number];
  return {
    type: 'cluster',
    key: `cluster-${properties.cluster_id}`,
    clusterId: properties.cluster_id,
    pointCount: properties.point_count,
    countLabel: String(properties.point_count_abbreviated),
    lat,
    lon,
  };
}

/** No zoom separates points in one building, so their pins are arranged in a grid around it. */
function spreadCluster(points: Point[], cluster: ClusterPin, viewport: Viewport): PointPin[] {
  const leaves = getClusterIndex(points).getLeaves(cluster.clusterId, MAX_PIN_COUNT);
  const columnCount = Math.ceil(Math.sqrt(leaves.length));
  const rowCount = Math.ceil(leaves.length / columnCount);
  const center = projectToScreen(viewport, cluster);
  return leaves.map(({ properties }, index) => {
    const x = center.x + ((index % columnCount) - (columnCount - 1) / 2) * PIN_SIZE_PIXELS;
    const y = center.y + (Math.floor(index / columnCount) - (rowCount - 1) / 2) * PIN_SIZE_PIXELS;
    return createPointPin(properties.point, unprojectFromScreen(viewport, { x, y }));
  });
}

function listClusteredPins(points: Point[], viewport: Viewport, maxCount: number): Pin[] {
  const { west, south, east, north } = getVisibleBounds(viewport);
  const listPinsAtZoom = (zoom: number): Pin[] =>
    getClusterIndex(points).getClusters([west, south, east, north], zoom).map(createPin);

  let zoom = Math.floor(viewport.zoom);
  let pins = listPinsAtZoom(zoom);
  if (zoom === MAX_ZOOM) {
    return pins
      .flatMap((pin) => (pin.type === 'cluster' ? spreadCluster(points, pin, viewport) : pin))
      .slice(0, maxCount);
  }
  while (pins.length > maxCount) {
    zoom -= 1;
    pins = listPinsAtZoom(zoom);
  }
  return pins;
}

/**
 * Returns at most MAX_PIN_COUNT pins for the viewport. Each of `highlightedPoints` gets a pin of its own, drawn last,
 * even where a cluster counts it too. The index is built once for each `points` array.
 */
export function listPins(points: Point[], viewport: Viewport, highlightedPoints: Point[] = []): Pin[] {
  const highlightedPins = new Map(highlightedPoints.map((point) => [point.id, createPointPin(point)]));
  const pins = listClusteredPins(points, viewport, MAX_PIN_COUNT - highlightedPins.size);
  return [...pins.filter(({ key }) => !highlightedPins.has(key)), ...highlightedPins.values()];
}

/** Returns the zoom at which `cluster`, a pin that listPins returned for the same `points`, splits. */
export function getExpansionZoom(points: Point[], cluster: ClusterPin): number {
  return Math.min(MAX_ZOOM, getClusterIndex(points).getClusterExpansionZoom(cluster.clusterId));
}

export function getPinBox(viewport: Viewport, coordinates: Coordinates): Box {
  return { ...projectToScreen(viewport, coordinates), width: PIN_SIZE_PIXELS, height: PIN_SIZE_PIXELS };
}
