import type { AircraftReference } from '../fleet/aircraft-reference';
import { DRONE_TYPE_LABELS, type DroneFields } from '../fleet/drone';
import { addPriorUsage, type FlightUsage } from '../fleet/drone-statistics';
import { formatWindLimit } from '../fleet/wind-limit';
import { formatHours } from '../values/duration';
import { formatCount, joinDetails } from '../values/text';
import { formatCalendarDate } from '../values/time';
import type { WindUnit } from '../values/wind-speed';
import { listHistoryEvents, type FailedCheck, type HistoryEvent } from './aircraft-history';
import {
  computeAircraftStatus,
  type AircraftStatus,
  type MaintenanceRecords,
} from './aircraft-status';

/** All that is stored about one aircraft. */
export interface AircraftRecords extends MaintenanceRecords {
  reference: AircraftReference;
  /** Null if the drone was deleted and only its history remains. */
  drone: DroneFields | null;
  /** The real flights of the log entries that name the aircraft. */
  loggedUsage: FlightUsage;
  lastFlightDate: string | null;
  failedChecks: FailedCheck[];
  /** Incidents are private, so only the pilot's own device supplies them. */
  incidentEvents?: HistoryEvent[];
}

/** The content of the aircraft page and of its document on `currentDate`. */
export interface AircraftReport
  extends AircraftStatus, Pick<AircraftRecords, 'reference' | 'drone' | 'lastFlightDate'> {
  currentDate: string;
  /** Includes the usage from before the logbook. */
  totalUsage: FlightUsage;
  history: HistoryEvent[];
}

export function buildAircraftReport(records: AircraftRecords, currentDate: string): AircraftReport {
  const { reference, drone, loggedUsage, lastFlightDate } = records;
  // No task of a deleted drone is due.
  const tasks = drone ? records.tasks : [];
  return {
    ...computeAircraftStatus({ ...records, tasks }, currentDate),
    reference,
    drone,
    lastFlightDate,
    currentDate,
    totalUsage: addPriorUsage(drone, loggedUsage),
    history: listHistoryEvents(records, records.failedChecks, records.incidentEvents),
  };
}

/** Lists the details that have a value, for the aircraft page and its document alike. */
export function listAircraftDetails(
  { reference, drone, currentDate }: AircraftReport,
  windUnit: WindUnit,
): { label: string; value: string }[] {
  const details = [
    { label: 'Model', value: reference.droneModel },
    { label: 'Registration', value: reference.registration },
    ...(drone ? listDroneDetails(drone, currentDate, windUnit) : []),
  ];
  return details.filter(({ value }) => value !== '');
}

function listDroneDetails(
  drone: DroneFields,
  currentDate: string,
  windUnit: WindUnit,
): { label: string; value: string }[] {
  const { registrationExpiryDate: expiryDate, priorMinutes, priorFlightCount } = drone;
  return [
    {
      label: expiryDate && expiryDate < currentDate ? 'Expired' : 'Expires',
      value: expiryDate ? formatCalendarDate(expiryDate) : '',
    },
    { label: 'Serial number', value: drone.serial ?? '' },
    { label: 'Type', value: DRONE_TYPE_LABELS[drone.type] },
    { label: 'Weight', value: formatCount(drone.weightGrams, 'g', 'g') },
    { label: 'Wind limit', value: formatWindLimit(drone, windUnit) ?? '' },
    {
      label: 'Earlier flying',
      value: joinDetails([
        priorMinutes > 0 && `${formatHours(priorMinutes)} h`,
        priorFlightCount > 0 && formatCount(priorFlightCount, 'flight'),
        priorMinutes + priorFlightCount > 0 && 'in the totals',
      ]),
    },
  ];
}

/** Returns why the aircraft is no longer offered in a picker, or null if it is. */
export function describeRemoval({ drone }: AircraftReport): string | null {
  if (!drone) return 'This drone was deleted. Its history is kept. Totals are logged flights only.';
  return drone.retired ? 'This drone is retired.' : null;
}
