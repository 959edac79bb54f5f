module.exports = {
  projects: ['<rootDir>/packages/jest.config.js', '<rootDir>/apps/server/jest.config.cjs'],
  testTimeout: 60_000,
};
