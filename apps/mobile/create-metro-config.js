const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration of the Expo project in `projectDirectory`. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // expo-sqlite loads SQLite as a WebAssembly asset on the web.
  config.resolver.assetExts.push('wasm');
  return config;
};
