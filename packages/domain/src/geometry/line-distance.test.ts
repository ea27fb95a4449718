import { expect, it } from 'vitest';
import { computeLineDistanceNm } from './line-distance';

/** Here, 0.1 degrees are 6 NM northward and 3 NM eastward. */
const POSITION = { lat: 60, lon: 0 };

// prettier-ignore
it.each([
  ['the middle of an edge', 3, [[0.1, 59], [0.1, 61]]],
  ['the end of an edge', 6, [[0, 61], [0, 60.1]]],
  ['a diagonal edge', 6 / Math.SQRT2, [[0, 60.1], [0.2, 60]]],
  ['a repeated vertex', 3, [[0.1, 60], [0.1, 60]]],
])('measures the distance to %s', (_target, expectedDistanceNm, vertices) => {
  expect(computeLineDistanceNm(POSITION, vertices)).toBeCloseTo(expectedDistanceNm);
});
