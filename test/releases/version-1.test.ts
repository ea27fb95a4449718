import { randomUUID } from 'node:crypto';
import { createDevServer } from '@drone-pilot/dev-server/create-dev-server';
import {
  createDatabaseIfMissing,
  dropDatabase,
} from '@drone-pilot/dev-server/database-administration';
import { renderRunDocument } from '@drone-pilot/domain/checklists/run-document';
import { parseLogbookCsv } from '@drone-pilot/domain/logbook-import/parse-logbook-csv';
import { FIELD_SCHEMAS } from '@drone-pilot/domain/sync/record-types';
import { lookUpAirspace } from '@drone-pilot/local-store/airspace/airspace-queries';
import { openAirspaceStore } from '@drone-pilot/local-store/airspace/airspace-store';
import { openLocalStore } from '@drone-pilot/local-store/local-store';
import {
  listDeletedEntries,
  listEarlierVersions,
} from '@drone-pilot/local-store/records/earlier-version-repository';
import { findRecord } from '@drone-pilot/local-store/records/record-repository';
import { listDraftKeys } from '@drone-pilot/local-store/repositories/draft-repository';
import { getLogbookTotals } from '@drone-pilot/local-store/repositories/log-repository';
import { synchronizeStore } from '@drone-pilot/local-store/sync/sync-engine';
import { connectDatabase } from '@drone-pilot/server/database/database';
import { afterAll, describe, expect, it } from 'vitest';
import { createInjectedTransport, createSyncDevice } from '../support/sync-device';
import { createTestClock } from '../support/test-clock';
import { getCompanyStatus } from '../support/test-company';
import { generateTestDatabaseUrl } from '../support/database/test-database';
import { signInTestUser } from '../support/test-user';
import { ACCOUNT_NAME, openFixtureConnection, readFixture, RECORD_IDS } from './version-1';

const EXPECTED_RECORDS = {
  profile: { displayName: 'Test pilot', certificateNumber: '4000001', trainingDate: '2026-06-01' },
  drone: { nickname: 'Work quad', serial: 'SN-1', maxWindKt: 23 },
  customItem: { text: 'Lens cap off' },
  run: { outcome: 'go', siteName: 'Test field', briefing: { altitudeLimit: { limitFt: 200 } } },
  log: {
    date: '2027-01-05',
    startTime: '10:00',
    locationName: 'Pier 70, "north" lot',
    lat: 37.76,
    lon: -122.385,
    totalMinutes: 42,
    remotePicMinutes: 42,
    isNight: true,
    jobReference: 'J-7',
    notes: '=Roof survey\nCafé 🚁',
  },
};

async function startUpgradedServer() {
  const databaseUrl = generateTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const pool = connectDatabase(databaseUrl).$client;
  await pool.query(readFixture('server.sql'));
  await pool.end();
  const devServer = await createDevServer(databaseUrl, { clock: createTestClock() });
  afterAll(() => devServer.close().then(() => dropDatabase(databaseUrl)));
  return devServer;
}

const user = await signInTestUser(await startUpgradedServer(), ACCOUNT_NAME);

async function openUpgradedStore() {
  const connection = await openFixtureConnection('device.sql');
  return openLocalStore({ connection, clock: createTestClock(), generateId: randomUUID });
}

async function downloadAccount() {
  const device = await createSyncDevice(user);
  await device.runSync();
  return device.store;
}

describe.each([
  ['the device database', openUpgradedStore],
  ['the server database', downloadAccount],
])('%s of version 1', (_title, openStore) => {
  it.each(Object.entries(EXPECTED_RECORDS))('keeps its %s', async (recordType, expectedRecord) => {
    const record = await findRecord(await openStore(), recordType, RECORD_IDS[recordType]);
    expect(FIELD_SCHEMAS[recordType].parse(record)).toMatchObject(expectedRecord);
  });

  it("prints its run, in the site's time zone", async () => {
    const run = await findRecord(await openStore(), 'run', RECORD_IDS.run);
    expect(renderRunDocument(run, { includesImsafeAnswers: false })).toContain('10:00 AM PST');
  });

  it('keeps its earlier versions', async () => {
    expect(await listEarlierVersions(await openStore(), 'log', RECORD_IDS.log)).toMatchObject([
      { fields: { notes: 'First draft' } },
    ]);
  });

  it('keeps its recently deleted entry', async () => {
    expect(await listDeletedEntries(await openStore(), 'log', { limit: 10 })).toMatchObject([
      { fields: { locationName: 'Deleted site' } },
    ]);
  });
});

it('keeps every column of version 1 other than the derived log_summaries', async () => {
  const connection = await openFixtureConnection('device.sql');
  const columnQuery = `
    select tables.name, columns.name from sqlite_schema as tables, pragma_table_info(tables.name) as columns
    where tables.name <> 'log_summaries'`;
  const releasedColumns = await connection.executeStatement(columnQuery, []);

  await openLocalStore({ connection, clock: createTestClock(), generateId: randomUUID });

  expect(await connection.executeStatement(columnQuery, [])).toEqual(
    expect.arrayContaining(releasedColumns),
  );
});

it('keeps the drafts of version 1', async () => {
  expect(await listDraftKeys(await openUpgradedStore())).toEqual(['flight-timer', 'log-entry:{}']);
});

it('keeps a membership of version 1', async () => {
  expect(await getCompanyStatus(user)).toMatchObject({ activeCompany: { name: 'Test company' } });
});

it('syncs the entry that was pending in version 1', async () => {
  const store = await openUpgradedStore();

  await synchronizeStore({ store, transport: createInjectedTransport(user), userId: user.userId });

  expect(await getLogbookTotals(await downloadAccount(), {})).toEqual({
    flightMinutes: 90,
    picMinutes: 72,
    simulatorMinutes: 60,
  });
});

it('reads the airspace that version 1 downloaded', async () => {
  const store = await openAirspaceStore(await openFixtureConnection('airspace.sql'));
  const { matches } = await lookUpAirspace(store, { lat: 37.82, lon: -122.478 });
  expect(matches).toContainEqual(expect.objectContaining({ kind: 'tfr' }));
});

describe('the CSV export of version 1', () => {
  function parseExport() {
    return parseLogbookCsv(readFixture('logbook.csv'), { currentDate: '2027-01-05' });
  }

  it('imports every row', async () => {
    expect((await parseExport()).entries).toHaveLength(4);
  });

  it('imports the fields of an entry', async () => {
    expect((await parseExport()).entries[0]).toMatchObject(EXPECTED_RECORDS.log);
  });
});
