import { entries, omit } from 'remeda';
import { z } from 'zod';
import { RUN_OUTCOMES } from '../checklists/checklist-run';
import { droneTypeSchema } from '../fleet/drone';
import { SHARED_CSV_COLUMNS, type CsvColumn } from '../logbook/csv-export';
import { operationTypeSchema } from '../logbook/flight-log';
import { logbookFilterSchema } from '../logbook/logbook-filter';
import { sharedFlightLogSchema } from '../logbook/shared-flight-log';
import { idSchema } from '../values/id';
import { timestampSchema } from '../values/time';

export const MAX_COMPANY_LOG_PAGE_SIZE = 1000;

export const companyLogFilterSchema = logbookFilterSchema.extend({ pilotId: idSchema.optional() });
export type CompanyLogFilter = z.infer<typeof companyLogFilterSchema>;

export const companyLogPageRequestSchema = companyLogFilterSchema.extend({
  isSimulator: z.stringbool().default(false),
  limit: z.coerce.number().int().min(1).max(MAX_COMPANY_LOG_PAGE_SIZE).default(50),
  /** `nextCursor` of the previous page. */
  cursor: z.string().optional(),
});
export type CompanyLogPageRequest = z.infer<typeof companyLogPageRequestSchema>;

const companyLogRowSchema = z.object({
  pilotId: idSchema,
  pilotName: z.string(),
  entry: sharedFlightLogSchema,
  /** True if the notes reached the server after the pilot left. `entry.notes` is then empty. */
  areNotesWithheld: z.boolean(),
});
export type CompanyLogRow = z.infer<typeof companyLogRowSchema>;

export const companyLogPageSchema = z.object({
  rows: z.array(companyLogRowSchema),
  nextCursor: z.string().nullable(),
});
export type CompanyLogPage = z.infer<typeof companyLogPageSchema>;

export const companyLogEntrySchema = companyLogRowSchema.extend({
  /** See `isFlightEdited`. */
  isEdited: z.boolean(),
  /** Has no answers or notes, because those of IMSAFE are health information. */
  checklist: z
    .object({ outcome: z.enum(RUN_OUTCOMES), completedAt: timestampSchema.nullable() })
    .nullable(),
  /** True if the linked run was flown for the company, so that the owner can open it. */
  isRunShared: z.boolean(),
});
export type CompanyLogEntry = z.infer<typeof companyLogEntrySchema>;

const totalsSchema = z.object({
  flightMinutes: z.int(),
  picMinutes: z.int(),
  simulatorMinutes: z.int(),
});

export const companyLogTotalsSchema = z.object({
  totals: totalsSchema,
  /** Every current and past member, by descending flight time. */
  pilots: z.array(
    z.object({ id: idSchema, name: z.string(), isMember: z.boolean(), totals: totalsSchema }),
  ),
});
export type CompanyLogTotals = z.infer<typeof companyLogTotalsSchema>;

export const companyFilterOptionsSchema = z.object({
  droneTypes: z.array(droneTypeSchema),
  operationTypes: z.array(operationTypeSchema),
  droneModels: z.array(z.string()),
});

/** True if an earlier version describes the flight differently. The tag and the fleet link do not count. */
export function isFlightEdited(
  { entry, areNotesWithheld }: CompanyLogRow,
  earlierVersions: Record<string, unknown>[],
): boolean {
  const flightFields = entries(omit(entry, ['companyId', 'droneId'])).filter(
    ([name]) => name !== 'notes' || !areNotesWithheld,
  );
  return earlierVersions.some((version) =>
    flightFields.some(([name, value]) => name in version && version[name] !== value),
  );
}

/** The server knows when it received an entry, but not when the pilot wrote it. */
export const WITHHELD_NOTES_TEXT =
  "Withheld, because this entry synced after the pilot's membership ended.";

export const COMPANY_LOG_CSV_COLUMNS: CsvColumn<CompanyLogRow>[] = [
  { header: 'Pilot', getValue: (row) => row.pilotName },
  ...SHARED_CSV_COLUMNS.map(({ header, getValue }) => ({
    header,
    getValue: ({ entry, areNotesWithheld }: CompanyLogRow) =>
      getValue(areNotesWithheld ? { ...entry, notes: WITHHELD_NOTES_TEXT } : entry),
  })),
];
