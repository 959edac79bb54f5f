module.exports = {
  ...require('../../jest.node'),
  displayName: 'server',
  // These two ship as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(jose|node-pg-migrate)/)'],
};
