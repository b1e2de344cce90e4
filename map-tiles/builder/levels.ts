import polyline from '@mapbox/polyline';
import type { Geometry } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import type { LayerName } from '../src/style';
import { getTileKey, listTileIndexes } from '../src/tileRange';
import {
  GEOMETRY_PRECISION_DIGITS,
  POLYLINE_SEPARATOR,
  TILE_EXTENT,
  type TileLevel,
  type TileRange,
} from '../src/tileset';

export interface SourceLayer {
  name: LayerName;
  minZoom: number;
  geometries: Geometry[];
}

// In tile units. The overlap hides the seams between tiles.
const TILE_BUFFER = 32;

const POINT_FEATURE_TYPE = 1;

export function sliceLevel(layers: SourceLayer[], zoom: number, range: TileRange, tolerance: number): TileLevel {
  const tiles: TileLevel['tiles'] = {};
  for (const { name, geometries } of layers) {
    // geojson-vt does not simplify the tiles at its maxZoom.
    const slicer = new GeoJSONVT(
      { type: 'GeometryCollection', geometries },
      { maxZoom: zoom + 1, extent: TILE_EXTENT, tolerance, buffer: TILE_BUFFER },
    );
    for (const index of listTileIndexes(range)) {
      const features = slicer.getTile(zoom, index.x, index.y)?.features ?? [];
      const lines = features.flatMap((feature) => (feature.type === POINT_FEATURE_TYPE ? [] : feature.geometry));
      if (lines.length > 0) {
        const tile = (tiles[getTileKey(index)] ??= {});
        tile[name] = lines.map((line) => polyline.encode(line, GEOMETRY_PRECISION_DIGITS)).join(POLYLINE_SEPARATOR);
      }
    }
  }
  return { zoom, range, tiles };
}
