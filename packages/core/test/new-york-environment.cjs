const { TestEnvironment } = require('jest-environment-node');

// A test can't set the zone itself, since Jest hands it only a copy of process.env.
module.exports = class NewYorkEnvironment extends TestEnvironment {
  usualZone = process.env.TZ;

  async setup() {
    process.env.TZ = 'America/New_York';
    await super.setup();
  }

  async teardown() {
    process.env.TZ = this.usualZone;
    await super.teardown();
  }
};
