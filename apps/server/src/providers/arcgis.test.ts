import { Readable } from 'node:stream';
import {
  ARCGIS_LAST_EDIT_TIMESTAMP,
  buildQuotaErrorBody,
  startArcGisFake,
} from '@drone-pilot/test/http-fakes/arcgis-fake';
import { buildSourceFeature } from '@drone-pilot/test/support/builders/airspace-builders';
import { expect, it, onTestFinished, vi } from 'vitest';
import type { ChartedLayer } from '../features/airspace/airspace-source';
import { createArcGisSource } from './arcgis';

const FEATURES = [1, 2, 3, 4, 5].map((OBJECTID) => buildSourceFeature({ OBJECTID }));

async function startSource(featuresByService: Record<string, object[]> = { Stadiums: FEATURES }) {
  const fake = await startArcGisFake(featuresByService);
  onTestFinished(fake.close);
  const waitForDelay = vi.fn(() => Promise.resolve());
  const source = createArcGisSource({ baseUrl: fake.url, waitForDelay });
  const readLayer = (layer: ChartedLayer = 'stadiums') =>
    Readable.from(source.readFeatures(layer)).toArray();
  return { ...fake, source, waitForDelay, readLayer };
}

it('reads every page', async () => {
  const { readLayer } = await startSource();
  expect(await readLayer()).toEqual(FEATURES);
});

it('advances by the rows received when a page is short', async () => {
  const { readLayer, queuedResponses } = await startSource();
  queuedResponses.push({ body: { features: FEATURES.slice(0, 1), exceededTransferLimit: true } });
  expect(await readLayer()).toEqual(FEATURES);
});

it('reads prohibited areas with the special use layer', async () => {
  const { readLayer } = await startSource({
    Special_Use_Airspace: FEATURES.slice(0, 3),
    Prohibited_Areas: FEATURES.slice(3),
  });
  expect(await readLayer('special-use')).toEqual(FEATURES);
});

it('reads the facility map without geometry', async () => {
  const { readLayer } = await startSource({ FAA_UAS_FacilityMap_Data: FEATURES.slice(0, 1) });
  expect(await readLayer('facility-map')).toMatchObject([{ geometry: null }]);
});

it.each([429, 400])('waits 61 s after a quota error with code %i inside HTTP 200', async (code) => {
  const { readLayer, queuedResponses, waitForDelay } = await startSource();
  queuedResponses.push({ body: buildQuotaErrorBody(code) });
  await readLayer();
  expect(waitForDelay.mock.calls).toEqual([[61_000]]);
});

it('repeats a page after HTTP 504', async () => {
  const { readLayer, queuedResponses } = await startSource();
  queuedResponses.push({ statusCode: 504 });
  expect(await readLayer()).toEqual(FEATURES);
});

it('repeats a page whose connection closes during the body', async () => {
  const { readLayer, queuedResponses } = await startSource();
  queuedResponses.push({ headers: { 'content-length': '100', connection: 'close' }, body: '{' });
  expect(await readLayer()).toEqual(FEATURES);
});

it.each([
  ['a quota error on every attempt', Array(6).fill(buildQuotaErrorBody(429)), 'Too many requests'],
  [
    'another error inside HTTP 200',
    [{ error: { code: 400, message: 'Invalid field' } }],
    'Invalid field',
  ],
  [
    'an empty page before the end',
    [{ features: [], exceededTransferLimit: true }],
    'returned none',
  ],
  ['a truncated body', ['{"features":[{"type":'], 'expected object'],
])('rejects %s', async (_, bodies, expectedMessage) => {
  const { readLayer, queuedResponses } = await startSource();
  queuedResponses.push(...bodies.map((body) => ({ body })));
  await expect(readLayer()).rejects.toThrow(expectedMessage);
});

it('reports the time of the last data edit', async () => {
  const { source } = await startSource();
  expect(await source.fetchLastEditTime('stadiums')).toEqual(new Date(ARCGIS_LAST_EDIT_TIMESTAMP));
});
