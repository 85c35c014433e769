module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // WatermelonDB models use legacy decorators.
    ['@babel/plugin-proposal-decorators', {legacy: true}],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
};
