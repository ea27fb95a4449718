import { buildGridRecord, TEST_SITE } from '@drone-pilot/test/support/builders/airspace-builders';
import { expect, it } from 'vitest';
import { findGridCell, getGridCellIndex } from './grid';

it.each([
  [37.6189, -122.3751, 4514, -14686],
  [37.6189, -122.375, 4514, -14685],
  [13.4839, 144.7971, 1618, 17375],
  [-14.331, -170.7105, -1720, -20486],
])('indexes %f, %f as row %i and column %i', (lat, lon, row, column) => {
  expect(getGridCellIndex({ lat, lon })).toEqual({ row, column });
});

it.each([
  [-1, undefined],
  [0, 0],
  [2, 0],
  [3, undefined],
])(
  'at column offset %i of a three-cell run finds ceilingFt %s',
  (columnOffset, expectedCeilingFt) => {
    const position = { ...TEST_SITE, lon: TEST_SITE.lon + columnOffset / 120 };
    expect(findGridCell(buildGridRecord(0), position)?.ceilingFt).toBe(expectedCeilingFt);
  },
);
