const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** The Metro config of a dev entry in `entryDirectory`, which bundles the whole project. */
module.exports = function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.resolver.assetExts.push('pmtiles', 'mvt', 'wasm', 'webm');
  return config;
};
