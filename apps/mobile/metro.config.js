const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['node_modules', 'packages'].map(name => path.resolve(__dirname, '../..', name)),
  server: {
    // With lazy=true, a debug build requests each import() by its path relative to this directory.
    // A URL cannot hold the "../../" of a hoisted package, so Metro serves a single bundle instead.
    rewriteRequestUrl: url => url.replace('lazy=true', 'lazy=false'),
  },
});
