const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Lends tests the server and Node's own fetch, which cannot run inside React Native's sandbox. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    for (const name of ['setTimeout', 'setInterval']) {
      const start = this.global[name];
      this.global[name] = (...input) => {
        const timer = start(...input);
        this.timers.push(timer);
        return timer;
      };
    }
    this.global.outside = {
      fetch,
      FormData,
      Blob,
      loadServer: () => import('../../../../dist/testing/standIn.js'),
    };
  }

  /** Timers that outlive a test, such as a toast's, would keep Jest from exiting. */
  async teardown() {
    this.timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
