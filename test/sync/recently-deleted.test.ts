import { DAY_MS } from '@drone-pilot/domain/values/time';
import { listDeletedEntries } from '@drone-pilot/local-store/records/earlier-version-repository';
import { deleteRecord } from '@drone-pilot/local-store/records/record-repository';
import { expect } from 'vitest';
import {
  createSyncFixture,
  listEarlierNotes,
  RECORD_ID,
  saveEntry,
  syncDevices,
} from './sync-fixture';

const { it } = await createSyncFixture();

async function editAndDeleteEntry(device) {
  await saveEntry(device, { notes: 'original' });
  await saveEntry(device, { notes: 'edited' });
  await deleteRecord(device.store, 'log', RECORD_ID);
}

async function listDeletedNotes({ store }) {
  return (await listDeletedEntries(store, 'log', { limit: 10 })).map((entry) => entry.fields.notes);
}

it('lists the last version of an entry that was never synced', async ({ phone }) => {
  await editAndDeleteEntry(phone);
  expect(await listDeletedNotes(phone)).toEqual(['edited']);
});

it('lists an entry that another device created and deleted offline', async ({ phone, tablet }) => {
  await editAndDeleteEntry(phone);
  await syncDevices(phone, tablet);
  expect(await listDeletedNotes(tablet)).toEqual(['edited']);
});

it('omits a restored entry', async ({ phone }) => {
  await editAndDeleteEntry(phone);
  await saveEntry(phone);
  expect(await listDeletedNotes(phone)).toEqual([]);
});

it.for([
  [30 * DAY_MS - 1, ['edited']],
  [30 * DAY_MS, []],
])('%i ms after the deletion lists %j', async ([elapsedMs, expectedNotes], { phone }) => {
  await editAndDeleteEntry(phone);
  phone.clock.advanceTime(elapsedMs);
  expect(await listDeletedNotes(phone)).toEqual(expectedNotes);
});

it('purges the versions from the device after 30 days', async ({ phone }) => {
  await editAndDeleteEntry(phone);
  await phone.runSync();
  phone.clock.advanceTime(30 * DAY_MS);

  await phone.runSync();

  expect(await listEarlierNotes(phone)).toEqual([]);
});

it('does not purge a version before its push', async ({ phone, tablet }) => {
  await editAndDeleteEntry(phone);
  phone.clock.advanceTime(40 * DAY_MS);

  await syncDevices(phone, tablet);

  expect(await listDeletedNotes(tablet)).toEqual(['edited']);
});
