import { fromKeys } from 'remeda';
import { parseDurationMinutes } from '../values/duration';
import { parseWholeNumber } from '../values/form';
import { DURATION_FIELD_NAMES, type FlightLogFormValues } from './flight-log-form';

const MAX_PLAUSIBLE_FLIGHT_MINUTES = 2 * 60;
const MAX_PLAUSIBLE_TOTAL_MINUTES = 10 * 60;

interface ImplausibleTime {
  totalMinutes: number;
  /** The times read as minutes and seconds. Null unless the total has a colon. */
  correction: Partial<FlightLogFormValues> | null;
}

/** Returns null unless the total is longer than drones or their pilots commonly fly. */
export function findImplausibleTime(values: FlightLogFormValues): ImplausibleTime | null {
  const totalMinutes = parseDurationMinutes(values.totalMinutes) ?? 0;
  const flightCount = parseWholeNumber(values.flightCount) || 1;
  const maxMinutes = Math.min(
    flightCount * MAX_PLAUSIBLE_FLIGHT_MINUTES,
    MAX_PLAUSIBLE_TOTAL_MINUTES,
  );
  if (totalMinutes <= maxMinutes) return null;
  if (!values.totalMinutes.includes(':')) return { totalMinutes, correction: null };

  const fieldNames = DURATION_FIELD_NAMES.filter((name) => values[name] === values.totalMinutes);
  return {
    totalMinutes,
    correction: fromKeys(fieldNames, () => String(Math.round(totalMinutes / 60))),
  };
}
