import { pick } from 'remeda';
import type { Drone } from '../fleet/drone';
import type { FlightLogFields } from './flight-log';

const AIRCRAFT_FIELD_NAMES = ['droneModel', 'droneType', 'registration'] as const;

export type AircraftFields = Pick<FlightLogFields, (typeof AIRCRAFT_FIELD_NAMES)[number]>;

/** The details that an entry copies from a drone, so that they outlive the drone's record. */
export type DroneDetails = AircraftFields & Pick<FlightLogFields, 'droneId'>;

export const EMPTY_DRONE_DETAILS: DroneDetails = {
  droneId: null,
  droneModel: '',
  droneType: 'multirotor',
  registration: '',
};

export function getDroneDetails(drone: Drone): DroneDetails {
  return {
    droneId: drone.id,
    droneModel: drone.model,
    droneType: drone.type,
    registration: drone.registration,
  };
}

/**
 * Returns the aircraft that a new flight takes from `source`. A linked drone has its details of
 * today, a deleted one loses its link, and a retired one is not taken at all.
 */
export function getAircraftPrefill(source: DroneDetails, drones: Drone[]): DroneDetails {
  const drone = source.droneId && drones.find(({ id }) => id === source.droneId);
  if (!drone) return { ...pick(source, AIRCRAFT_FIELD_NAMES), droneId: null };
  if (drone.retired) return EMPTY_DRONE_DETAILS;
  return { ...getDroneDetails(drone), registration: drone.registration || source.registration };
}

/** True if `update` names another aircraft than `drone`. Adding a detail that it lacks does not. */
export function contradictsDrone(update: Partial<AircraftFields>, drone: Drone): boolean {
  const details = getDroneDetails(drone);
  return AIRCRAFT_FIELD_NAMES.some((name) => {
    const value = update[name]?.trim().toLowerCase();
    return value !== undefined && details[name] !== '' && value !== details[name].toLowerCase();
  });
}
