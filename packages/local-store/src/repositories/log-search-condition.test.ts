import { buildDrone, buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { expect, it } from 'vitest';
import { getLogbookTotals, listLogPage } from './log-repository';

async function isEntryFound(overrides, searchText) {
  const store = await openTestStore();
  await addRecords(store, 'log', [buildLog(overrides)]);
  const page = await listLogPage(store, { filter: { searchText }, isSimulator: false, limit: 1 });
  return page.length === 1;
}

it.each([
  'locationName',
  'droneModel',
  'registration',
  'jobReference',
  'authorizationReference',
  'notes',
])('searches %s', async (fieldName) => {
  expect(await isEntryFound({ [fieldName]: 'North Quarry' }, 'quar')).toBe(true);
});

it.each([
  ['mavic  quarry', 'North Quarry', true],
  ['south quarry', 'North Quarry', false],
  ['CAÑON', 'Cañon City', true],
  ['cañon', 'Canon City', false],
  ['o’hare', "O'Hare", true],
  ['50%', 'Landed at 50%', true],
  ['50%', 'Landed at 500 ft', false],
  ['a_b', 'a-b', false],
  ['*', 'Quarry', false],
  ['[a]?^\\', 'Pad [A]?^\\', true],
  ['🚁', 'Heliport 🚁', true],
])('a search for %j in %j matches: %s', async (searchText, notes, expectedResult) => {
  expect(await isEntryFound({ notes }, searchText)).toBe(expectedResult);
});

it.each([
  ['training', { operationType: 'training' }, true],
  ['Part 107', { operationType: 'part107' }, true],
  ['part107', { operationType: 'part107' }, true],
  ['coa', { operationType: 'part107' }, false],
  ['lot 7', { operationType: 'part107', locationName: 'Lot 4' }, false],
  ['fixed wing', { droneType: 'fixedWing' }, true],
])(
  'a search for %j in the types of %j matches: %s',
  async (searchText, overrides, expectedResult) => {
    expect(await isEntryFound(overrides, searchText)).toBe(expectedResult);
  },
);

it('searches the nickname of the linked drone', async () => {
  const store = await openTestStore();
  const [droneId] = await addRecords(store, 'drone', [buildDrone({ nickname: 'Old Faithful' })]);
  await addRecords(store, 'log', [buildLog({ droneId, totalMinutes: 12 }), buildLog()]);

  expect((await getLogbookTotals(store, { searchText: 'faithful' })).flightMinutes).toBe(12);
});
