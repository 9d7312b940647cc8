const { getIOSPreset } = require('jest-expo/config');

const NativeEnvironment = require(getIOSPreset().testEnvironment);

/** Runs one test file in the `timeZone` of its environment options. A test sees only a copy of `process.env`. */
module.exports = class TimeZoneEnvironment extends NativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
