const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Lends tests the server and Node's own fetch, which cannot run inside React Native's sandbox. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.outside = {
      fetch,
      loadServer: () => import('../../../../dist/testing/standIn.js'),
    };
  }
};
