import { buildChange, buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { createTestCompany, LEAVE_DATE } from '@drone-pilot/test/support/test-company';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { backUpUser } from '@drone-pilot/test/sync/server-backup';
import { afterAll, expect, it } from 'vitest';

const testServer = await createTestServer({ clock: createTestClock() });
afterAll(testServer.close);

/** A pilot logs a tagged entry and leaves, and the server is then backed up. */
async function createBackedUpPastMember() {
  const company = await createTestCompany(testServer);
  const pilot = await company.addMember();
  const fields = buildLog({ companyId: company.id, date: LEAVE_DATE, notes: 'Shared note' });
  const change = buildChange({ fields, updatedAt: '2027-01-02T00:00:00.000Z' });
  await pilot.pushChanges([change]);
  await company.leaveCompany(pilot);
  const { restoreServer } = await backUpUser(testServer.database, pilot.userId);
  const readEntry = () => company.readAsOwner(`/pilots/${pilot.userId}/entries/${change.id}`);
  return { pilot, change, restoreServer, readEntry };
}

it('shows the notes of an unedited entry that is pushed again', async () => {
  const { pilot, change, restoreServer, readEntry } = await createBackedUpPastMember();
  await restoreServer();

  await pilot.pushChanges([change]);

  expect((await readEntry()).entry.notes).toBe('Shared note');
});

it('withholds the notes of a later edit that is pushed again', async () => {
  const { pilot, change, restoreServer, readEntry } = await createBackedUpPastMember();
  const edit = buildChange({ id: change.id, fields: { ...change.fields, notes: 'Private note' } });
  await pilot.pushChanges([edit]);
  await restoreServer();

  await pilot.pushChanges([edit]);

  expect((await readEntry()).entry.notes).toBe('');
});
