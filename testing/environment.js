const { testEnvironment } = require('@react-native/jest-preset/jest-preset');

/** Hands over what only works from outside Jest's sandbox. */
module.exports = class extends require(testEnvironment) {
  async setup() {
    await super.setup();
    const { OfflineAudioContext } = await import('node-web-audio-api');
    Object.assign(this.global, {
      OfflineAudioContext,
      Float32Array,
      setTimeZone: zone => {
        process.env.TZ = zone;
      },
    });
    process.env.TZ = 'Europe/Berlin';
  }
};
