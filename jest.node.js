// What the Jest projects that run in plain Node have in common.
const babel = {
  babelrc: false,
  configFile: false,
  presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
  plugins: ['babel-plugin-transform-import-meta'],
};

module.exports = {
  testEnvironment: 'node',
  setupFiles: [require.resolve('./packages/core/test/seed-properties.ts')],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.m?[jt]s$': ['babel-jest', babel] },
};
