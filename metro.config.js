const fs = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const IGNORED_DIRECTORIES = ['android', 'build', 'ios', 'server', 'vendor'];

const envFilePath = path.join(__dirname, '.env');
if (fs.existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}
const apiUrl = process.env.API_URL ?? '';

function assertHttpsApiUrl() {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release bundle needs API_URL to be an https address, got "${apiUrl}". ` +
        'Copy .env.example to .env and set it.',
    );
  }
}

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

const config = mergeConfig(defaultConfig, {
  // Babel inlines API_URL, so a transform cached for another address must not be reused.
  cacheVersion: apiUrl,
  resolver: {blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern)},
  transformer: {
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        assertHttpsApiUrl();
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // The default of 14 would make every rem-based size smaller on the phone than in the preview.
  inlineRem: 16,
});
