import type { Bounds } from './bounds';
import type { LabelKind, LayerName } from './style';

/** The side of a tile in the units of its geometry. */
export const TILE_EXTENT = 4096;
export const GEOMETRY_PRECISION_DIGITS = 0;
export const LABEL_PRECISION_DIGITS = 5;
export const POLYLINE_SEPARATOR = ' ';

/** The lines or rings of each layer, as encoded polylines joined by POLYLINE_SEPARATOR. */
export type Tile = Partial<Record<LayerName, string>>;

/** Inclusive tile indexes. */
export interface TileRange {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Tiles sliced at one zoom, and drawn from that zoom on. */
export interface TileLevel {
  zoom: number;
  range: TileRange;
  /** Keyed by "x/y". Empty tiles are left out. */
  tiles: Record<string, Tile | undefined>;
}

/** Labels that appear at the same zoom, in order of importance. */
export interface LabelGroup {
  kind: LabelKind;
  minZoom: number;
  names: string[];
  /** An encoded polyline with one latitude and longitude for each name. */
  coordinates: string;
  /** Clockwise degrees for each name. Labels without it are horizontal. */
  angles?: number[];
}

export interface Tileset {
  /** The inhabited part of the country. */
  bounds: Bounds;
  credits: string[];
  /** Land and borders in ascending zoom. One level is drawn at a time. */
  baseLevels: TileLevel[];
  /** Optional layers, such as streets. Every level that the zoom has reached is drawn. */
  detailLevels: TileLevel[];
  /** In order of importance. */
  labelGroups: LabelGroup[];
}

/** The licences of the map data require this text on every map. */
export function formatCredits(tileset: Tileset): string {
  return `© ${tileset.credits.join(', ')}`;
}
