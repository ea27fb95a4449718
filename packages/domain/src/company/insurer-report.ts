import { sumBy } from 'remeda';
import { z } from 'zod';
import { calendarDateSchema, formatCalendarDate } from '../values/time';
import { companyCurrencySchema } from './company-currency';
import { companyAircraftSchema, flightUsageSchema } from './company-fleet';
import { overviewRequestSchema } from './company-overview';

/** Both bounds are inclusive. A period without `endDate` ends on the current date. */
export const reportRequestSchema = overviewRequestSchema
  .extend({ startDate: calendarDateSchema.optional(), endDate: calendarDateSchema.optional() })
  .refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, {
    path: ['endDate'],
    error: 'endDate must not be before startDate',
  });
export type ReportRequest = z.infer<typeof reportRequestSchema>;

const reportRowSchema = flightUsageSchema.extend({
  label: z.string(),
  /** The flights of the entries that link to a completed checklist run. */
  checklistFlightCount: z.int(),
});
export type ReportRow = z.infer<typeof reportRowSchema>;

/** The rows hold the real flights of the period. Currency and aircraft are as of `currentDate`. */
export const insurerReportSchema = z.object({
  companyName: z.string(),
  currentDate: calendarDateSchema,
  startDate: calendarDateSchema.optional(),
  endDate: calendarDateSchema,
  planLapseDate: calendarDateSchema.nullable(),
  pilotRows: z.array(reportRowSchema),
  aircraftRows: z.array(reportRowSchema),
  operationTypeRows: z.array(reportRowSchema),
  currency: companyCurrencySchema,
  aircraft: z.array(companyAircraftSchema),
});
export type InsurerReport = z.infer<typeof insurerReportSchema>;

export function computeReportTotal(rows: ReportRow[]): ReportRow {
  return {
    label: 'Total',
    totalMinutes: sumBy(rows, (row) => row.totalMinutes),
    flightCount: sumBy(rows, (row) => row.flightCount),
    checklistFlightCount: sumBy(rows, (row) => row.checklistFlightCount),
  };
}

/** Rounds down, so that 100% means every flight. */
export function formatChecklistShare({ checklistFlightCount, flightCount }: ReportRow): string {
  return flightCount === 0 ? '–' : `${Math.floor((100 * checklistFlightCount) / flightCount)}%`;
}

export function describeReportPeriod({ startDate, endDate }: InsurerReport): string {
  const startText = startDate ? formatCalendarDate(startDate) : 'All flights';
  return `${startText} to ${formatCalendarDate(endDate)}`;
}
