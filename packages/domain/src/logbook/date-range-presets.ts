import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { getLocalDate } from '../values/time';

interface DateRangePreset {
  label: string;
  /** Inclusive. */
  startDate: string;
  /** Inclusive. Undefined for a range that reaches today, so that it includes later entries too. */
  endDate: string | undefined;
}

/** Returns the common date ranges on `currentDate`, YYYY-MM-DD. A count of days includes today. */
export function listDateRangePresets(currentDate: string): DateRangePreset[] {
  const today = parseISO(currentDate);
  const year = today.getFullYear();
  return [
    ...[30, 90].map((dayCount) => ({
      label: `Last ${dayCount} days`,
      startDate: getLocalDate(subDays(today, dayCount - 1)),
      endDate: undefined,
    })),
    { label: 'This year', startDate: `${year}-01-01`, endDate: undefined },
    { label: 'Last year', startDate: `${year - 1}-01-01`, endDate: `${year - 1}-12-31` },
  ];
}
