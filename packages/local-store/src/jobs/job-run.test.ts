import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { buildAuthorization, buildJob } from '@drone-pilot/test/support/builders/job-builders';
import { buildProfile } from '@drone-pilot/test/support/builders/record-builders';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { expect, it } from 'vitest';
import { findRecord, saveRecord, updateRecord } from '../records/record-repository';
import { applyJobEdits, startRun } from '../repositories/run-lifecycle';

it.each([
  ['run', 'job'],
  ['job', 'run'],
])(
  'after edits of the %s and then the %s, continues with the later authorization',
  async (...recordTypes) => {
    const store = await openTestStore();
    await saveRecord(store, 'profile', PROFILE_ID, buildProfile());
    const [jobId] = await addRecords(store, 'job', [buildJob()]);
    const findJob = () => findRecord(store, 'job', jobId);
    const ids = {
      job: jobId,
      run: await startRun(store, { aircraft: 'multirotor', job: await findJob() }),
    };
    for (const recordType of recordTypes) {
      store.clock.advanceTime(MINUTE_MS);
      const authorization = buildAuthorization({ reference: recordType });
      await updateRecord(store, recordType, ids[recordType], (fields) => ({
        ...fields,
        authorization,
      }));
    }

    await applyJobEdits(store, ids.run, await findJob());

    expect((await findRecord(store, 'run', ids.run)).authorization.reference).toBe(recordTypes[1]);
  },
);
