import { getEnclosingBounds } from '../src/bounds';
import { getTileRange } from '../src/tileRange';
import type { Tileset } from '../src/tileset';
import { MIN_ZOOM } from '../src/viewport';
import { loadAtlas } from './atlases';
import { buildDetailLevels, listStreetLabels } from './details';
import { encodeLabelGroups } from './labelGroups';
import type { DetailFeature } from './layerFile';
import { sliceLevel } from './levels';
import { listSettlementLabels } from './settlements';

// The margin surrounds the country; the first one covers the world. The tolerance is in tile units.
const BASE_LEVELS = [
  { zoom: MIN_ZOOM, marginTileCount: 3, tolerance: 7 },
  { zoom: 4, marginTileCount: 2, tolerance: 4 },
  { zoom: 6, marginTileCount: 3, tolerance: 3 },
  { zoom: 9, marginTileCount: 3, tolerance: 3 },
];

export function buildTileset(countryCode: string, detailFeatures: DetailFeature[], detailCredits: string[]): Tileset {
  const atlas = loadAtlas(countryCode);
  const settlementLabels = listSettlementLabels(countryCode);
  const [largestCity] = settlementLabels;
  if (!largestCity) {
    throw new Error(`GeoNames has no settlement for countryCode "${countryCode}"`);
  }
  // Islands beyond the antimeridian, such as the Chathams, would stretch the bounds around the world.
  const bounds = getEnclosingBounds(settlementLabels.filter(({ lon }) => Math.abs(lon - largestCity.lon) < 180));
  return {
    bounds,
    credits: [...detailCredits, ...atlas.credits, 'GeoNames'],
    baseLevels: BASE_LEVELS.map(({ zoom, marginTileCount, tolerance }) => {
      const layers = atlas.layers.filter(({ minZoom }) => minZoom <= zoom);
      return sliceLevel(layers, zoom, getTileRange(bounds, zoom, marginTileCount), tolerance);
    }),
    detailLevels: buildDetailLevels(detailFeatures),
    labelGroups: encodeLabelGroups([...settlementLabels, ...listStreetLabels(detailFeatures)]),
  };
}
