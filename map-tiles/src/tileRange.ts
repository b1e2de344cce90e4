import type { Bounds } from './bounds';
import type { TileRange } from './tileset';
import { type Position, projectToWorld, unprojectFromWorld } from './viewport';

export function getTileRange(bounds: Bounds, zoom: number, marginTileCount = 0): TileRange {
  const tileCount = 2 ** zoom;
  const northWest = projectToWorld({ lat: bounds.north, lon: bounds.west });
  const southEast = projectToWorld({ lat: bounds.south, lon: bounds.east });
  return {
    minX: Math.max(0, Math.floor(northWest.x * tileCount) - marginTileCount),
    minY: Math.max(0, Math.floor(northWest.y * tileCount) - marginTileCount),
    maxX: Math.min(tileCount - 1, Math.floor(southEast.x * tileCount) + marginTileCount),
    maxY: Math.min(tileCount - 1, Math.floor(southEast.y * tileCount) + marginTileCount),
  };
}

export function getTileRangeBounds(range: TileRange, zoom: number): Bounds {
  const tileCount = 2 ** zoom;
  const northWest = unprojectFromWorld({ x: range.minX / tileCount, y: range.minY / tileCount });
  const southEast = unprojectFromWorld({ x: (range.maxX + 1) / tileCount, y: (range.maxY + 1) / tileCount });
  return { west: northWest.lon, south: southEast.lat, east: southEast.lon, north: northWest.lat };
}

export function containsTileRange(outer: TileRange, inner: TileRange): boolean {
  return inner.minX >= outer.minX && inner.maxX <= outer.maxX && inner.minY >= outer.minY && inner.maxY <= outer.maxY;
}

export function listTileIndexes(range: TileRange): Position[] {
  const indexes: Position[] = [];
  for (let y = range.minY; y <= range.maxY; y++) {
    for (let x = range.minX; x <= range.maxX; x++) {
      indexes.push({ x, y });
    }
  }
  return indexes;
}

export function getTileKey({ x, y }: Position): string {
  return `${x}/${y}`;
}
