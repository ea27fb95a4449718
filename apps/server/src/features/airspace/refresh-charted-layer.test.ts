import { createFakeAirspaceSource } from '@drone-pilot/dev-server/fakes/fake-airspace-source';
import { DAY_MS } from '@drone-pilot/domain/values/time';
import { buildCellFeatures } from '@drone-pilot/test/support/builders/airspace-builders';
import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { airspaceDataSets } from '../../database/schema/airspace';
import { findDataSet } from './airspace-repository';
import type { AirspaceSource, SourceFeatures } from './airspace-source';
import { refreshChartedLayer } from './refresh-charted-layer';

const clock = createTestClock();
const { database, close } = await createTestServer();
afterAll(close);
beforeEach(async () => {
  await database.delete(airspaceDataSets);
});

function buildLiveSource(editDate: string | null, features: SourceFeatures): AirspaceSource {
  return {
    dataSource: 'live',
    fetchLastEditTime: async () => (editDate ? new Date(editDate) : null),
    readFeatures: () => features,
  };
}

function refreshGrid(airspaceSource: AirspaceSource) {
  clock.advanceTime(DAY_MS);
  return refreshChartedLayer({ database, clock, airspaceSource }, 'facility-map', {
    warn: vi.fn(),
  });
}

const findGridDataSet = () => findDataSet(database, 'facility-map');

function* generateInterruptedFeatures() {
  yield* buildCellFeatures(9);
  throw new Error('connection lost');
}

it('changes only checkedAt while the source reports no edit', async () => {
  await refreshGrid(buildLiveSource('2027-01-01', buildCellFeatures(10)));
  await refreshGrid(buildLiveSource('2027-01-01', buildCellFeatures(11)));
  expect(await findGridDataSet()).toMatchObject({
    featureCount: 10,
    checkedAt: clock.getCurrentTime().toISOString(),
  });
});

it.each([
  ['2027-01-01', '2027-01-02'],
  [null, null],
])('replaces the data set when the edit date goes from %s to %s', async (firstDate, secondDate) => {
  await refreshGrid(buildLiveSource(firstDate, buildCellFeatures(10)));
  await refreshGrid(buildLiveSource(secondDate, buildCellFeatures(8)));
  expect(await findGridDataSet()).toMatchObject({ featureCount: 8 });
});

it.each([
  ['an interrupted download', buildLiveSource('2027-01-02', generateInterruptedFeatures())],
  ['a download under 80% of its size', buildLiveSource('2027-01-02', buildCellFeatures(7))],
  [
    'a download during an edit',
    {
      ...buildLiveSource(null, buildCellFeatures(11)),
      fetchLastEditTime: vi.fn().mockResolvedValueOnce(new Date(1)).mockResolvedValue(new Date(2)),
    },
  ],
  ['sample data', createFakeAirspaceSource(clock)],
])('does not replace a live data set with %s', async (_, source) => {
  await refreshGrid(buildLiveSource('2027-01-01', buildCellFeatures(10)));
  const expectedDataSet = await findGridDataSet();
  await refreshGrid(source).catch(() => undefined);
  expect(await findGridDataSet()).toEqual(expectedDataSet);
});

it('rejects an empty first download', async () => {
  await expect(refreshGrid(buildLiveSource('2027-01-01', []))).rejects.toThrow(
    'must be at least 1, received 0',
  );
});

it('replaces sample data with live data of any size', async () => {
  await refreshGrid(createFakeAirspaceSource(clock));
  await refreshGrid(buildLiveSource('2027-01-01', buildCellFeatures(1)));
  expect(await findGridDataSet()).toMatchObject({ source: 'live', featureCount: 1 });
});
