const { availableParallelism } = require('node:os');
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
  // More would use up the 100 connections that PostgreSQL allows by default.
  maxWorkers: Math.min(availableParallelism(), 6),
  workerIdleMemoryLimit: '1.5GB',
  // With a cold cache, the first screen test waits for the whole app to be compiled.
  testTimeout: 240_000,
};
