import { randomUUID } from 'node:crypto';
import { computeLogbookTotals } from '@drone-pilot/domain/logbook/logbook-totals';
import { buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import fc from 'fast-check';
import { times } from 'remeda';
import { expect, it } from 'vitest';
import { runEditTransaction } from '../records/record-repository';
import { logs } from '../schema/logs';
import { getLogbookTotals, iterateLogPages } from './log-repository';

const dateArbitrary = fc.constantFrom(
  '2023-12-31',
  '2024-01-01',
  '2024-01-15',
  '2024-02-01',
  '2024-02-28',
  '2024-02-29',
  '2024-03-10',
);
const modelArbitrary = fc.constantFrom('Mavic 3', 'eBee X');

const fieldsArbitrary = fc.record({
  date: dateArbitrary,
  droneModel: modelArbitrary,
  droneId: fc.constantFrom(null, randomUUID()),
  isSimulator: fc.boolean(),
  flightCount: fc.integer({ min: 1, max: 9 }),
  totalMinutes: fc.integer({ min: 20, max: 1440 }),
  picMinutes: fc.nat(20),
  remotePicMinutes: fc.nat(20),
});

const editArbitrary = fc.record({
  id: fc.constantFrom(...times(8, () => randomUUID())),
  fields: fc.option(fieldsArbitrary.map(buildLog)),
});

const filterArbitrary = fc.record(
  {
    startDate: dateArbitrary,
    endDate: dateArbitrary,
    droneModel: modelArbitrary,
    searchText: fc.constantFrom('', 'mavic'),
  },
  { requiredKeys: [] },
);

it('totals exactly the listed entries after any inserts, edits and deletions', async () => {
  const editsArbitrary = fc.array(editArbitrary, { minLength: 8, maxLength: 20 });
  const property = fc.asyncProperty(editsArbitrary, filterArbitrary, async (edits, filter) => {
    const store = await openTestStore();
    for (const edit of edits)
      await runEditTransaction(store, 'log', ({ writeEdits }) => writeEdits([edit]));
    const entries = [];
    for await (const page of iterateLogPages(store, filter)) entries.push(...page);

    expect(await getLogbookTotals(store, filter)).toEqual(computeLogbookTotals(entries));
  });
  await fc.assert(property, { seed: 107, numRuns: 100 });
});

it('totals an entry that an UPDATE statement changed', async () => {
  const store = await openTestStore();
  await addRecords(store, 'log', [buildLog({ totalMinutes: 30 })]);

  await store.database.runQuery((executor) => executor.update(logs).set({ totalMinutes: 45 }));

  expect((await getLogbookTotals(store, {})).flightMinutes).toBe(45);
});
