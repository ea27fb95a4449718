import type { FlightLogFields } from '../logbook/flight-log';
import { normalizeIdentifier } from './rows/fleet-matcher';

type ComparedFields = Pick<
  FlightLogFields,
  'date' | 'droneModel' | 'locationName' | 'totalMinutes' | 'isSimulator'
>;

/** Two entries with different IDs and the same key are likely the same flight. */
export function getDuplicateKey(entry: ComparedFields): string {
  const { date, totalMinutes, isSimulator, droneModel, locationName } = entry;
  const location = locationName.toLowerCase().replace(/[\s.,'’-]+/g, '');
  return [date, totalMinutes, isSimulator, normalizeIdentifier(droneModel), location].join('\0');
}
