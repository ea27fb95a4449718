import { createWindow } from '@drone-pilot/domain/briefing/flight-window';
import { JOB_DEFAULTS, type JobFields } from '@drone-pilot/domain/jobs/job';
import { HOUR_MS } from '@drone-pilot/domain/values/time';
import { getSampleNoon, type SampleSite } from './sample-run';

/** In a 200 ft cell of the sample Class C. */
const POSITION = { lat: 37.7545, lon: -122.2208 };

/** Returns an authorized job at noon on the day after `currentTime`. */
export function createSampleJob(droneId: string, currentTime: Date): JobFields {
  const window = createWindow(getSampleNoon(currentTime, 1).toISOString(), 2 * HOUR_MS);
  return {
    name: 'Warehouse roof, Oakland',
    position: POSITION,
    address: '',
    window,
    droneId,
    clientReference: 'SAMPLE-1042',
    notes: 'Check in at the loading dock.',
    authorization: { reference: 'SAMPLE-LAANC', heightFt: 200, window, position: POSITION },
  };
}

/** Returns a job at `site` that starts at `startTime`, or has no date if that is null. */
export function createSiteJob(
  site: SampleSite,
  droneId: string,
  startTime: Date | null,
): JobFields {
  const window = startTime && createWindow(startTime.toISOString(), 2 * HOUR_MS);
  return { ...JOB_DEFAULTS, ...site, droneId, window };
}
