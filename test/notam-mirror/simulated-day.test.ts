import { HOUR_MS } from '@drone-pilot/domain/values/time';
import { times } from 'remeda';
import { afterAll, expect, it } from 'vitest';
import { generateFeature } from './generate-features';
import { simulateDay } from './simulate-day';
import { createTestMirror } from './test-mirror';

// `npm run bench -- notams` runs the same day with 32,000 notices and a step of one minute.
const OPTIONS = { featureCount: 600, stepMs: HOUR_MS / 2, changeCount: 3 };

const mirror = await createTestMirror(
  times(OPTIONS.featureCount, (index) => generateFeature(index)),
);
afterAll(mirror.close);
const result = await simulateDay(mirror, OPTIONS);

it('reports its age during an outage', () => {
  expect(result.outageReport).toEqual({ isFallback: true, ageMs: 3 * HOUR_MS });
});

it('equals the source one pull after an outage', () => {
  expect(result.isEqualAfterOutage).toBe(true);
});

it('equals the source after the second bulk load', () => {
  expect(result.isEqualAtEnd).toBe(true);
});

it('repeats the bulk load after 24 hours, despite a restart', () => {
  expect(Math.floor(result.minBulkIntervalMs / HOUR_MS)).toBe(24);
});
