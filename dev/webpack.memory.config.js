const createConfig = require('../webpack.config');

module.exports = (env, argv) => {
  const config = createConfig(env, argv);
  return {
    ...config,
    name: 'memory',
    entry: {app: './dev/index.memory.ts'},
    // A separate origin keeps this session and cache apart from those of `npm run dev`.
    devServer: {port: 8090, static: false, historyApiFallback: true},
  };
};
