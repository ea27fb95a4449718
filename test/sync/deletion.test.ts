import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { deleteRecord } from '@drone-pilot/local-store/records/record-repository';
import { expect } from 'vitest';
import { buildChange } from '../support/builders/record-builders';
import {
  createSyncFixture,
  findEntry,
  listEarlierNotes,
  RECORD_ID,
  saveEntry,
  syncDevices,
} from './sync-fixture';

const { it } = await createSyncFixture();

/** The phone deletes a shared entry. The tablet edits it `editDelayMs` later, without syncing. */
async function deleteAndEditConcurrently(phone, tablet, editDelayMs) {
  await saveEntry(phone, { notes: 'original' });
  await syncDevices(phone, tablet);
  phone.clock.advanceTime(5 * MINUTE_MS);
  await deleteRecord(phone.store, 'log', RECORD_ID);
  tablet.clock.advanceTime(5 * MINUTE_MS + editDelayMs);
  await saveEntry(tablet, { notes: 'edited' });
}

it('keeps an entry deleted when an earlier edit arrives', async ({ phone, tablet }) => {
  await deleteAndEditConcurrently(phone, tablet, -MINUTE_MS);
  await syncDevices(phone, tablet);
  expect(await findEntry(tablet)).toBeNull();
});

it('keeps the edit that a tombstone superseded', async ({ phone, tablet }) => {
  await deleteAndEditConcurrently(phone, tablet, -MINUTE_MS);
  await syncDevices(phone, tablet, phone);
  expect(await listEarlierNotes(phone)).toEqual(['edited', 'original']);
});

it('recreates a deleted entry when a later edit arrives', async ({ phone, tablet }) => {
  await deleteAndEditConcurrently(phone, tablet, MINUTE_MS);
  await syncDevices(phone, tablet, phone);
  expect(await findEntry(phone)).toMatchObject({ notes: 'edited' });
});

it('keeps an entry deleted when its creation is repeated', async ({ user }) => {
  const creation = buildChange();
  const tombstone = buildChange({
    id: creation.id,
    updatedAt: '2027-01-06T00:00:00.000Z',
    fields: null,
  });
  await user.pushChanges([creation]);
  await user.pushChanges([tombstone]);

  await user.pushChanges([creation]);

  expect((await user.pullChanges()).json().changes).toEqual([tombstone]);
});
