import { format } from 'date-fns/format';
import type { ChecklistRun } from '../checklists/checklist-run';
import type { FlyableDrone } from '../company/flyable-drone';
import { getAircraftPrefill } from '../logbook/fleet-link';
import type { FlightLogFields } from '../logbook/flight-log';
import {
  createFlightLogForm,
  getPreferredPicFieldName,
  getRepeatPrefill,
  getRunPrefill,
} from '../logbook/flight-log-prefill';
import type { ProfileFields } from '../profile/profile';
import { formatInSiteZone, getSiteDate } from '../values/site-time';
import { getLocalDate } from '../values/time';
import { isSameFlyingDay, type FlightTimer } from './flight-timer';

interface TimerSources {
  profile: ProfileFields;
  /** The day's full run. See `canLinkRun`. */
  run: ChecklistRun | null;
  /** The newest real flight. */
  lastEntry: FlightLogFields | null;
  /** The whole fleet, including retired drones. */
  drones: FlyableDrone[];
  activeCompanyId: string | null;
}

/** True if `run` is the pre-flight check of a flight that starts at `currentTime`. */
export function canLinkRun(
  { outcome, completedAt }: Pick<ChecklistRun, 'outcome' | 'completedAt'>,
  currentTime: Date,
): boolean {
  return outcome === 'go' && completedAt !== null && isSameFlyingDay(completedAt, currentTime);
}

/**
 * Uses the zone of the run's site, as its report and authorization do. The entry's date is that of
 * the device, so the device's zone applies while the site has another date.
 */
function formatStartTime(run: ChecklistRun | null, currentTime: Date): string {
  const position = run?.briefing?.position;
  return position && getSiteDate(currentTime, position) === getLocalDate(currentTime)
    ? formatInSiteZone(currentTime, position, 'HH:mm')
    : format(currentTime, 'HH:mm');
}

/** Returns a timer on the ground, whose entry lacks only its flights. */
export function createFlightTimer(
  { profile, run, lastEntry, drones, activeCompanyId }: TimerSources,
  currentTime: Date,
): FlightTimer {
  const currentDate = getLocalDate(currentTime);
  // A new run or a new day starts a new job, which takes no site, reference or tag from the last.
  const isSameJob =
    lastEntry !== null &&
    (run ? lastEntry.checklistRunId === run.id : lastEntry.date === currentDate);
  const aircraftSource = isSameJob ? lastEntry : (run ?? lastEntry);
  const aircraft = aircraftSource && getAircraftPrefill(aircraftSource, drones);
  const drone = drones.find(({ id }) => id === aircraft?.droneId);
  return {
    entry: {
      ...createFlightLogForm(profile, currentTime),
      // A company aircraft tags the flight, as it does when the pilot picks it in the form.
      companyId: drone?.company?.id ?? null,
      ...(run && getRunPrefill(run)),
      ...(isSameJob && getRepeatPrefill(lastEntry, activeCompanyId)),
      ...aircraft,
      date: currentDate,
      startTime: formatStartTime(run, currentTime),
      notes: '',
      flightCount: '0',
      totalMinutes: '0',
      picMinutes: '',
      remotePicMinutes: '',
      [getPreferredPicFieldName(lastEntry)]: '0',
    },
    takeoffAt: null,
    lastLandingAt: null,
    flownMs: 0,
    swapCheckAnswers: {},
    batteries: [],
  };
}
