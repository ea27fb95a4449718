import { subDays } from 'date-fns/subDays';
import { getLocalDate } from '../values/time';

interface DateRangePreset {
  label: string;
  /** Inclusive. */
  startDate: string;
  /** Inclusive. Undefined for a range that reaches today, so that it includes later entries too. */
  endDate: string | undefined;
}

/** Returns the common date ranges in the device's time zone. A count of days includes today. */
export function listDateRangePresets(currentTime: Date): DateRangePreset[] {
  const year = currentTime.getFullYear();
  return [
    ...[30, 90].map((dayCount) => ({
      label: `Last ${dayCount} days`,
      startDate: getLocalDate(subDays(currentTime, dayCount - 1)),
      endDate: undefined,
    })),
    { label: 'This year', startDate: `${year}-01-01`, endDate: undefined },
    { label: 'Last year', startDate: `${year - 1}-01-01`, endDate: `${year - 1}-12-31` },
  ];
}
