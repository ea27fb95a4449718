// These mocks only save CPU time. No test depends on them.

// The preset's mock of this function records each call, and React calls it for each component.
performance.now = Date.now;

// Each export of react-native is a getter that calls `require`, which is slow in Jest.
jest.mock('react-native', () => {
  const loadedExports = {};
  return new Proxy(jest.requireActual('react-native'), {
    get: (reactNative, name) => (loadedExports[name] ??= reactNative[name]),
  });
});

// Only the icons use SVG. Each shape is one host element here, instead of three elements.
jest.mock('react-native-svg', () => {
  const shapeNames = ['Svg', 'Circle', 'Ellipse', 'Line', 'Path', 'Polygon', 'Polyline', 'Rect'];
  return Object.fromEntries(shapeNames.map((name) => [name, name]));
});
