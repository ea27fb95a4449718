import { createWindow } from '@drone-pilot/domain/briefing/flight-window';
import type { JobFields } from '@drone-pilot/domain/jobs/job';
import { getSiteDate, parseSiteTime } from '@drone-pilot/domain/values/site-time';
import { DAY_MS, HOUR_MS } from '@drone-pilot/domain/values/time';

/** In a 200 ft cell of the sample Class C. */
const POSITION = { lat: 37.7545, lon: -122.2208 };

/** Returns an authorized job at noon on the day after `currentTime`. */
export function createSampleJob(droneId: string, currentTime: Date): JobFields {
  const date = getSiteDate(new Date(currentTime.getTime() + DAY_MS), POSITION);
  const window = createWindow(parseSiteTime(`${date}T12:00`, POSITION).toISOString(), 2 * HOUR_MS);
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
