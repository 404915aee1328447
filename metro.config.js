const {getDefaultConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // The default of 14 would make every rem-based size smaller on the phone than in the preview.
  inlineRem: 16,
});
