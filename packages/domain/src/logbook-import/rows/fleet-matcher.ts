import { only } from 'remeda';
import type { Drone } from '../../fleet/drone';
import type { CellsByField } from '../import-fields';

export type FleetDrone = Pick<
  Drone,
  'id' | 'nickname' | 'model' | 'type' | 'registration' | 'serial'
>;

/** Returns the only fleet drone that the cells of a row describe, or null. */
export type FleetMatcher = (cells: CellsByField) => FleetDrone | null;

type Identifier = string | null | undefined;

/** Logbooks name the same model with and without its manufacturer. */
export function normalizeIdentifier(identifier: string): string {
  return identifier.toLowerCase().replace(/^(dji|autel|parrot|skydio)\s|[\s-]+/g, '');
}

export function isSameIdentifier(first: Identifier, second: Identifier): boolean {
  return !!first && !!second && normalizeIdentifier(first) === normalizeIdentifier(second);
}

function isDifferentIdentifier(first: Identifier, second: Identifier): boolean {
  return !!first && !!second && !isSameIdentifier(first, second);
}

function findDrone(fleet: FleetDrone[], cells: CellsByField): FleetDrone | null {
  const names = [cells.droneName, cells.droneModel].filter((name) => name !== undefined);
  const hasName = (droneName: string): boolean =>
    names.some((name) => isSameIdentifier(name, droneName));

  // A recreational pilot has one registration for every drone, so it cannot override the name.
  const candidates = fleet.filter(
    (drone) =>
      !isDifferentIdentifier(drone.serial, cells.droneSerial) &&
      !isDifferentIdentifier(drone.registration, cells.registration) &&
      (names.length === 0 || [drone.nickname, drone.model, drone.registration].some(hasName)),
  );
  return (
    fleet.find((drone) => drone.id === cells.droneId?.toLowerCase()) ??
    only(fleet.filter((drone) => isSameIdentifier(drone.serial, cells.droneSerial))) ??
    only(candidates.filter((drone) => isSameIdentifier(drone.registration, cells.registration))) ??
    only(candidates.filter((drone) => isSameIdentifier(drone.nickname, cells.droneName))) ??
    only(names.length > 0 ? candidates : []) ??
    null
  );
}

export function createFleetMatcher(fleet: FleetDrone[]): FleetMatcher {
  const dronesByKey = new Map<string, FleetDrone | null>();
  return (cells) => {
    const { droneId, droneSerial, registration, droneName, droneModel } = cells;
    const key = [droneId, droneSerial, registration, droneName, droneModel].join('\0');
    if (!dronesByKey.has(key)) dronesByKey.set(key, findDrone(fleet, cells));
    return dronesByKey.get(key) ?? null;
  };
}
