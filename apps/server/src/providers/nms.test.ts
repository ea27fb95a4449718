import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import {
  CONTENT_PATH,
  NMS_CREDENTIALS,
  QUERY_PATH,
  startNmsFake,
} from '@drone-pilot/test/http-fakes/nms-fake';
import {
  buildNmsFeature,
  buildNmsResponse,
} from '@drone-pilot/test/support/builders/provider-report-builders';
import { createTestClock, TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { expect, it, onTestFinished } from 'vitest';
import { createNmsNotamSource } from './nms';

const FEATURES = [buildNmsFeature()];
const ARRAY_JSON = JSON.stringify(FEATURES);
const RESPONSE_JSON = JSON.stringify(buildNmsResponse(FEATURES));

async function connectToFake(credentials = NMS_CREDENTIALS) {
  const clock = createTestClock();
  const fake = await startNmsFake(clock);
  onTestFinished(fake.close);
  fake.publishFeatures(FEATURES);
  const source = createNmsNotamSource({
    ...credentials,
    baseUrl: fake.url,
    clock,
    waitForDelay: () => Promise.resolve(),
  });
  return {
    fake,
    clock,
    fetchDelta: () => source.fetchChangedFeatures(new Date(TEST_TIMESTAMP)),
    async fetchBulk() {
      const { url } = await source.requestBulkFile('FDC');
      return Readable.from(source.streamBulkFile(url)).toArray();
    },
  };
}

it.each([
  ['an array', ARRAY_JSON],
  ['a gzipped array', gzipSync(ARRAY_JSON)],
  ['a response', RESPONSE_JSON],
  ['a gzipped response', gzipSync(RESPONSE_JSON)],
])('reads a bulk file that is %s', async (_description, body) => {
  const { fake, fetchBulk } = await connectToFake();
  fake.stubbedResponses.set(`${CONTENT_PATH}FDC`, { body });
  expect(await fetchBulk()).toEqual(FEATURES);
});

it.each([
  ['empty', '', 'must not be empty'],
  ['truncated JSON', ARRAY_JSON.slice(0, -1), 'ended'],
  ['truncated gzip', gzipSync(ARRAY_JSON).subarray(0, -20), 'unexpected end'],
  ['a failure', { status: 'Failure' }, 'received Failure'],
  ['another format', { items: FEATURES }, 'must be an array'],
])('rejects a bulk file that is %s', async (_description, body, expectedMessage) => {
  const { fake, fetchBulk } = await connectToFake();
  fake.stubbedResponses.set(`${CONTENT_PATH}FDC`, { body });
  await expect(fetchBulk()).rejects.toThrow(expectedMessage);
});

it.each(['/v1/content/file', '/nmsapi/v1/content/file'])(
  'downloads the bulk URL %s',
  async (url) => {
    const { fake, fetchBulk } = await connectToFake();
    fake.stubbedResponses.set(QUERY_PATH, { body: { data: { url } } });
    await fetchBulk();
    expect(fake.requests.at(-1).url.pathname).toBe(`${CONTENT_PATH}file`);
  },
);

it('returns the features of a delta', async () => {
  const { fetchDelta } = await connectToFake();
  expect(await fetchDelta()).toEqual(FEATURES);
});

it('reads a delta without geojson as no changes', async () => {
  const { fake, fetchDelta } = await connectToFake();
  fake.stubbedResponses.set(QUERY_PATH, { body: { status: 'Success', data: {} } });
  expect(await fetchDelta()).toEqual([]);
});

it.each([
  [28, 1],
  [29, 2],
])('after %i minutes has requested %i tokens', async (minutes, expectedTokenCount) => {
  const { fake, clock, fetchDelta } = await connectToFake();
  await fetchDelta();
  clock.advanceTime(minutes * MINUTE_MS);

  await fetchDelta();

  expect(fake.requests.filter(({ method }) => method === 'POST')).toHaveLength(expectedTokenCount);
});

it('renews a revoked token', async () => {
  const { fake, fetchDelta } = await connectToFake();
  await fetchDelta();
  fake.revokeTokens();

  expect(await fetchDelta()).toEqual(FEATURES);
});

it('rejects with invalid credentials', async () => {
  const { fetchDelta } = await connectToFake({ ...NMS_CREDENTIALS, clientSecret: 'invalid' });
  await expect(fetchDelta()).rejects.toThrow('401');
});

it.each([
  [
    { body: { status: 'Failure', errors: [{ code: '1', message: 'failed' }], data: {} } },
    'received Failure',
  ],
  [{ statusCode: 401 }, '401'],
  [{ statusCode: 403 }, '403'],
  [{ statusCode: 408 }, '408'],
  [{ statusCode: 429 }, '429'],
  [{ statusCode: 500 }, '500'],
])('rejects the delta response %j', async (response, expectedMessage) => {
  const { fake, fetchDelta } = await connectToFake();
  fake.stubbedResponses.set(QUERY_PATH, response);
  await expect(fetchDelta()).rejects.toThrow(expectedMessage);
});
