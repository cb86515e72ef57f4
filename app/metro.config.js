const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // The shared package and the hoisted dependencies lie above this folder.
  watchFolders: [path.resolve(__dirname, '..')],
});

module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
