// Changing how an ID is derived makes every earlier import invisible to duplicate detection.
import { parseIdCell } from '../cells/id-cell';
import type { Takeoff } from '../formats/import-format';
import type { CellsByField } from '../import-fields';
import { deriveUuid } from './derived-uuid';

/** What the file says about a flight, before any default, fleet drone or time zone is applied. */
interface FlightIdentity {
  cells: CellsByField;
  takeoff: Takeoff;
  totalMinutes: number;
}

/** With a start time, a later change to the notes or the location does not make a new flight. */
function getFlightKey({ cells, takeoff, totalMinutes }: FlightIdentity): string {
  const aircraft = cells.droneSerial ?? cells.droneModel ?? cells.droneName ?? cells.registration;
  const details =
    takeoff.minuteOfDay === null
      ? [cells.locationName, takeoff.lat, takeoff.lon, cells.jobReference, cells.notes]
      : [takeoff.minuteOfDay];
  return [takeoff.date, totalMinutes, aircraft, ...details]
    .join('\0')
    .toLowerCase()
    .replace(/\s+/g, '');
}

/**
 * Returns the function that assigns the IDs of one file. A row keeps its exported ID. Any other
 * ID is derived from the flight and the number of identical flights before it, so that the file
 * gives the same IDs on every device while identical rows stay separate entries.
 */
export function createEntryIdGenerator(): (identity: FlightIdentity) => string {
  const assignedIds = new Set<string>();
  const occurrenceCounts = new Map<string, number>();

  function deriveNextId(identity: FlightIdentity): string {
    const flightId = deriveUuid(getFlightKey(identity));
    const occurrenceIndex = occurrenceCounts.get(flightId) ?? 0;
    occurrenceCounts.set(flightId, occurrenceIndex + 1);
    return occurrenceIndex === 0 ? flightId : deriveUuid(`${occurrenceIndex}:${flightId}`);
  }

  return (identity) => {
    let id = parseIdCell(identity.cells.id) ?? deriveNextId(identity);
    // An exported ID repeats when the pilot copies a row to add a flight.
    while (assignedIds.has(id)) id = deriveNextId(identity);
    assignedIds.add(id);
    return id;
  };
}

/** Replaces an exported ID that a record of another type has, in the same way on every device. */
export function deriveReplacementId(exportedId: string): string {
  return deriveUuid(`replacement:${exportedId}`);
}
