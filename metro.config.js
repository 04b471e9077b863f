const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { settingsKey } = require('./native/buildSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Otherwise a cached index.js would keep an earlier build's addresses.
  cacheVersion: settingsKey(process.env),
});
