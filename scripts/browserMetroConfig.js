const { getDefaultConfig } = require('expo/metro-config');
const { resolve } = require('node:path');

/** Metro's settings for an Expo project in a subfolder that runs the app's code in a browser. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [resolve(__dirname, '..')];
  // expo-sqlite runs in the browser as WebAssembly.
  config.resolver.assetExts.push('wasm');
  return config;
};
