import type { DroneType } from '../../fleet/drone';
import type { DroneDetails } from '../../logbook/fleet-link';
import { joinDetails } from '../../values/text';
import { parseDroneTypeCell } from '../cells/choice-cells';
import { parseIdCell } from '../cells/id-cell';
import type { CellsByField } from '../import-fields';
import { isSameIdentifier, type FleetMatcher } from './fleet-matcher';
import type { RowReader } from './row-reader';

/** `droneType` is null if neither the row nor a fleet drone has one. */
type RowAircraft = Omit<DroneDetails, 'droneType'> & { droneType: DroneType | null };

/** Names an aircraft for the pilot, who marks the drones of a logbook with crewed flights. */
export function getAircraftLabel(cells: CellsByField): string {
  return (
    joinDetails([cells.registration, cells.droneModel ?? cells.droneName]) || 'Unnamed aircraft'
  );
}

/** The cells of the row take precedence. A matching fleet drone fills in the rest. */
export function readAircraft(
  { cells, readOptionalValue, readShortText }: RowReader,
  matchDrone: FleetMatcher,
  unifyModelSpelling: (model: string) => string,
): RowAircraft {
  const model = readShortText('droneModel') ?? readShortText('droneName') ?? '';
  const registration = readShortText('registration');
  const drone = matchDrone(cells);
  // An exported Drone ID without a match is kept, because its drone may not have synced yet.
  const droneId = drone?.id ?? parseIdCell(cells.droneId);
  const droneType = readOptionalValue('droneType', parseDroneTypeCell) ?? drone?.type ?? null;
  // An exported entry, which has an ID, keeps its text.
  if (cells.id !== undefined) {
    return { droneId, droneType, droneModel: model, registration: registration ?? '' };
  }
  const usesFleetModel =
    drone !== null &&
    (cells.droneModel === undefined ||
      [drone.nickname, drone.model, drone.registration].some((name) =>
        isSameIdentifier(name, model),
      ));
  return {
    droneId,
    droneType,
    droneModel: usesFleetModel ? drone.model : unifyModelSpelling(model),
    registration: registration ?? drone?.registration ?? '',
  };
}
