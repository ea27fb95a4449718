import { DAY_MS, HOUR_MS, MINUTE_MS } from '@drone-pilot/domain/values/time';
import { refreshNotamMirror } from '@drone-pilot/server/features/notams/refresh-mirror';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { CONTENT_PATH, QUERY_PATH, TOKEN_PATH } from '../http-fakes/nms-fake';
import { buildNmsFeature, buildNmsResponse } from '../support/builders/provider-report-builders';
import { TEST_TIMESTAMP } from '../support/test-clock';
import { createTestMirror, type TestMirror } from './test-mirror';

let mirror: TestMirror;

beforeEach(async () => {
  mirror = await createTestMirror([buildNmsFeature({ id: 'first' })]);
  await mirror.refreshAfter();
  mirror.fake.pulls.length = 0;
});
afterEach(() => mirror.close());

async function listMirroredIds() {
  return (await mirror.listMirroredNotams()).map(({ id }) => id);
}

async function failRefreshAfter(delayMs: number, path: string) {
  mirror.fake.stubbedResponses.set(path, { statusCode: 403 });
  await expect(mirror.refreshAfter(delayMs)).rejects.toThrow(/403|bulk query/);
  mirror.fake.stubbedResponses.clear();
  mirror.fake.pulls.length = 0;
}

it('makes one pull for three concurrent processes', async () => {
  mirror.clock.advanceTime(3 * MINUTE_MS);
  await Promise.all([1, 2, 3].map(() => refreshNotamMirror(mirror.createProcess())));
  expect(mirror.fake.pulls).toHaveLength(1);
});

it('makes no pull within 3 minutes of a failed one', async () => {
  await failRefreshAfter(3 * MINUTE_MS, QUERY_PATH);
  await mirror.refreshAfter(3 * MINUTE_MS - 1);
  expect(mirror.fake.pulls).toEqual([]);
});

it('retries a bulk load 3 minutes after a refused token', async () => {
  await failRefreshAfter(DAY_MS, TOKEN_PATH);
  await mirror.refreshAfter();
  expect(mirror.fake.pulls[0].classification).toBe('DOMESTIC');
});

it('retries a refused bulk load after 3 minutes if no delta is possible', async () => {
  await failRefreshAfter(DAY_MS, QUERY_PATH);
  await mirror.refreshAfter();
  expect(mirror.fake.pulls[0].classification).toBe('DOMESTIC');
});

it('continues with deltas after a refused bulk load', async () => {
  await mirror.refreshAfter(12 * HOUR_MS);
  await failRefreshAfter(12 * HOUR_MS, QUERY_PATH);
  await mirror.refreshAfter();
  expect(mirror.fake.pulls).toMatchObject([{ classification: null }]);
});

it.each([
  [23, 0],
  [24, 3],
])('%i hours after a bulk load failed midway makes %i requests', async (hours, expectedCount) => {
  await failRefreshAfter(DAY_MS, `${CONTENT_PATH}FDC`);
  await mirror.refreshAfter(hours * HOUR_MS);
  expect(mirror.fake.pulls).toHaveLength(expectedCount);
});

it('keeps its notices if a bulk load fails midway', async () => {
  await failRefreshAfter(DAY_MS, `${CONTENT_PATH}FDC`);
  expect(await listMirroredIds()).toEqual(['first']);
});

it.each([[[]], [[{ newFormat: true }]]])('rejects the bulk load %j', async (body) => {
  mirror.fake.stubbedResponses.set(`${CONTENT_PATH}DOMESTIC`, { body });
  await expect(mirror.refreshAfter(DAY_MS)).rejects.toThrow('must be readable');
});

it.each(['FDC', 'MILITARY'])('rejects an empty %s file', async (fileName) => {
  mirror.fake.stubbedResponses.set(`${CONTENT_PATH}${fileName}`, { body: buildNmsResponse([]) });
  await expect(mirror.refreshAfter(DAY_MS)).rejects.toThrow('received 0 of 0');
});

it('keeps the changes that are newer than a bulk file', async () => {
  await mirror.refreshAfter(12 * HOUR_MS);
  mirror.clock.advanceTime(12 * HOUR_MS - 6 * MINUTE_MS);
  mirror.fake.publishFeatures([
    buildNmsFeature({ id: 'first', cancelationDate: TEST_TIMESTAMP }),
    buildNmsFeature({ id: 'second' }),
  ]);
  await mirror.refreshAfter();

  await mirror.refreshAfter();

  expect(await listMirroredIds()).toEqual(['second']);
});

it.each([
  [{ type: 'C', text: 'M0002/27 NOTAMC 01/001', effectiveEnd: undefined }, []],
  [{ type: 'R', text: 'M0002/27 NOTAMR 01/001' }, ['second']],
  [{ classification: 'INTL' }, ['first']],
  [{ location: 'A\0B', effectiveStart: 5 }, ['first', 'second']],
])('applies the change %j', async (fields, expectedIds) => {
  mirror.fake.publishFeatures([buildNmsFeature({ id: 'second', number: 'M0002/27', ...fields })]);
  await mirror.refreshAfter();
  expect(await listMirroredIds()).toEqual(expectedIds);
});
