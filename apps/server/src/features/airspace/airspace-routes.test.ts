import { AIRSPACE_LAYERS } from '@drone-pilot/domain/airspace/airspace-layer';
import {
  AIRSPACE_MANIFEST_PATH,
  airspaceChunkSchema,
  airspaceManifestSchema,
  getChunkPath,
} from '@drone-pilot/domain/airspace/airspace-protocol';
import { downloadChangedLayers } from '@drone-pilot/local-store/airspace/airspace-download';
import { lookUpAirspace } from '@drone-pilot/local-store/airspace/airspace-queries';
import { openTestAirspaceStore } from '@drone-pilot/test/support/airspace-device';
import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { listDataSets } from './airspace-repository';

const testServer = await createTestServer({ clock: createTestClock() });
afterAll(testServer.close);
await testServer.startJobs();
await vi.waitUntil(
  async () => (await listDataSets(testServer.database)).length === AIRSPACE_LAYERS.length,
  { timeout: 60_000 },
);

const user = await signInTestUser(testServer);
const fetchJson = async (path: string) => (await user.sendRequest('GET', path)).json();
const manifest = airspaceManifestSchema.parse(await fetchJson(AIRSPACE_MANIFEST_PATH));
const tfrChunkAddress = {
  layer: 'tfr',
  version: manifest.layers.tfr.version,
  chunkIndex: 0,
} as const;

/** Turns the server into a live one whose database still holds the sample data. */
function markProvidersAsLive() {
  for (const provider of [testServer.airspaceSource, testServer.tfrSource]) {
    provider.dataSource = 'live';
    onTestFinished(() => {
      provider.dataSource = 'sample';
    });
  }
}

it('labels every layer of the fakes as sample data', () => {
  expect(AIRSPACE_LAYERS.filter((layer) => manifest.layers[layer].source === 'sample')).toEqual(
    AIRSPACE_LAYERS,
  );
});

it.each([
  ['tfr-refresh', '*/10 * * * *'],
  ['stadium-event-refresh', '35 * * * *'],
  ['airspace-refresh', '20 10 * * *'],
])('schedules %s at %s', async (name, cron) => {
  expect(await testServer.jobQueue.getSchedules()).toContainEqual(
    expect.objectContaining({ name, cron }),
  );
});

it('gives a device the data for Class B and 0 ft at SFO', async () => {
  const store = await openTestAirspaceStore();
  await downloadChangedLayers(store, {
    fetchManifest: async () => manifest,
    fetchChunk: async (address) =>
      airspaceChunkSchema.parse(await fetchJson(getChunkPath(address))),
  });
  const { matches } = await lookUpAirspace(store, { lat: 37.6189, lon: -122.375 });
  expect(matches).toMatchObject([{ kind: 'classB' }, { cell: { ceilingFt: 0 } }]);
});

it.each([
  [404, { version: 'abcdef' }],
  [404, { chunkIndex: 99 }],
  [400, { chunkIndex: 2 ** 40 }],
  [400, { layer: 'roads' }],
])('answers %i for the chunk address %j', async (statusCode, overrides) => {
  const response = await user.sendRequest(
    'GET',
    getChunkPath({ ...tfrChunkAddress, ...overrides }),
  );
  expect(response.statusCode).toBe(statusCode);
});

it('omits stored sample data from the manifest of a live server', async () => {
  markProvidersAsLive();
  const response = await user.sendRequest('GET', AIRSPACE_MANIFEST_PATH);
  expect(response.json()).toEqual({ layers: {} });
});

it('serves no chunk of sample data from a live server', async () => {
  markProvidersAsLive();
  const response = await user.sendRequest('GET', getChunkPath(tfrChunkAddress));
  expect(response.statusCode).toBe(404);
});

it('requires a session', async () => {
  expect((await testServer.server.inject(AIRSPACE_MANIFEST_PATH)).statusCode).toBe(401);
});
