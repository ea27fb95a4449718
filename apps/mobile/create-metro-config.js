const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration of the Expo project in `projectDirectory`. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // expo-sqlite loads SQLite as a WebAssembly asset on the web.
  config.resolver.assetExts.push('wasm');
  // With inline requires, a module is evaluated at its first use instead of at launch. A module
  // whose side effect is needed earlier takes a bare `import 'module'`, which is never deferred.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // Babel inlines the EXPO_PUBLIC_ variables, and Metro's own cache key omits them.
  config.cacheVersion += Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .join();
  return config;
};
