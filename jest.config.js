// Jest runs the screen tests (*.test.tsx) on both component trees. Vitest runs *.test.ts.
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
  'p-limit',
  'yocto-queue',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGE_PREFIXES.join('|')})`],
    setupFiles: ['<rootDir>/test/screens/native-module-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/configure-testing-library.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/screens/global-setup.ts',
  globalTeardown: '<rootDir>/test/screens/global-teardown.ts',
  // On a cold cache, the first test of a worker also transforms React Native.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
};
