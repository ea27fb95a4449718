import { createWindow } from '@drone-pilot/domain/briefing/flight-window';
import type { JobFields } from '@drone-pilot/domain/jobs/job';
import { HOUR_MS } from '@drone-pilot/domain/values/time';
import { buildAuthorization, buildJob } from '../../support/builders/job-builders';
import { addRecords } from '../../support/test-store';

/** In a 200 ft cell of the sample Class C. */
export const JOB_POSITION = { lat: 37.7545, lon: -122.2208 };

/** Returns a window of 3 hours that starts `offsetHours` from now. */
export function createWindowFromNow(offsetHours: number) {
  return createWindow(new Date(Date.now() + offsetHours * HOUR_MS).toISOString(), 3 * HOUR_MS);
}

export function buildCurrentAuthorization(offsetHours = -1) {
  return buildAuthorization({ position: JOB_POSITION, window: createWindowFromNow(offsetHours) });
}

/** Adds a job in progress, and returns the path of its screen. */
export async function addJob({ store }, overrides: Partial<JobFields> = {}) {
  const job = buildJob({ position: JOB_POSITION, window: createWindowFromNow(-1), ...overrides });
  const [id] = await addRecords(store, 'job', [job]);
  return `/jobs/${id}`;
}
