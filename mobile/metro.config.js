const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.assetPlugins.push(require.resolve('./plugins/omitMaterialSymbols'));

module.exports = config;
