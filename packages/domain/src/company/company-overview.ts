import { z } from 'zod';
import { aircraftAlertSchema } from '../fleet/aircraft-alert';
import { idSchema } from '../values/id';
import { calendarDateSchema } from '../values/time';
import { companyCurrencySchema } from './company-currency';
import { flightUsageSchema } from './company-fleet';
import { companyRunSummarySchema } from './company-run';

export const RECENT_RUN_DAY_COUNT = 14;

/** `currentDate` is the calendar date on the owner's device. The default is the UTC date. */
export const overviewRequestSchema = z.object({ currentDate: calendarDateSchema.optional() });

export const companyOverviewSchema = z.object({
  currency: companyCurrencySchema,
  /** The aircraft in service. */
  aircraft: z.array(
    z.object({
      id: idSchema,
      nickname: z.string(),
      registrationExpiryDate: calendarDateSchema.nullable(),
      alerts: z.array(aircraftAlertSchema),
    }),
  ),
  /** The No-go runs of the last RECENT_RUN_DAY_COUNT days, newest first. */
  noGoRuns: z.array(companyRunSummarySchema),
  /** The real flights from the first day of the month to `currentDate`. */
  monthUsage: flightUsageSchema.extend({ pilotCount: z.int() }),
});
export type CompanyOverview = z.infer<typeof companyOverviewSchema>;
