import { sortBy } from 'remeda';
import { z } from 'zod';
import { idSchema } from '../values/id';
import { shortTextSchema } from '../values/text';

export const batteryFieldsSchema = z.object({
  name: shortTextSchema.min(1, 'Enter a name.'),
  /** The drones that the battery fits. An empty list means any drone. */
  droneIds: z.array(idSchema).max(500),
  serial: shortTextSchema.nullable(),
  /** The battery's own cycle count when it was added. */
  startingCycleCount: z.int('Enter a whole number from 0 to 9,999.').min(0).max(9999),
  /** The pilot's limit on the sum of `startingCycleCount` and the logged flights. */
  usageLimit: z.int('Enter a whole number from 1 to 9,999.').min(1).max(9999).nullable(),
  retired: z.boolean(),
});

export type BatteryFields = z.infer<typeof batteryFieldsSchema>;
export type Battery = BatteryFields & { id: string };

/** Lists the batteries in service that fit `droneId`. Any of them can fit an unknown drone. */
export function listFittingBatteries<Item extends Battery>(
  batteries: Item[],
  droneId: string | null,
): Item[] {
  return batteries.filter(
    ({ retired, droneIds }) =>
      !retired && (droneId === null || droneIds.length === 0 || droneIds.includes(droneId)),
  );
}

/** Sorts by name with numbers in numeric order, so that "Pack 2" precedes "Pack 10". */
export function sortBatteries(batteries: Battery[]): Battery[] {
  return sortBy(batteries, ({ name }) =>
    name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(10, '0')),
  );
}
