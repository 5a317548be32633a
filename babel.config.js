module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Keep worklets below 0.15 and reanimated below 4.9: with those, every
  // JavaScript check passes, but the C++ of react-native-audio-api 0.13 stops
  // at an #error about WORKLETS_STABLE_API_TARGET. This plugin must come last.
  plugins: ['react-native-worklets/plugin'],
};
