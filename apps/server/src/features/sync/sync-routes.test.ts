import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import {
  buildAnsweredRun,
  buildChange,
  buildDrone,
  buildLog,
  buildProfile,
} from '@drone-pilot/test/support/builders/record-builders';
import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { times } from 'remeda';
import { afterAll, beforeEach, expect, it } from 'vitest';

const testServer = await createTestServer({ clock: createTestClock('2027-01-06T07:00:00+10:00') });
afterAll(testServer.close);

let user;
beforeEach(async () => {
  user = await signInTestUser(testServer);
});

it.each([
  buildChange({ recordType: 'log', fields: buildLog({ lat: 13.4839, lon: -144.7971 }) }),
  buildChange({ recordType: 'drone', fields: buildDrone() }),
  buildChange({ recordType: 'run', fields: buildAnsweredRun() }),
  buildChange({ recordType: 'profile', fields: buildProfile(), id: PROFILE_ID }),
])('pulls a pushed $recordType unchanged', async (change) => {
  await user.pushChanges([change]);
  expect((await user.pullChanges()).json().changes).toEqual([change]);
});

it.each([
  ['2027-01-06', 'applied'],
  ['2027-01-07', 'rejected'],
])('at 07:00 on 2027-01-06 in Guam, an entry dated %s is %s', async (date, expectedStatus) => {
  const response = await user.pushChanges([buildChange({ fields: buildLog({ date }) })]);
  expect(response.json().results[0].status).toBe(expectedStatus);
});

it.each([
  ['NUL', 'a\0b', 'ab'],
  ['an unpaired surrogate', 'a\uD83Db', 'a\uFFFDb'],
])('syncs a note containing %s', async (_title, notes, expectedNotes) => {
  await user.pushChanges([buildChange({ fields: buildLog({ notes }) })]);
  expect((await user.pullChanges()).json().changes[0].fields.notes).toBe(expectedNotes);
});

it.each(['NULL', 'null', '', '{a, b}', '[a]', 'say "go"', 'C:\\new', 'a\nb', 'Café 🚁'])(
  'pulls the pushed note %j unchanged',
  async (notes) => {
    await user.pushChanges([buildChange({ fields: buildLog({ notes }) })]);
    expect((await user.pullChanges()).json().changes[0].fields.notes).toBe(notes);
  },
);

it.each([
  ['an edit', buildLog()],
  ['a deletion', null],
])('keeps the tombstone of another record type beside %s of its ID', async (_title, fields) => {
  const change = buildChange({ fields, updatedAt: '2027-01-05T19:00:00.000Z' });
  const tombstone = buildChange({ recordType: 'drone', id: change.id, fields: null });
  await user.pushChanges([tombstone]);

  await user.pushChanges([change]);

  expect((await user.pullChanges()).json().changes).toEqual(
    expect.arrayContaining([tombstone, change]),
  );
});

it('continues a pull at the cursor of the previous page', async () => {
  const lastChange = buildChange();
  await user.pushChanges(times(1000, () => buildChange()));
  await user.pushChanges([lastChange]);
  const { cursor } = (await user.pullChanges()).json();

  expect((await user.pullChanges({ cursor })).json().changes).toEqual([lastChange]);
});
