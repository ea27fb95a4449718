// Jest runs the screen tests (*.test.tsx) on both component trees. Vitest runs *.test.ts.
// V8 optimizes the app anew for each file, so `test:screens` passes flags that make this cheaper.
const ESM_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@sentry',
  '@maplibre',
  '@shopify/flash-list',
  'lucide-react-native',
  'ofetch',
  'destr',
  'ufo',
  'polylabel',
  'tinyqueue',
  'p-limit',
  'yocto-queue',
];
const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = preset.transform[SOURCE_FILE_PATTERN];
  // As in the phone bundles, Babel then keeps classes and async functions instead of emitting ES5.
  const babelOptions = { caller: { ...caller, engine: 'hermes' } };
  const transformer = ['<rootDir>/test/screens/babel-transformer.cjs', babelOptions];
  return {
    // It names the directory of the transform cache. The default depends on the checkout's path.
    id: `drone-pilot-${platform}`,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    transform: { [SOURCE_FILE_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGE_PREFIXES.join('|')})`],
    setupFiles: [
      '<rootDir>/test/screens/render-cost-mocks.ts',
      '<rootDir>/test/screens/native-module-mocks.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/screens/configure-testing-library.ts'],
    // A lookup of a global is slow in Jest's vm context, so each module gets these as parameters.
    sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Math', 'Object', 'Reflect'],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/screens/global-setup.ts',
  globalTeardown: '<rootDir>/test/screens/global-teardown.ts',
  // On a cold cache, the first test of a worker also transforms React Native.
  testTimeout: 300_000,
  // The default leaves a core unused, although a worker often waits for the server.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
};
