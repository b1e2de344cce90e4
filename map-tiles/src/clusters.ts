import type { Coordinates, Point } from '@cornerpost/contracts';
import Supercluster from 'supercluster';
import { containsCoordinates } from './bounds';
import { getTileRange, getTileRangeBounds } from './tileRange';
import { getVisibleBounds, getWorldSizePixels, type Viewport } from './viewport';

interface BasePin extends Coordinates {
  key: string;
}

export interface PointPin extends BasePin {
  type: 'point';
  point: Point;
}

export interface ClusterPin extends BasePin {
  type: 'cluster';
  pointCount: number;
  listPoints: () => Point[];
}

export type Pin = PointPin | ClusterPin;

type ClusterIndex = Supercluster<{ point: Point }, object>;

export const CLUSTER_RADIUS_PIXELS = 50;

// Indexing every zoom of 10,000 points would block Hermes for over a second. An index therefore covers one zoom, and
// only the blocks of 4 × 4 tiles that are in view.
const BLOCK_ZOOM_OFFSET = 2;

const lastIndexByPoints = new WeakMap<Point[], { key: string; index: ClusterIndex }>();

function buildClusterIndex(points: Point[], zoom: number): ClusterIndex {
  // With the whole world as its extent, the single level 0 can stand for a fractional zoom.
  const index: ClusterIndex = new Supercluster({
    radius: CLUSTER_RADIUS_PIXELS,
    extent: getWorldSizePixels(zoom),
    minZoom: 0,
    maxZoom: 0,
  });
  return index.load(
    points.map((point) => ({
      type: 'Feature',
      properties: { point },
      geometry: { type: 'Point', coordinates: [point.lon, point.lat] },
    })),
  );
}

function getClusterIndex(points: Point[], viewport: Viewport, zoom: number): ClusterIndex {
  const blockZoom = Math.max(0, Math.floor(zoom) - BLOCK_ZOOM_OFFSET);
  const blockBounds = getTileRangeBounds(getTileRange(getVisibleBounds(viewport), blockZoom), blockZoom);
  const key = JSON.stringify([zoom, blockBounds]);
  const lastIndex = lastIndexByPoints.get(points);
  if (lastIndex?.key === key) {
    return lastIndex.index;
  }
  const blockPoints = points.filter((point) => containsCoordinates(blockBounds, point));
  const index = buildClusterIndex(blockPoints, zoom);
  lastIndexByPoints.set(points, { key, index });
  return index;
}

export function createPointPin(point: Point, { lat, lon }: Coordinates = point): PointPin {
  return { type: 'point', key: point.id, point, lat, lon };
}

/** Returns the pins in the viewport, clustered as they are at `zoom`. */
export function clusterPoints(points: Point[], viewport: Viewport, zoom: number): Pin[] {
  const index = getClusterIndex(points, viewport, zoom);
  const { west, south, east, north } = getVisibleBounds(viewport);
  return index.getClusters([west, south, east, north], 0).map(({ properties, geometry }) => {
    if ('point' in properties) {
      return createPointPin(properties.point);
    }
    const [lon, lat] = geometry.coordinates as [number, number];
    return {
      type: 'cluster',
      key: `cluster-${properties.cluster_id}`,
      pointCount: properties.point_count,
      listPoints: () => index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.point),
      lat,
      lon,
    };
  });
}
