/** Packages that publish JSX, TypeScript or ES modules. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'iconsax-react-native',
  'nativewind',
  'uuid',
];

// NativeWind's preset is left out: Jest compiles no CSS, so browser tests check the styling.
const BABEL_OPTIONS = {
  configFile: false,
  presets: [
    [
      'module:@react-native/babel-preset',
      // Like Metro's inline requires, this loads a module only when a test uses it.
      {lazyImportExportTransform: true},
    ],
  ],
  plugins: [
    ...require('./babel.config').plugins,
    '@babel/plugin-transform-dynamic-import',
    'react-native-worklets/plugin',
  ],
};

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/__tests__'],
    testMatch: ['**/*.test.{ts,tsx}'],
    moduleNameMapper: {'\\.css$': '<rootDir>/__tests__/support/emptyModule.js'},
    transform: {
      '^.+\\.(js|ts|tsx)$': ['babel-jest', BABEL_OPTIONS],
    },
    transformIgnorePatterns: [
      `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    ],
    setupFiles: [
      '@testing-library/react-native/dont-cleanup-after-each',
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a run transforms every module that it renders.
  testTimeout: 300_000,
  // Outside production, WatermelonDB starts a 1.5-second timer for each queued write and never clears it.
  openHandlesTimeout: 2000,
};
