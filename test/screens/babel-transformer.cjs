const createCacheKeyFunction = require('@jest/create-cache-key-function').default;
const babelJest = require('babel-jest');

const CONFIG_PATHS = [__filename, require.resolve('../../babel.config.js')];
const COMPILER_VERSIONS = [
  '@babel/core',
  'babel-jest',
  'babel-preset-expo',
  'react-native-worklets',
].map((packageName) => require(`${packageName}/package.json`).version);
const INLINE_SOURCE_MAP_PATTERN = /\n\/\/# sourceMappingURL=data:.*$/;

/** babel-jest, with a smaller output and a cache that all checkouts on a machine share. */
exports.createTransformer = function createTransformer(babelOptions) {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    canInstrument: true,
    // The key of babel-jest contains absolute paths, and resolves Babel's configuration per module.
    getCacheKey: createCacheKeyFunction(CONFIG_PATHS, [
      JSON.stringify(babelOptions),
      ...COMPILER_VERSIONS,
    ]),
    process(...parameters) {
      const { code, map } = transformer.process(...parameters);
      // Jest reads `map`. Its inline copy would triple the text that each test file loads.
      return { code: code.replace(INLINE_SOURCE_MAP_PATTERN, ''), map };
    },
  };
};
