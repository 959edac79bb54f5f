const mobileProject = require('./apps/mobile/jest.project');

// Clock times in tests read the same on every machine.
process.env.TZ = 'UTC';

module.exports = {
  projects: [
    '<rootDir>/packages/jest.config.js',
    '<rootDir>/apps/server/jest.config.cjs',
    '<rootDir>/apps/mobile/jest.sync.config.js',
    mobileProject('ios'),
    mobileProject('android'),
  ],
  testTimeout: 60_000,
};
