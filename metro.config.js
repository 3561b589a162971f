const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The map's tiles and glyphs.
config.resolver.assetExts.push('pmtiles', 'pbf');

module.exports = config;
