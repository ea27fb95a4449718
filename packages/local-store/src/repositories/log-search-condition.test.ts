import { buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { expect, it } from 'vitest';
import { listLogPage } from './log-repository';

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
