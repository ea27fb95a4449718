// For Jest. As with Metro's inline requires, a module is evaluated at its first use. A `*-mock`
// module is evaluated at once, because it registers its mocks as a side effect.
const isLazyImport = (specifier) => !specifier.endsWith('-mock');

module.exports = { presets: [['babel-preset-expo', { lazyImports: isLazyImport }]] };
