import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../values/time';
import { isLayerStale } from './airspace-layer';

it.each([
  ['tfr', HOUR_MS, false],
  ['tfr', HOUR_MS + 1, true],
  ['facility-map', 28 * DAY_MS, false],
  ['facility-map', 28 * DAY_MS + 1, true],
] as const)('layer %s read %i ms ago is stale: %s', (layer, ageMs, expected) => {
  const status = { dataDate: '2027-01-01', checkedAt: TEST_TIMESTAMP, source: 'live' } as const;
  expect(isLayerStale(layer, status, new Date(Date.parse(TEST_TIMESTAMP) + ageMs))).toBe(expected);
});
