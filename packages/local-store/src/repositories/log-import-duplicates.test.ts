import { buildDrone, buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { parseCsvLines } from '@drone-pilot/test/support/csv-parsing';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { beforeEach, describe, expect, it } from 'vitest';
import { deleteRecord } from '../records/record-repository';
import { importLogs } from './log-import';
import { classifyEntries } from './log-import-duplicates';
import { listRecentLogs } from './log-repository';

const HEADER = 'Date,Location,Aircraft,Minutes,Notes';
const ROW = '2026-03-07,Quarry,Mavic 3,20,Gusty';

let store;
beforeEach(async () => {
  store = await openTestStore();
});

function importEntries(entries) {
  return importLogs(store, { fileName: 'flights.csv', entries });
}

async function parseRows(rows) {
  return (await parseCsvLines([HEADER, ...rows])).entries;
}

async function classifyRows(rows) {
  const { newEntries, likelyDuplicates } = await classifyEntries(store, await parseRows(rows));
  return { newCount: newEntries.length, likelyDuplicateCount: likelyDuplicates.length };
}

describe('after an import', () => {
  beforeEach(async () => void (await importEntries(await parseRows([ROW]))));

  it('a corrected row is a likely duplicate and an added row is new', async () => {
    const counts = await classifyRows([`${ROW} at times`, '2026-03-08,Pier,Mavic 3,20,']);

    expect(counts).toEqual({ newCount: 1, likelyDuplicateCount: 1 });
  });

  it('a second identical row is new', async () => {
    expect(await classifyRows([ROW, ROW])).toEqual({ newCount: 1, likelyDuplicateCount: 0 });
  });
});

describe('a typed entry', () => {
  beforeEach(async () => {
    const fields = {
      date: '2026-03-07',
      locationName: 'quarry',
      droneModel: 'DJI Mavic 3',
      totalMinutes: 20,
    };
    await addRecords(store, 'log', [buildLog(fields)]);
  });

  it('matches only one of two identical rows', async () => {
    expect(await classifyRows([ROW, ROW])).toEqual({ newCount: 1, likelyDuplicateCount: 1 });
  });

  it.each([
    '2026-03-08,Quarry,Mavic 3,20,',
    '2026-03-07,Pier,Mavic 3,20,',
    '2026-03-07,Quarry,Air 3,20,',
    '2026-03-07,Quarry,Mavic 3,21,',
  ])('does not match %j', async (row) => {
    expect(await classifyRows([row])).toEqual({ newCount: 1, likelyDuplicateCount: 0 });
  });
});

describe("an entry with a drone's ID", () => {
  let entry;
  beforeEach(async () => {
    const [id] = await addRecords(store, 'drone', [buildDrone()]);
    entry = { ...buildLog(), id };
  });

  it.each([false, true])('gets another ID (drone deleted: %s)', async (isDeleted) => {
    if (isDeleted) await deleteRecord(store, 'drone', entry.id);

    await importEntries([entry]);

    expect(await listRecentLogs(store, 10)).toMatchObject([
      { id: expect.not.stringContaining(entry.id) },
    ]);
  });

  it('is a duplicate in a second import', async () => {
    await importEntries([entry]);

    expect(await classifyEntries(store, [entry])).toEqual({ newEntries: [], likelyDuplicates: [] });
  });
});
