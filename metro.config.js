const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // Metro's watcher crashes when a web build removes a directory during its scan.
    blockList: [defaultConfig.resolver.blockList, /\/build\/web(-test)?(\/|$)/],
  },
  transformer: {
    // The default is an absolute path and part of the transform cache key, which
    // keeps two checkouts from sharing the cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
