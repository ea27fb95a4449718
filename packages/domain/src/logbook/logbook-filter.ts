import { sortBy, uniqueBy } from 'remeda';
import { z } from 'zod';
import { DRONE_TYPES, droneTypeSchema, type DroneType } from '../fleet/drone';
import { shortTextSchema } from '../values/text';
import { calendarDateSchema } from '../values/time';
import { OPERATION_TYPES, operationTypeSchema, type OperationType } from './flight-log';

/** Selects the entries of a list and of its totals. An absent property matches every entry. */
export const logbookFilterSchema = z
  .object({
    operationType: operationTypeSchema,
    droneType: droneTypeSchema,
    /** Matches in any letter case. */
    droneModel: shortTextSchema,
    /** Inclusive. */
    startDate: calendarDateSchema,
    /** Inclusive. */
    endDate: calendarDateSchema,
  })
  .partial();

export type LogbookFilter = z.infer<typeof logbookFilterSchema>;

/** The filter of the pilot's own logbook, which can also be searched. */
export interface LocalLogbookFilter extends LogbookFilter {
  /** An entry matches if each word occurs in its text, types or drone's nickname, in any case. */
  searchText?: string;
  /** A null `companyId` selects the untagged entries. `label` names the tag for the pilot. */
  companyTag?: { companyId: string | null; label: string };
}

/** The values that occur in a logbook, each of which gets a filter chip. */
export interface FilterOptions {
  droneTypes: DroneType[];
  operationTypes: OperationType[];
  droneModels: string[];
}

export function collectFilterOptions(
  rows: { droneType: DroneType; operationType: OperationType; droneModel: string }[],
): FilterOptions {
  // Uppercase letters sort first, so "Mavic 3" represents "mavic 3" in any order of `rows`.
  const spellings = rows.map((row) => row.droneModel).sort();
  const droneModels = uniqueBy(spellings, (model) => model.toLowerCase()).filter(Boolean);
  return {
    droneTypes: DRONE_TYPES.filter((type) => rows.some((row) => row.droneType === type)),
    operationTypes: OPERATION_TYPES.filter((type) =>
      rows.some((row) => row.operationType === type),
    ),
    droneModels: sortBy(droneModels, (model) => model.toLowerCase()),
  };
}

export function isFilterActive(filter: LocalLogbookFilter): boolean {
  return Object.values(filter).some(Boolean);
}
