import { parseCsvLines } from '@drone-pilot/test/support/csv-parsing';
import { buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { beforeEach, describe, expect, it } from 'vitest';
import { deleteRecord, findRecord, updateRecord } from '../records/record-repository';
import { exportLogbookCsv } from './log-export';
import { importLogs } from './log-import';
import { listLogImports, undoLogImport } from './log-import-history';
import { getLogbookTotals } from './log-repository';

const LINES = ['Date,Aircraft,Minutes', '2026-03-07,Mavic 3,20', '2026-03-07,Mavic 3,20'];

let store;
beforeEach(async () => {
  store = await openTestStore();
});

async function importLines(lines, options) {
  const { entries } = await parseCsvLines(lines, options);
  return { entries, addedCount: await importLogs(store, { fileName: 'flights.csv', entries }) };
}

async function undoLatestImport() {
  const [logImport] = await listLogImports(store);
  await undoLogImport(store, logImport.id);
}

async function getFlightMinutes() {
  return (await getLogbookTotals(store, {})).flightMinutes;
}

describe('importLogs', () => {
  it('adds both of two identical flights in one file', async () => {
    await importLines(LINES);

    expect(await getFlightMinutes()).toBe(40);
  });

  it('adds nothing for the same file with other defaults', async () => {
    await importLines(LINES);

    const { addedCount } = await importLines(LINES, { defaults: { operationType: 'training' } });

    expect(addedCount).toBe(0);
  });

  it('adds only the appended row of a file that has grown', async () => {
    await importLines(LINES);

    const { addedCount } = await importLines([...LINES, '2026-03-07,Mavic 3,20']);

    expect(addedCount).toBe(1);
  });

  it("adds nothing for the logbook's own export", async () => {
    await addRecords(store, 'log', [buildLog(), buildLog()]);

    const result = await importLines([await exportLogbookCsv(store, {})]);

    expect(result).toMatchObject({ entries: { length: 2 }, addedCount: 0 });
  });

  it('does not overwrite an entry that was edited after its import', async () => {
    const [{ id }] = (await importLines(LINES)).entries;
    await updateRecord(store, 'log', id, (entry) => ({ ...entry, notes: 'Edited' }));

    await importLines(LINES);

    expect((await findRecord(store, 'log', id)).notes).toBe('Edited');
  });

  it('rolls back every batch if a later one fails', async () => {
    const { entries } = await parseCsvLines(['Date,Minutes', '2026-03-07,20\n'.repeat(500)]);
    entries.at(-1).totalMinutes = 0;

    await expect(importLogs(store, { fileName: 'flights.csv', entries })).rejects.toThrow();

    expect(await getFlightMinutes()).toBe(0);
  });
});

describe('undoLogImport', () => {
  it('deletes only the entries that the import added', async () => {
    await importLines(LINES);
    store.clock.advanceTime(1);
    await importLines([...LINES, '2026-03-08,Mavic 3,5']);

    await undoLatestImport();

    expect(await getFlightMinutes()).toBe(40);
  });

  it('allows the same file to be imported again', async () => {
    await importLines(LINES);
    await undoLatestImport();

    const { addedCount } = await importLines(LINES);

    expect(addedCount).toBe(2);
  });
});

describe('listLogImports', () => {
  it('counts the entries that are still in the logbook', async () => {
    const { entries } = await importLines(LINES);

    await deleteRecord(store, 'log', entries[0].id);

    expect(await listLogImports(store)).toMatchObject([{ fileName: 'flights.csv', entryCount: 1 }]);
  });
});
