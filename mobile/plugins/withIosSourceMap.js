const { withXcodeProject } = require('expo/config-plugins');

/**
 * Has Xcode's release build write a source map, as Gradle's does by default.
 * Without one, the Hermes compiler keeps its debug information in the bytecode that users download.
 */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(PROJECT_DIR)/main.jsbundle.map"', 'Release');
    return modConfig;
  });
};
