const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const productionConfig = require('../metro.config');

/** The production transform options, for a project root inside the repository. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
  return config;
};
