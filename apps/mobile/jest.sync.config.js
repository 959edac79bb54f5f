// The phone's data layer against the real server. It is the same on both platforms, so it runs once.
module.exports = {
  ...require('../server/jest.config.cjs'),
  displayName: 'sync',
  // The ending keeps these files out of the iOS and Android projects.
  testMatch: ['**/*.server.test.mts'],
  moduleFileExtensions: ['js', 'mjs', 'cjs', 'ts', 'mts', 'json'],
};
