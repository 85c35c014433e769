const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // The transform cache is shared by every checkout on a machine and contains absolute paths.
  cacheVersion: __dirname,
  // Cargo's output is large and changes during every server build.
  resolver: {blockList: /[/\\]server[/\\]target[/\\].*/},
});

module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
