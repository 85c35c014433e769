const createConfig = require('../webpack.config');

module.exports = (env, argv) => {
  const config = createConfig(env, argv);
  return {
    ...config,
    name: 'memory',
    entry: {app: './dev/index.web.ts'},
    // A separate origin keeps this session and cache apart from those of `npm run dev`.
    devServer: {
      ...config.devServer,
      port: 8090,
      historyApiFallback: true,
      proxy: [],
    },
  };
};
