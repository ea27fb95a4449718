import { z } from 'zod';
import { RUN_OUTCOMES } from '../checklists/checklist-run';
import { droneTypeSchema } from '../fleet/drone';
import { LOGBOOK_CSV_COLUMNS, type CsvColumn } from '../logbook/csv-export';
import { flightLogFieldsSchema, operationTypeSchema } from '../logbook/flight-log';
import { logbookFilterSchema } from '../logbook/logbook-filter';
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
  entry: flightLogFieldsSchema.safeExtend({
    id: idSchema,
    updatedAt: timestampSchema,
    changeId: idSchema,
  }),
  /** True if the entry was written after its pilot left. `entry.notes` is then empty. */
  areNotesWithheld: z.boolean(),
});
export type CompanyLogRow = z.infer<typeof companyLogRowSchema>;

export const companyLogPageSchema = z.object({
  rows: z.array(companyLogRowSchema),
  nextCursor: z.string().nullable(),
});
export type CompanyLogPage = z.infer<typeof companyLogPageSchema>;

export const companyLogEntrySchema = companyLogRowSchema.extend({
  /** True if the server has received more than one version of the entry. */
  isEdited: z.boolean(),
  /** Has no answers or notes, because those of IMSAFE are health information. */
  checklist: z
    .object({ outcome: z.enum(RUN_OUTCOMES), completedAt: timestampSchema.nullable() })
    .nullable(),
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

export const COMPANY_LOG_CSV_COLUMNS: CsvColumn<CompanyLogRow>[] = [
  { header: 'Pilot', getValue: (row) => row.pilotName },
  ...LOGBOOK_CSV_COLUMNS.map(({ header, getValue }) => ({
    header,
    getValue: (row: CompanyLogRow) => getValue(row.entry),
  })),
];
