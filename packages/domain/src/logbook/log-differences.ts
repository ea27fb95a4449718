import { describeBatteryUses } from '../batteries/battery-use';
import { DRONE_TYPE_LABELS } from '../fleet/drone';
import { OPERATION_TYPE_LABELS, type FlightLogFields } from './flight-log';
import { selectDifferences } from '../records/field-differences';
import { formatDuration } from '../values/duration';
import { formatCalendarDate, formatTimeOfDay } from '../values/time';

type DisplayedFieldName = Exclude<keyof FlightLogFields, 'createdAt'>;

/** Returns a line of text for each field of `version`, worded as a difference from `entry`. */
function describeFields(
  version: FlightLogFields,
  entry: FlightLogFields,
): Record<DisplayedFieldName, string> {
  function describeReference(fieldName: 'droneId' | 'companyId' | 'checklistRunId'): string {
    if (version[fieldName] === null) return 'none';
    return entry[fieldName] === null ? 'yes' : 'a different one';
  }

  return {
    date: `Date: ${formatCalendarDate(version.date)}`,
    startTime: `Start time: ${version.startTime ? formatTimeOfDay(version.startTime) : 'none'}`,
    locationName: `Location: ${version.locationName || 'none'}`,
    lat: `Latitude: ${version.lat ?? 'none'}`,
    lon: `Longitude: ${version.lon ?? 'none'}`,
    isSimulator: `Simulator flight: ${version.isSimulator ? 'yes' : 'no'}`,
    isNight: `Night flight: ${version.isNight ? 'yes' : 'no'}`,
    totalMinutes: `Total flight time: ${formatDuration(version.totalMinutes)}`,
    picMinutes: `PIC time: ${formatDuration(version.picMinutes)}`,
    remotePicMinutes: `Remote PIC time: ${formatDuration(version.remotePicMinutes)}`,
    flightCount: `Number of flights: ${version.flightCount}`,
    droneId: `Fleet drone: ${describeReference('droneId')}`,
    droneModel: `Drone model: ${version.droneModel || 'none'}`,
    droneType: `Drone type: ${DRONE_TYPE_LABELS[version.droneType]}`,
    registration: `Registration: ${version.registration || 'none'}`,
    batteryUses: `Batteries: ${describeBatteryUses(version.batteryUses) || 'none'}`,
    operationType: `Operation type: ${OPERATION_TYPE_LABELS[version.operationType]}`,
    certificateNumber: `Certificate number: ${version.certificateNumber || 'none'}`,
    crewSize: `Crew size: ${version.crewSize}`,
    jobReference: `Job: ${version.jobReference || 'none'}`,
    authorizationReference: `Authorization: ${version.authorizationReference || 'none'}`,
    companyId: `Company tag: ${describeReference('companyId')}`,
    checklistRunId: `Linked checklist: ${describeReference('checklistRunId')}`,
    notes: `Notes: ${version.notes || 'none'}`,
  };
}

/** Returns a line such as "Crew size: 2" for each field of `version` that differs from `entry`. */
export function describeLogDifferences(version: FlightLogFields, entry: FlightLogFields): string[] {
  return selectDifferences(version, entry, describeFields(version, entry));
}
