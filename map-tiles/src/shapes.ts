import polyline from '@mapbox/polyline';
import { memoizeByReference } from './memoize';
import { LAYER_NAMES, LAYER_STYLES, type LayerName, type LayerStyle } from './style';
import { containsTileRange, getTileKey, getTileRange, listTileIndexes } from './tileRange';
import {
  GEOMETRY_PRECISION_DIGITS,
  POLYLINE_SEPARATOR,
  type Tile,
  TILE_EXTENT,
  type TileLevel,
  type Tileset,
} from './tileset';
import { convertWorldToScreen, getVisibleBounds, getWorldSizePixels, type Position, type Viewport } from './viewport';

interface LayerPath {
  layerName: LayerName;
  /** SVG path data in tile units. */
  pathData: string;
}

/** One layer of one tile. To draw it, translate to `origin` and then scale by `scale`. */
export interface Shape extends LayerPath, LayerStyle {
  key: string;
  origin: Position;
  scale: number;
}

function decodePathData(polylines: string): string {
  return polylines
    .split(POLYLINE_SEPARATOR)
    .map((line) => `M${polyline.decode(line, GEOMETRY_PRECISION_DIGITS).join('L')}`)
    .join('');
}

const decodeTile = memoizeByReference((tile: Tile): LayerPath[] =>
  LAYER_NAMES.flatMap((layerName) => {
    const polylines = tile[layerName];
    return polylines ? [{ layerName, pathData: decodePathData(polylines) }] : [];
  }),
);

function listVisibleLevels(tileset: Tileset, viewport: Viewport): TileLevel[] {
  const bounds = getVisibleBounds(viewport);
  // Far from the country, only the coarser levels cover the viewport.
  const baseLevels = tileset.baseLevels.filter(
    ({ zoom, range }) => zoom <= viewport.zoom && containsTileRange(range, getTileRange(bounds, zoom)),
  );
  return [...baseLevels.slice(-1), ...tileset.detailLevels.filter(({ zoom }) => zoom <= viewport.zoom)];
}

function listLevelShapes(level: TileLevel, viewport: Viewport): Shape[] {
  const tileCount = 2 ** level.zoom;
  const scale = getWorldSizePixels(viewport.zoom) / tileCount / TILE_EXTENT;
  return listTileIndexes(getTileRange(getVisibleBounds(viewport), level.zoom)).flatMap((index) => {
    const tileKey = getTileKey(index);
    const tile = level.tiles[tileKey];
    if (!tile) {
      return [];
    }
    const origin = convertWorldToScreen(viewport, { x: index.x / tileCount, y: index.y / tileCount });
    return decodeTile(tile).map((path) => ({
      ...path,
      ...LAYER_STYLES[path.layerName],
      key: `${path.layerName}/${tileKey}`,
      origin,
      scale,
    }));
  });
}

/** Returns the shapes of the visible tiles in drawing order. A tile is decoded when it first becomes visible. */
export function listShapes(tileset: Tileset, viewport: Viewport): Shape[] {
  return listVisibleLevels(tileset, viewport)
    .flatMap((level) => listLevelShapes(level, viewport))
    .sort((a, b) => LAYER_NAMES.indexOf(a.layerName) - LAYER_NAMES.indexOf(b.layerName));
}
