import { z } from 'zod';
import { assessCurrentExpiry } from '../briefing/document-rules';
import type { FlightUsage } from '../fleet/drone-statistics';
import { formatHours } from '../values/duration';
import { parseFormFields, parseOptionalWholeNumber, type FormResult } from '../values/form';
import { idSchema } from '../values/id';
import { formatCount } from '../values/text';
import { calendarDateSchema, formatCalendarDate } from '../values/time';
import { flightUsageSchema } from './company-fleet';

export const CURRENCY_DAY_COUNT = 90;

/** What a company expects of each pilot in CURRENCY_DAY_COUNT days. Part 107 sets no minimum. */
export const currencyMinimumSchema = z.object({
  minimumFlightCount: z.int('Enter flights from 1 to 999.').min(1).max(999).nullable(),
  minimumHours: z.int('Enter whole hours from 1 to 999.').min(1).max(999).nullable(),
});
export type CurrencyMinimum = z.infer<typeof currencyMinimumSchema>;

export const trainingConsentSchema = z.object({ sharesTrainingDate: z.boolean() });

const pilotCurrencySchema = trainingConsentSchema.extend({
  id: idSchema,
  name: z.string(),
  certificateNumber: z.string().nullable(),
  /** Null without consent, and if the profile has no Part 107 training date. */
  trainingExpiryDate: z.iso.date().nullable(),
  lastFlightDate: calendarDateSchema.nullable(),
  /** The real company flights of the CURRENCY_DAY_COUNT days up to `endDate`. */
  recentUsage: flightUsageSchema,
});
export type PilotCurrency = z.infer<typeof pilotCurrencySchema>;

export const companyCurrencySchema = z.object({
  minimum: currencyMinimumSchema,
  currentDate: calendarDateSchema,
  /** `currentDate`, or the date on which the plan lapsed. */
  endDate: calendarDateSchema,
  /** The active members, by name. */
  pilots: z.array(pilotCurrencySchema),
});
export type CompanyCurrency = z.infer<typeof companyCurrencySchema>;

export interface TrainingStatus {
  level: 'lapsed' | 'lapsing' | 'current' | 'unknown';
  text: string;
}

export function getTrainingStatus(pilot: PilotCurrency, currentDate: string): TrainingStatus {
  const { sharesTrainingDate, trainingExpiryDate } = pilot;
  if (!sharesTrainingDate) return { level: 'unknown', text: 'not shared' };
  if (trainingExpiryDate === null) return { level: 'unknown', text: 'no date in profile' };

  const dateText = formatCalendarDate(trainingExpiryDate);
  const { level } = assessCurrentExpiry('Training', trainingExpiryDate, currentDate);
  if (level === 'actionNeeded') return { level: 'lapsed', text: `lapsed after ${dateText}` };
  if (level === 'caution') return { level: 'lapsing', text: `lapses after ${dateText}` };
  return { level: 'current', text: `current through ${dateText}` };
}

export function isBelowMinimum(usage: FlightUsage, minimum: CurrencyMinimum): boolean {
  return (
    usage.flightCount < (minimum.minimumFlightCount ?? 0) ||
    usage.totalMinutes < (minimum.minimumHours ?? 0) * 60
  );
}

/** Returns a text such as "3 flights and 2 h in 90 days", or null if there is no minimum. */
export function describeMinimum({
  minimumFlightCount,
  minimumHours,
}: CurrencyMinimum): string | null {
  const amounts = [
    minimumFlightCount && formatCount(minimumFlightCount, 'flight'),
    minimumHours && `${minimumHours} h`,
  ].filter(Boolean);
  return amounts.length > 0 ? `${amounts.join(' and ')} in ${CURRENCY_DAY_COUNT} days` : null;
}

export function describeUsage({ totalMinutes, flightCount }: FlightUsage): string {
  return `${formatHours(totalMinutes)} h · ${formatCount(flightCount, 'flight')}`;
}

export function formatLastFlight({ lastFlightDate }: PilotCurrency): string {
  return lastFlightDate ? formatCalendarDate(lastFlightDate) : 'None';
}

export function parseMinimumForm(
  values: Record<keyof CurrencyMinimum, string>,
): FormResult<CurrencyMinimum> {
  return parseFormFields(currencyMinimumSchema, {
    minimumFlightCount: parseOptionalWholeNumber(values.minimumFlightCount),
    minimumHours: parseOptionalWholeNumber(values.minimumHours),
  });
}
