const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    // The default is an absolute path and part of the transform cache key, which
    // keeps two checkouts from sharing the cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
