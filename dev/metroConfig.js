const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../metro.config');

/** The Metro configuration of the dev entry point in `projectRoot`, which bundles the whole app. */
function createDevMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.dirname(__dirname)];
  config.resolver.assetExts = rootConfig.resolver.assetExts;
  config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]target[\\/]/].flat();
  return config;
}

module.exports = { createDevMetroConfig };
