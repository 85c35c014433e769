const {mergeConfig} = require('@react-native/metro-config');

const config = require('../metro.config');

module.exports = mergeConfig(config, {
  server: {
    // A debug build always requests the bundle of index.js.
    rewriteRequestUrl: url =>
      url.replace(/(?<!\/dev)\/index\.bundle/, '/dev/index.bundle'),
  },
});
