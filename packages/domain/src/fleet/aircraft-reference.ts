import { z } from 'zod';
import { idSchema } from '../values/id';
import { shortTextSchema } from '../values/text';
import type { Drone } from './drone';

/** The details that a history record copies from its drone, so that they outlive the drone. */
export const aircraftReferenceSchema = z.object({
  droneId: idSchema,
  droneNickname: shortTextSchema,
  droneModel: shortTextSchema,
  registration: shortTextSchema,
});
export type AircraftReference = z.infer<typeof aircraftReferenceSchema>;

export function getAircraftReference(
  drone: Pick<Drone, 'id' | 'nickname' | 'model' | 'registration'>,
): AircraftReference {
  return {
    droneId: drone.id,
    droneNickname: drone.nickname,
    droneModel: drone.model,
    registration: drone.registration,
  };
}
