import { type Coordinates, getDistanceMeters } from '@cornerpost/contracts';
import { getEnclosingBounds } from '../src/bounds';
import { getTileRange } from '../src/tileRange';
import type { TileLevel } from '../src/tileset';
import { projectToWorld } from '../src/viewport';
import type { RankedLabel } from './labelGroups';
import { type DetailFeature, type Line, listLines } from './layerFile';
import { sliceLevel, type SourceLayer } from './levels';

const MIN_ZOOM_BY_LAYER = { parks: 11, lakes: 11, rivers: 11, mainRoads: 11, streets: 13, paths: 15 };
type DetailLayerName = keyof typeof MIN_ZOOM_BY_LAYER;

const LABEL_MIN_ZOOM_BY_LAYER: Partial<Record<DetailLayerName, number>> = { mainRoads: 14, streets: 15 };

const TOLERANCE_TILE_UNITS = 1;

const MAIN_ROAD_PATTERN = /^(?:motorway|trunk|primary|secondary)$/;
const PATH_PATTERN = /^(?:footway|path|steps|cycleway|bridleway|track|corridor|platform|service)$/;

function classifyFeature({ geometry, tags }: DetailFeature): DetailLayerName | null {
  if (geometry.type === 'Polygon' || geometry.type === 'MultiPolygon') {
    if (tags.natural === 'water') {
      return 'lakes';
    }
    return tags.leisure === 'park' ? 'parks' : null;
  }
  if (tags.waterway) {
    return 'rivers';
  }
  if (MAIN_ROAD_PATTERN.test(String(tags.highway))) {
    return 'mainRoads';
  }
  return PATH_PATTERN.test(String(tags.highway)) ? 'paths' : 'streets';
}

function listVertices(line: Line): Coordinates[] {
  return line.map(([lon, lat]) => ({ lat, lon }));
}

export function buildDetailLevels(features: DetailFeature[]): TileLevel[] {
  return Object.entries(MIN_ZOOM_BY_LAYER).flatMap(([name, minZoom]) => {
    const members = features.filter((feature) => classifyFeature(feature) === name);
    if (members.length === 0) {
      return [];
    }
    const layer: SourceLayer = {
      name: name as DetailLayerName,
      minZoom,
      geometries: members.map(({ geometry }) => geometry),
    };
    const bounds = getEnclosingBounds(members.flatMap(listLines).flatMap(listVertices));
    return [sliceLevel([layer], minZoom, getTileRange(bounds, minZoom), TOLERANCE_TILE_UNITS)];
  });
}

interface Segment {
  start: Coordinates;
  end: Coordinates;
  lengthMeters: number;
}

function findLongestSegment(feature: DetailFeature): Segment | undefined {
  const segments = listLines(feature)
    .map(listVertices)
    .flatMap((vertices) =>
      vertices.flatMap((start, index) => {
        const end = vertices[index + 1];
        return end ? [{ start, end, lengthMeters: getDistanceMeters(start, end) }] : [];
      }),
    );
  return segments.filter(({ lengthMeters }) => lengthMeters > 0).sort((a, b) => b.lengthMeters - a.lengthMeters)[0];
}

/** Returns clockwise degrees from -90 to 90, so that text along the segment is never upside down. */
function getTextAngle(segment: Segment): number {
  const start = projectToWorld(segment.start);
  const end = projectToWorld(segment.end);
  return Math.round((Math.atan((end.y - start.y) / (end.x - start.x)) * 180) / Math.PI);
}

/** Returns a label on the longest segment of each named street, longest first. */
export function listStreetLabels(features: DetailFeature[]): RankedLabel[] {
  return features
    .flatMap((feature) => {
      const { name } = feature.tags;
      const layerName = classifyFeature(feature);
      const minZoom = layerName && LABEL_MIN_ZOOM_BY_LAYER[layerName];
      const segment = findLongestSegment(feature);
      return typeof name === 'string' && minZoom && segment ? [{ name, minZoom, segment }] : [];
    })
    .sort((a, b) => b.segment.lengthMeters - a.segment.lengthMeters)
    .map(({ name, minZoom, segment }) => ({
      name,
      kind: 'street',
      minZoom,
      lat: (segment.start.lat + segment.end.lat) / 2,
      lon: (segment.start.lon + segment.end.lon) / 2,
      angle: getTextAngle(segment),
    }));
}
