import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@drone-pilot/domain/values/time';
import { downloadChangedLayers } from '@drone-pilot/local-store/airspace/airspace-download';
import { importTfrDirectory } from '@drone-pilot/server/commands/import-tfr-directory';
import { buildTfrXml } from '@drone-pilot/test/http-fakes/tfr-fake';
import { openTestAirspaceStore } from '@drone-pilot/test/support/airspace-device';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { afterAll, expect, it } from 'vitest';
import { buildSiteReport, createDatabaseTransport } from './site-report';

const directory = await mkdtemp(join(tmpdir(), 'tfr-import-'));
const { database, close } = await createTestServer();
afterAll(close);
afterAll(() => rm(directory, { recursive: true }));

const time = new Date();
await writeFile(join(directory, 'detail_7_0042.xml'), buildTfrXml());
await writeFile(join(directory, 'detail_7_0043.xml'), '<XNOTAM-Update>');
await importTfrDirectory(database, directory);
const store = await openTestAirspaceStore();
await downloadChangedLayers(store, createDatabaseTransport(database, time));

it('reports an imported TFR', async () => {
  expect(
    await buildSiteReport(store, { position: { lat: 38.05, lon: -77.05 }, time }, time),
  ).toMatchObject({
    lat: 38.05,
    lon: -77.05,
    airspaceStatus: 'restricted',
    altitudeLimitFt: 0,
  });
});

it("judges the data's age against the current time for a future site", async () => {
  const site = {
    position: { lat: 38.05, lon: -77.05 },
    time: new Date(time.getTime() + 60 * DAY_MS),
  };
  const { findings } = await buildSiteReport(store, site, time);
  expect(findings.filter(({ detail }) => detail.startsWith('Stale'))).toEqual([]);
});

it.each(['Half Moon Bay airport at this site', 'Unreadable TFRs'])(
  'reports the finding "%s"',
  async (title) => {
    const { findings } = await buildSiteReport(
      store,
      {
        position: { lat: 37.5134, lon: -122.5012 },
        time,
      },
      time,
    );
    expect(findings).toContainEqual(expect.objectContaining({ title }));
  },
);
