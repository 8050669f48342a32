const { TestEnvironment } = require('jest-environment-node');

/** A test sees only a copy of `process.env`, so it needs this to change the real time zone. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
    process.env.TZ = 'UTC';
  }
};
