import { findRecord, saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { expect } from 'vitest';
import { buildAuthorization, buildJob } from '../support/builders/job-builders';
import { createSyncFixture, RECORD_ID, syncDevices } from './sync-fixture';

const { it } = await createSyncFixture();

it('syncs a job with its authorization', async ({ phone, tablet }) => {
  const job = buildJob({ authorization: buildAuthorization() });
  await saveRecord(phone.store, 'job', RECORD_ID, job);
  await syncDevices(phone, tablet);
  expect(await findRecord(tablet.store, 'job', RECORD_ID)).toMatchObject(job);
});

it('syncs a job without a window', async ({ phone, tablet }) => {
  const job = buildJob({ window: null });
  await saveRecord(phone.store, 'job', RECORD_ID, job);
  await syncDevices(phone, tablet);
  expect(await findRecord(tablet.store, 'job', RECORD_ID)).toMatchObject(job);
});
