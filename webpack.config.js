const path = require('node:path');
const CompressionPlugin = require('compression-webpack-plugin');
const CopyPlugin = require('copy-webpack-plugin');
const HtmlPlugin = require('html-webpack-plugin');
const CssExtractPlugin = require('mini-css-extract-plugin');
const {DefinePlugin, IgnorePlugin} = require('webpack');
const {GenerateSW} = require('workbox-webpack-plugin');

const HTML_TEMPLATE = path.join(__dirname, 'public/index.html');

/** Packages that publish JSX or worklets and therefore need Babel. */
const UNCOMPILED_PACKAGES =
  /node_modules[/\\](@gorhom|react-native-(css-interop|reanimated|worklets|gesture-handler|toast-message|qrcode-svg))[/\\]/;

/** The slip page renders DOM elements. NativeWind's JSX runtime would add react-native-web to it. */
const SLIP_SOURCES = /(index\.slip\.tsx?$|[/\\]screens[/\\]slip[/\\])/;

/** Removes types and JSX only. The React Native preset's ES5 output is larger and slower to build. */
function createBabelLoader(mode, {presets = [], plugins}) {
  return {
    loader: 'babel-loader',
    options: {
      cacheCompression: false,
      cacheDirectory: path.join(__dirname, '.cache/babel'),
      configFile: false,
      envName: mode,
      sourceType: 'unambiguous',
      presets: ['@babel/preset-typescript', ...presets],
      plugins,
    },
  };
}

function createBabelRule(mode) {
  return {
    test: /\.[jt]sx?$/,
    exclude: {and: [/node_modules/], not: [UNCOMPILED_PACKAGES]},
    oneOf: [
      {
        include: SLIP_SOURCES,
        use: createBabelLoader(mode, {
          plugins: [
            ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
          ],
        }),
      },
      {
        use: createBabelLoader(mode, {
          presets: ['nativewind/babel'],
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
        }),
      },
    ],
  };
}

const APP_WORKER_OPTIONS = {
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  excludeChunks: ['slip'],
  exclude: [/\.(br|gz|map|txt)$/, 'slip.html'],
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|dev|s)\//],
};

/** True for a script outside the app entry point and the chunks named `spectator` and `sheet`. */
function isDirectorScript({asset, compilation}) {
  const spectatorFiles = ['app', 'spectator', 'sheet'].flatMap(name =>
    compilation.namedChunkGroups.get(name).getFiles(),
  );
  return asset.name.endsWith('.js') && !spectatorFiles.includes(asset.name);
}

function createProductionPlugins() {
  const test = /\.(js|css|html|svg)$/;
  return [
    new GenerateSW({...APP_WORKER_OPTIONS, swDest: 'service-worker.js'}),
    new GenerateSW({
      ...APP_WORKER_OPTIONS,
      swDest: 'spectator-worker.js',
      exclude: [...APP_WORKER_OPTIONS.exclude, isDirectorScript],
      // After sign-in, service-worker.js caches the director scripts but stays inactive until the tab closes.
      runtimeCaching: [
        {
          urlPattern: /\/static\//,
          handler: async ({request}) =>
            (await globalThis.caches.match(request, {ignoreVary: true})) ??
            fetch(request),
        },
      ],
    }),
    // This worker lets a slip reload offline without downloading the app.
    new GenerateSW({
      swDest: 'slip-worker.js',
      clientsClaim: true,
      skipWaiting: true,
      inlineWorkboxRuntime: true,
      include: [/\bslip\.(\w+\.)?(html|js|css)$/, /\.woff2$/],
      navigateFallback: '/slip.html',
    }),
    new CompressionPlugin({test}),
    new CompressionPlugin({test, algorithm: 'brotliCompress'}),
  ];
}

module.exports = (_env, {mode = 'production'}) => {
  const isProduction = mode === 'production';
  const assetName = isProduction
    ? 'static/[name].[contenthash:10]'
    : 'static/[name]';

  return {
    mode,
    context: __dirname,
    entry: {app: './index.web.ts', slip: './index.slip.ts'},
    output: {
      path: path.join(__dirname, 'dist'),
      publicPath: '/',
      filename: `${assetName}.js`,
      assetModuleFilename: `${assetName}[ext]`,
      clean: true,
    },
    devtool: false,
    cache: {
      type: 'filesystem',
      cacheDirectory: path.join(__dirname, '.cache/webpack'),
      buildDependencies: {config: [__filename]},
    },
    resolve: {
      alias: {'react-native$': 'react-native-web'},
      extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '...'],
    },
    module: {
      rules: [
        // React Native packages omit extensions in ES module imports.
        {test: /\.m?js$/, resolve: {fullySpecified: false}},
        // These packages do not declare that their unused exports can be removed.
        {
          include:
            /node_modules[/\\](@gorhom|@shopify|react-native-(screens|svg))[/\\]/,
          sideEffects: false,
        },
        createBabelRule(mode),
        {
          test: /\.css$/,
          use: [CssExtractPlugin.loader, 'css-loader', 'postcss-loader'],
        },
        {test: /\.(png|woff2)$/, type: 'asset/resource'},
      ],
    },
    plugins: [
      new DefinePlugin({__DEV__: !isProduction}),
      // Gesture Handler's optional `require` of Reanimated moves callbacks to a phone's UI thread.
      // A browser has one thread, and the `require` would keep every unused Reanimated export.
      new IgnorePlugin({
        resourceRegExp: /^react-native-reanimated$/,
        contextRegExp: /react-native-gesture-handler/,
      }),
      new CssExtractPlugin({filename: `${assetName}.css`}),
      new HtmlPlugin({template: HTML_TEMPLATE, chunks: ['app']}),
      new HtmlPlugin({
        template: HTML_TEMPLATE,
        chunks: ['slip'],
        filename: 'slip.html',
      }),
      new CopyPlugin({
        patterns: [{from: 'public', globOptions: {ignore: ['**/index.html']}}],
      }),
      ...(isProduction ? createProductionPlugins() : []),
    ],
    // A package that only one chunk uses stays in it, because fewer files compress better.
    optimization: {splitChunks: {cacheGroups: {defaultVendors: false}}},
    // Browser tests enforce the size budgets on the compressed output.
    performance: false,
    stats: 'minimal',
    devServer: {
      // Other hosts must opt in, because the proxy below exposes the development sign-in codes.
      host: process.env.WEB_HOST ?? '127.0.0.1',
      port: 8080,
      static: false,
      // Live reload connects to the page's own host. The server rejects any other as cross-origin.
      client: {webSocketURL: 'auto://0.0.0.0:0/ws'},
      historyApiFallback: {rewrites: [{from: /^\/s\//, to: '/slip.html'}]},
      proxy: [
        {
          context: ['/api', '/dev'],
          target: `http://127.0.0.1:${process.env.PORT ?? 3000}`,
          ws: true,
        },
      ],
    },
  };
};
