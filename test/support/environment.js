const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Adds `setTimeZone`. A test's `process.env` is a copy, so setting `TZ` there has no effect. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
