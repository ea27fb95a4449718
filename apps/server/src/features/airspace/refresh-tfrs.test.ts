import { DAY_MS, MINUTE_MS } from '@drone-pilot/domain/values/time';
import { buildTfrXml, startTfrFake } from '@drone-pilot/test/http-fakes/tfr-fake';
import { createTestClock, TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { afterAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { airspaceDataSets } from '../../database/schema/airspace';
import { createFaaTfrSource } from '../../providers/tfr';
import { findDataSet, listRecords } from './airspace-repository';
import { refreshTfrs } from './refresh-tfrs';

const { database, close } = await createTestServer();
afterAll(close);
beforeEach(async () => {
  await database.delete(airspaceDataSets);
});

function buildFakeTfr(sequenceNumber: string) {
  return {
    id: `7/000${sequenceNumber}`,
    modifiedAt: '202701010000',
    xml: buildTfrXml({ sequenceNumber }),
  };
}

/** Publishes three TFRs through the real client, and lets 10 minutes pass. */
async function publishThreeTfrs() {
  const fake = await startTfrFake(['1', '2', '3'].map(buildFakeTfr));
  onTestFinished(fake.close);
  const clock = createTestClock();
  const runRefresh = () =>
    refreshTfrs(
      { database, clock, tfrSource: createFaaTfrSource({ baseUrl: fake.url }) },
      { warn: vi.fn() },
    );
  await runRefresh();
  clock.advanceTime(10 * MINUTE_MS);
  fake.requests.length = 0;
  return { ...fake, clock, runRefresh };
}

async function findTfr(id: string) {
  const tfrs = (await listRecords(database, 'tfr')).flatMap((record) =>
    record.kind === 'tfr' ? record.tfr : [],
  );
  return tfrs.find((tfr) => tfr.id === id);
}

it('fetches only the detail that changed', async () => {
  const { state, requests, runRefresh } = await publishThreeTfrs();
  state.tfrs[1].modifiedAt = '202701020000';
  await runRefresh();
  expect(requests.map(({ url }) => url.pathname)).toEqual([
    '/tfrapi/getTfrList',
    '/download/detail_7_0002.xml',
  ]);
});

it('changes only checkedAt when the list is unchanged', async () => {
  const { clock, runRefresh } = await publishThreeTfrs();
  const previousDataSet = await findDataSet(database, 'tfr');
  await runRefresh();
  expect(await findDataSet(database, 'tfr')).toEqual({
    ...previousDataSet,
    checkedAt: clock.getCurrentTime().toISOString(),
  });
});

it('removes a TFR that left the list', async () => {
  const { state, runRefresh } = await publishThreeTfrs();
  state.tfrs.pop();
  await runRefresh();
  expect(await findTfr('7/0003')).toBeUndefined();
});

it.each([
  ['malformed', '<XNOTAM-Update>'],
  ['missing', null],
  ['that of another TFR', buildTfrXml({ sequenceNumber: '9' })],
])('lists a TFR as unparsed if its detail is %s', async (_, xml) => {
  const { state, runRefresh } = await publishThreeTfrs();
  state.tfrs.push({ ...buildFakeTfr('4'), xml });
  await runRefresh();
  expect(await findTfr('7/0004')).toMatchObject({
    title: 'HAZARDS · Site 7/0004',
    isParsed: false,
  });
});

it('keeps the known area when a changed detail cannot be read', async () => {
  const { state, runRefresh } = await publishThreeTfrs();
  state.tfrs[0] = { id: '7/0001', modifiedAt: '202701020000', xml: null };
  await runRefresh();
  expect(await findTfr('7/0001')).toMatchObject({ isParsed: false, areas: [expect.anything()] });
});

it('fetches a failed detail again', async () => {
  const { state, runRefresh } = await publishThreeTfrs();
  state.tfrs[3] = { ...buildFakeTfr('4'), xml: null };
  await runRefresh();
  state.tfrs[3] = buildFakeTfr('4');
  await runRefresh();
  expect(await findTfr('7/0004')).toMatchObject({ isParsed: true });
});

it.each([
  ['refused', { isRefusing: true }],
  ['empty', { tfrs: [] }],
  ['less than half as long', { tfrs: [buildFakeTfr('1')] }],
])('keeps the data set and its age if the list is %s', async (_, stateChange) => {
  const { state, runRefresh } = await publishThreeTfrs();
  Object.assign(state, stateChange);
  await runRefresh().catch(() => undefined);
  expect(await findDataSet(database, 'tfr')).toMatchObject({
    featureCount: 3,
    checkedAt: TEST_TIMESTAMP,
  });
});

it('accepts a much shorter list once the data set is a day old', async () => {
  const { state, clock, runRefresh } = await publishThreeTfrs();
  state.tfrs = [buildFakeTfr('1')];
  clock.advanceTime(DAY_MS);
  await runRefresh();
  expect(await findDataSet(database, 'tfr')).toMatchObject({ featureCount: 1 });
});
