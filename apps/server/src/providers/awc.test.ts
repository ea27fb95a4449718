import { startAwcFake } from '@drone-pilot/test/http-fakes/awc-fake';
import { startHttpFake } from '@drone-pilot/test/http-fakes/http-fake';
import {
  buildAwcMetar,
  buildAwcTaf,
  TEST_EPOCH_SECONDS,
} from '@drone-pilot/test/support/provider-report-builders';
import { expect, it, onTestFinished } from 'vitest';
import { createAwcWeatherSource } from './awc';

function createSource(fake: { url: string; close: () => void }, timeoutMs = 30_000) {
  onTestFinished(fake.close);
  return createAwcWeatherSource(fake.url, timeoutMs);
}

it('returns the METARs of the requested stations that have one', async () => {
  const metars = [buildAwcMetar({ icaoId: 'K1V4' }), buildAwcMetar({ icaoId: 'KOAK' })];
  const source = createSource(await startAwcFake({ metars }));
  expect(await source.fetchMetars(['KSFO', 'K1V4'])).toMatchObject([{ stationId: 'K1V4' }]);
});

it('returns the TAF of a station', async () => {
  const source = createSource(await startAwcFake({ tafs: [buildAwcTaf()] }));
  expect(await source.fetchTafs(['KSFO'])).toMatchObject([{ periods: [{ category: 'VFR' }] }]);
});

it('returns only the latest METAR of a station', async () => {
  const metars = [
    buildAwcMetar({ wspd: 5 }),
    buildAwcMetar({ wspd: 20, obsTime: TEST_EPOCH_SECONDS + 60 }),
  ];
  const source = createSource(await startAwcFake({ metars }));
  expect(await source.fetchMetars(['KSFO'])).toMatchObject([{ windKt: 20 }]);
});

it('reads a 204 response as no reports', async () => {
  expect(await createSource(await startAwcFake()).fetchMetars(['KSFO'])).toEqual([]);
});

it('skips a malformed report', async () => {
  const metars = [buildAwcMetar({ icaoId: 'KOAK', rawOb: null }), buildAwcMetar()];
  const source = createSource(await startAwcFake({ metars }));
  expect(await source.fetchMetars(['KOAK', 'KSFO'])).toMatchObject([{ stationId: 'KSFO' }]);
});

it('identifies the app in User-Agent', async () => {
  const fake = await startAwcFake();
  await createSource(fake).fetchMetars(['KSFO']);
  expect(fake.requests[0].headers['user-agent']).toMatch(/^DronePilot/);
});

it.each([
  [{ statusCode: 400, body: { status: 'error' } }, '400'],
  [{ statusCode: 429 }, '429'],
  [{ statusCode: 504 }, '504'],
  [{ body: '<html>Maintenance</html>' }, 'expected array'],
  [{ body: [{ station: 'KSFO' }] }, 'malformed'],
])('rejects the response %j', async (response, expectedMessage) => {
  const source = createSource(await startHttpFake(() => response));
  await expect(source.fetchMetars(['KSFO'])).rejects.toThrow(expectedMessage);
});

it('rejects after the timeout if there is no response', async () => {
  const source = createSource(await startHttpFake(() => new Promise(() => {})), 1);
  await expect(source.fetchMetars(['KSFO'])).rejects.toThrow('timeout');
});
