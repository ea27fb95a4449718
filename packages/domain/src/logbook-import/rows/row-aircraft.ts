import type { DroneType } from '../../fleet/drone';
import type { DroneDetails } from '../../logbook/flight-log-prefill';
import { joinDetails } from '../../values/text';
import { parseDroneTypeCell } from '../cells/choice-cells';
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
  { cells, readValue }: RowReader,
  matchDrone: FleetMatcher,
): RowAircraft {
  const model = cells.droneModel ?? cells.droneName ?? '';
  // An exported entry, which has an ID, keeps the link that it was exported with.
  const drone = cells.id === undefined ? matchDrone(cells) : null;
  const usesFleetModel =
    drone !== null &&
    (cells.droneModel === undefined ||
      [drone.nickname, drone.model, drone.registration].some((name) =>
        isSameIdentifier(name, model),
      ));
  const droneType = readValue(
    'droneType',
    parseDroneTypeCell,
    'Multirotor, Fixed-wing, VTOL hybrid or Single-rotor',
  );
  return {
    droneId: cells.droneId?.toLowerCase() ?? drone?.id ?? null,
    droneModel: usesFleetModel ? drone.model : model,
    droneType: droneType ?? drone?.type ?? null,
    registration: cells.registration ?? drone?.registration ?? '',
  };
}
