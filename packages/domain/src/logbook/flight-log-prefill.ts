import { omit } from 'remeda';
import type { ChecklistRun } from '../checklists/checklist-run';
import type { Drone } from '../fleet/drone';
import { removeSwapCheckNotes } from '../checklists/swap-check';
import type { ProfileFields } from '../profile/profile';
import { getLocalDate } from '../values/time';
import type { FlightLogFields } from './flight-log';
import { convertFlightLogToForm, type FlightLogFormValues } from './flight-log-form';

/** The details that an entry copies from a drone, so that they outlive the drone's record. */
export type DroneDetails = Pick<
  FlightLogFields,
  'droneId' | 'droneModel' | 'droneType' | 'registration'
>;

export function getDroneDetails(drone: Drone): DroneDetails {
  return {
    droneId: drone.id,
    droneModel: drone.model,
    droneType: drone.type,
    registration: drone.registration,
  };
}

export function createFlightLogForm(
  profile: ProfileFields,
  currentTime: Date,
): FlightLogFormValues {
  return {
    date: getLocalDate(currentTime),
    locationName: '',
    lat: null,
    lon: null,
    droneId: null,
    droneModel: '',
    droneType: 'multirotor',
    totalMinutes: '',
    picMinutes: '',
    remotePicMinutes: '',
    flightCount: '1',
    operationType: profile.pilotCategory,
    registration: '',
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
  };
}

/** Returns the form values that "Log this flight" takes from `run`. */
export function getRunPrefill(run: ChecklistRun): Partial<FlightLogFormValues> {
  return {
    date: getLocalDate(new Date(run.completedAt ?? run.startedAt)),
    locationName: run.siteName,
    lat: run.lat,
    lon: run.lon,
    authorizationReference: run.authorizationReference,
    droneId: run.droneId,
    droneModel: run.droneModel,
    droneType: run.droneType,
    registration: run.registration,
    checklistRunId: run.id,
  };
}

/** The fields that describe one occasion, and so are never true of a later flight. */
const UNREPEATED_FIELD_NAMES = [
  'date',
  'createdAt',
  'checklistRunId',
  'authorizationReference',
  'startTime',
  'isNight',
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
