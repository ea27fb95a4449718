import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import type { FakeResponse } from '@drone-pilot/test/http-fakes/http-fake';
import { NMS_CREDENTIALS, startNmsFake } from '@drone-pilot/test/http-fakes/nms-fake';
import {
  buildNmsFeature,
  buildNmsResponse,
} from '@drone-pilot/test/support/builders/provider-report-builders';
import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { expect, it, onTestFinished } from 'vitest';
import { createNmsNotamSource } from './nms';

const AREA = { center: { lat: 37.5, lon: -122.25 }, radiusNm: 40 };

async function connectToFake(queryResponse?: FakeResponse, credentials = NMS_CREDENTIALS) {
  const fake = await startNmsFake(queryResponse);
  onTestFinished(fake.close);
  const clock = createTestClock();
  return {
    fake,
    clock,
    source: createNmsNotamSource({ baseUrl: fake.url, clock, ...credentials }),
  };
}

it('returns the notices of the response', async () => {
  const { source } = await connectToFake({ body: buildNmsResponse([buildNmsFeature()]) });
  expect(await source.fetchNotams(AREA)).toMatchObject([{ text: 'TWY A CLSD' }]);
});

it('queries by center and radius', async () => {
  const { source, fake } = await connectToFake();
  await source.fetchNotams(AREA);
  expect(fake.requests.at(-1).url.search).toBe('?latitude=37.5&longitude=-122.25&radius=40');
});

it('reads a response without geojson as no notices', async () => {
  const { source } = await connectToFake({ body: { status: 'Success', data: {} } });
  expect(await source.fetchNotams(AREA)).toEqual([]);
});

it.each([
  [28, 1],
  [29, 2],
])('after %i minutes has requested %i tokens', async (minutes, expectedTokenCount) => {
  const { source, fake, clock } = await connectToFake();
  await source.fetchNotams(AREA);
  clock.advanceTime(minutes * MINUTE_MS);

  await source.fetchNotams(AREA);

  expect(fake.requests.filter(({ method }) => method === 'POST')).toHaveLength(expectedTokenCount);
});

it('renews a revoked token', async () => {
  const { source, fake } = await connectToFake({ body: buildNmsResponse([buildNmsFeature()]) });
  await source.fetchNotams(AREA);
  fake.revokeTokens();

  expect(await source.fetchNotams(AREA)).toHaveLength(1);
});

it('rejects with invalid credentials', async () => {
  const { source } = await connectToFake(undefined, {
    ...NMS_CREDENTIALS,
    clientSecret: 'invalid',
  });
  await expect(source.fetchNotams(AREA)).rejects.toThrow('401');
});

it.each([
  [
    { body: { status: 'Failure', errors: [{ code: '1', message: 'failed' }], data: {} } },
    'received Failure',
  ],
  [{ statusCode: 401 }, '401'],
  [{ statusCode: 408 }, '408'],
  [{ statusCode: 429 }, '429'],
  [{ statusCode: 500 }, '500'],
])('rejects the response %j', async (response, expectedMessage) => {
  const { source } = await connectToFake(response);
  await expect(source.fetchNotams(AREA)).rejects.toThrow(expectedMessage);
});
