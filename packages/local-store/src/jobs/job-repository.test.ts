import { completeRun } from '@drone-pilot/domain/checklists/run-transitions';
import { buildJob, buildStoredWindow } from '@drone-pilot/test/support/builders/job-builders';
import { buildAnsweredRun } from '@drone-pilot/test/support/builders/record-builders';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { beforeEach, expect, it } from 'vitest';
import { listJobs, searchJobs } from './job-repository';

let store;
let lateJobId;
beforeEach(async () => {
  store = await openTestStore();
  [lateJobId] = await addRecords(store, 'job', [
    buildJob({ name: 'Late', window: buildStoredWindow(-120, -60) }),
    buildJob({
      name: 'Tomorrow',
      window: buildStoredWindow(1440, 1500),
      address: '621 Magnolia Ave',
    }),
    buildJob({ name: 'Today', window: buildStoredWindow(60, 120), clientReference: 'ACME-9' }),
    buildJob({ name: 'Quarry', window: buildStoredWindow(-1500, -1440) }),
    buildJob({ name: 'Quarry', window: null }),
  ]);
});

async function listNames(group) {
  return (await listJobs(store, group, { limit: 10 })).map(({ name }) => name);
}

it.each([
  ['upcoming', ['Late', 'Today', 'Tomorrow']],
  ['unscheduled', ['Quarry']],
  ['past', ['Quarry']],
])('lists the %s jobs', async (group, expectedNames) => {
  expect(await listNames(group)).toEqual(expectedNames);
});

it('counts an ended job with a Go as past', async () => {
  const run = completeRun(buildAnsweredRun(), store.clock.getCurrentTime());
  await addRecords(store, 'run', [{ ...run, jobId: lateJobId }]);
  expect(await listNames('past')).toEqual(['Late', 'Quarry']);
});

it.each([
  ['magnolia 621', ['Tomorrow']],
  ['acme', ['Today']],
  ['QUARRY', ['Quarry']],
  ['%', []],
])('finds the jobs that match "%s"', async (text, expectedNames) => {
  expect((await searchJobs(store, text, 10)).map(({ name }) => name)).toEqual(expectedNames);
});
