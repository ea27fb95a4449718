import { format } from 'date-fns/format';
import type { ChecklistRun } from '../checklists/checklist-run';
import type { FlightLogFields } from '../logbook/flight-log';
import {
  createFlightLogForm,
  getRepeatPrefill,
  getRunPrefill,
} from '../logbook/flight-log-prefill';
import type { ProfileFields } from '../profile/profile';
import { getLocalDate } from '../values/time';
import { isSameFlyingDay, type FlightTimer } from './flight-timer';

export interface TimerSources {
  profile: ProfileFields;
  /** The day's full run. See `canLinkRun`. */
  run: ChecklistRun | null;
  /** The newest real flight. */
  lastEntry: FlightLogFields | null;
  activeCompanyId: string | null;
}

/** True if `run` is the pre-flight check of a flight that starts at `currentTime`. */
export function canLinkRun(
  { outcome, completedAt }: Pick<ChecklistRun, 'outcome' | 'completedAt'>,
  currentTime: Date,
): boolean {
  return outcome === 'go' && completedAt !== null && isSameFlyingDay(completedAt, currentTime);
}

/** Returns a timer on the ground, whose entry lacks only its flights. */
export function createFlightTimer(
  { profile, run, lastEntry, activeCompanyId }: TimerSources,
  currentTime: Date,
): FlightTimer {
  // A run that has no entry yet starts a new job, to which the last entry does not apply.
  const isSameJob = lastEntry !== null && (run === null || lastEntry.checklistRunId === run.id);
  const usesPicField = lastEntry !== null && lastEntry.picMinutes > lastEntry.remotePicMinutes;
  return {
    entry: {
      ...createFlightLogForm(profile, currentTime),
      ...(run && getRunPrefill(run)),
      ...(isSameJob && getRepeatPrefill(lastEntry, activeCompanyId)),
      date: getLocalDate(currentTime),
      startTime: format(currentTime, 'HH:mm'),
      notes: '',
      flightCount: '0',
      totalMinutes: '0',
      picMinutes: usesPicField ? '0' : '',
      remotePicMinutes: usesPicField ? '' : '0',
    },
    takeoffAt: null,
    lastLandingAt: null,
    flownMs: 0,
    swapCheckAnswers: {},
  };
}
