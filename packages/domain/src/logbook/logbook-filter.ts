import { sortBy, unique } from 'remeda';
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
  /** An entry matches if each word occurs in one of its text fields, in any letter case. */
  searchText?: string;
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
  const droneModels = unique(rows.map((row) => row.droneModel)).filter(Boolean);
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
