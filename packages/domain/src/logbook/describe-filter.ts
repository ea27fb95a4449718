import { DRONE_TYPE_LABELS } from '../fleet/drone';
import { joinDetails } from '../values/text';
import { formatCalendarDate } from '../values/time';
import { OPERATION_TYPE_LABELS } from './flight-log';
import type { LocalLogbookFilter, LogbookFilter } from './logbook-filter';

function describeDateRange({ startDate, endDate }: LogbookFilter): string | undefined {
  if (startDate && endDate) {
    return `${formatCalendarDate(startDate)} to ${formatCalendarDate(endDate)}`;
  }
  if (startDate) return `From ${formatCalendarDate(startDate)}`;
  return endDate && `Through ${formatCalendarDate(endDate)}`;
}

/** Describes `filter` for the pilot. Returns an empty string if it matches every entry. */
export function describeFilter(filter: LocalLogbookFilter): string {
  return joinDetails([
    describeDateRange(filter),
    filter.companyTag?.label,
    filter.droneType && DRONE_TYPE_LABELS[filter.droneType],
    filter.operationType && OPERATION_TYPE_LABELS[filter.operationType],
    filter.droneModel,
    filter.searchText && `“${filter.searchText}”`,
  ]);
}
