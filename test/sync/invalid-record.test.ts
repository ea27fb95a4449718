import { DAY_MS, FUTURE_DATE_MESSAGE, getUtcDate } from '@drone-pilot/domain/values/time';
import {
  listRejectedRecords,
  retryRejectedRecords,
} from '@drone-pilot/local-store/sync/rejected-records';
import { expect, vi } from 'vitest';
import { buildChange, buildDrone, buildLog } from '../support/builders/record-builders';
import { createSyncFixture, findEntry, RECORD_ID, saveEntry, syncDevices } from './sync-fixture';

const { it, serverClock } = await createSyncFixture();

async function saveRejectedEntry(device) {
  device.clock.advanceTime(3 * DAY_MS);
  await saveEntry(device, { date: getUtcDate(device.clock.getCurrentTime()) });
  await device.runSync();
}

it('returns one result for each change', async ({ user }) => {
  await user.pushChanges([buildChange({ id: RECORD_ID })]);

  const response = await user.pushChanges([
    buildChange({ fields: buildLog({ picMinutes: 40 }) }),
    buildChange({ id: RECORD_ID, updatedAt: '2020-01-01T00:00:00.000Z' }),
    buildChange(),
  ]);

  expect(response.json().results).toEqual([
    { status: 'rejected', reason: "PIC time can't be more than the total flight time." },
    { status: 'superseded' },
    { status: 'applied' },
  ]);
});

it('applies an entry whose drone is rejected', async ({ user }) => {
  const response = await user.pushChanges([
    buildChange({ recordType: 'drone', id: RECORD_ID, fields: buildDrone({ weightGrams: 0 }) }),
    buildChange({ fields: buildLog({ droneId: RECORD_ID }) }),
  ]);
  expect(response.json().results).toMatchObject([{ status: 'rejected' }, { status: 'applied' }]);
});

it('keeps a rejected entry on the device, with the reason', async ({ phone }) => {
  await saveRejectedEntry(phone);
  expect(await listRejectedRecords(phone.store, 10)).toMatchObject([
    { recordType: 'log', id: RECORD_ID, rejectionReason: FUTURE_DATE_MESSAGE },
  ]);
});

it('does not push a rejected entry again', async ({ phone }) => {
  const pushChanges = vi.fn();
  await saveRejectedEntry(phone);
  await phone.runSync({ pushChanges });
  expect(pushChanges).not.toHaveBeenCalled();
});

it('syncs a rejected entry after its correction', async ({ phone, tablet }) => {
  await saveRejectedEntry(phone);
  await saveEntry(phone, { notes: 'corrected' });

  await syncDevices(phone, tablet);

  expect(await findEntry(tablet)).toMatchObject({ notes: 'corrected' });
});

it('syncs a retried entry whose date has arrived', async ({ phone }) => {
  await saveRejectedEntry(phone);
  serverClock.advanceTime(3 * DAY_MS);
  await retryRejectedRecords(phone.store);

  await phone.runSync();

  expect(await findEntry(phone)).toMatchObject({ syncStatus: 'synced' });
});
