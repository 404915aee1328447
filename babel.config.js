module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod uses `export * as`, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      // Only the release entry reads build-time settings. All other code receives them as services.
      test: './index.js',
      plugins: [['module:react-native-dotenv', {allowlist: ['API_URL'], quiet: true}]],
    },
  ],
};
