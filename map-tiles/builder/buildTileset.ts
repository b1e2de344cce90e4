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

const BASE_LEVEL_ZOOMS = [MIN_ZOOM, 4, 6, 9];
// Around the country. At MIN_ZOOM this margin covers the world.
const MARGIN_TILE_COUNT = 3;

export function buildTileset(countryCode: string, detailFeatures: DetailFeature[], detailCredits: string[]): Tileset {
  const atlas = loadAtlas(countryCode);
  const settlementLabels = listSettlementLabels(countryCode);
  if (settlementLabels.length === 0) {
    throw new Error(`GeoNames has no settlement for countryCode "${countryCode}"`);
  }
  const bounds = getEnclosingBounds(settlementLabels);
  return {
    bounds,
    credits: [...detailCredits, ...atlas.credits, 'GeoNames'],
    baseLevels: BASE_LEVEL_ZOOMS.map((zoom) => {
      const layers = atlas.layers.filter(({ minZoom }) => minZoom <= zoom);
      return sliceLevel(layers, zoom, getTileRange(bounds, zoom, MARGIN_TILE_COUNT));
    }),
    detailLevels: buildDetailLevels(detailFeatures),
    labelGroups: encodeLabelGroups([...settlementLabels, ...listStreetLabels(detailFeatures)]),
  };
}
