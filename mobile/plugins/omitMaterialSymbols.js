/**
 * A Metro asset plugin that keeps the Material Symbols font file out of the app. On Android, expo-router always imports
 * the font, but loads it only to draw an `md` icon of its native tabs, which the app does not use.
 */
module.exports = function omitMaterialSymbols(asset) {
  return asset.name.startsWith('MaterialSymbols_') ? { ...asset, files: [], scales: [] } : asset;
};
