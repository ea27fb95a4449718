import { omit } from 'remeda';
import type { ChecklistRun } from '../checklists/checklist-run';
import { getRunDate } from '../checklists/run-details';
import type { Drone } from '../fleet/drone';
import { removeSwapCheckNotes } from '../checklists/swap-check';
import type { ProfileFields } from '../profile/profile';
import { getLocalDate } from '../values/time';
import { EMPTY_DRONE_DETAILS, getAircraftPrefill } from './fleet-link';
import type { FlightLogFields } from './flight-log';
import {
  convertFlightLogToForm,
  type FlightLogFormValues,
  type PicFieldName,
} from './flight-log-form';

export function createFlightLogForm(
  profile: ProfileFields,
  currentTime: Date,
): FlightLogFormValues {
  return {
    date: getLocalDate(currentTime),
    locationName: '',
    lat: null,
    lon: null,
    ...EMPTY_DRONE_DETAILS,
    totalMinutes: '',
    picMinutes: '',
    remotePicMinutes: '',
    flightCount: '1',
    operationType: profile.pilotCategory,
    certificateNumber: profile.certificateNumber ?? '',
    crewSize: '1',
    notes: '',
    isSimulator: false,
    companyId: null,
    checklistRunId: null,
    createdAt: currentTime.toISOString(),
    startTime: null,
    isNight: false,
    jobReference: '',
    authorizationReference: '',
    batteryUses: [],
  };
}

/** Returns the form values that "Log this flight" takes from `run`. */
export function getRunPrefill(run: ChecklistRun): Partial<FlightLogFormValues> {
  return {
    date: getRunDate(run, run.completedAt ?? run.startedAt),
    locationName: run.siteName,
    lat: run.lat,
    lon: run.lon,
    jobReference: run.job?.clientReference ?? '',
    authorizationReference: run.authorizationReference,
    droneId: run.droneId,
    droneModel: run.droneModel,
    droneType: run.droneType,
    registration: run.registration,
    checklistRunId: run.id,
    companyId: run.companyId,
  };
}

/** Returns the field in which the app fills in PIC time: the one that `lastEntry` mainly used. */
export function getPreferredPicFieldName(lastEntry: FlightLogFields | null): PicFieldName {
  return lastEntry && lastEntry.picMinutes > lastEntry.remotePicMinutes
    ? 'picMinutes'
    : 'remotePicMinutes';
}

/** The fields that describe one occasion, and so are never true of a later flight. */
const UNREPEATED_FIELD_NAMES = [
  'date',
  'createdAt',
  'checklistRunId',
  'authorizationReference',
  'startTime',
  'isNight',
  'batteryUses',
  'batteryTotals',
] as const;

/**
 * Returns the form values that "Log again" takes from `entry`. `activeCompanyId` is the company
 * in which the pilot is an active member now.
 */
export function getRepeatPrefill(
  entry: FlightLogFields,
  activeCompanyId: string | null,
): Partial<FlightLogFormValues> {
  return {
    ...omit(convertFlightLogToForm(entry), UNREPEATED_FIELD_NAMES),
    notes: removeSwapCheckNotes(entry.notes),
    companyId: entry.companyId === activeCompanyId ? activeCompanyId : null,
  };
}

/**
 * Returns the values with which the draft of a new entry resumes. `initialValues` are those of the
 * same form without a draft. A date that equals the draft's day of creation is a default, not the
 * pilot's choice, and is replaced.
 */
export function resumeEntryDraft(
  storedValues: Partial<FlightLogFormValues>,
  initialValues: FlightLogFormValues,
  drones: Drone[],
): FlightLogFormValues {
  const values = { ...initialValues, ...storedValues };
  const hasDefaultDate = values.date === getLocalDate(new Date(values.createdAt));
  return {
    ...values,
    ...getAircraftPrefill(values, drones),
    date: hasDefaultDate ? initialValues.date : values.date,
    createdAt: initialValues.createdAt,
  };
}
