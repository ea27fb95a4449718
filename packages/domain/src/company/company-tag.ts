import type { FlightLogFields } from '../logbook/flight-log';
import { formatCount, joinDetails } from '../values/text';
import { formatCalendarDate } from '../values/time';
import type { CompanyStatus } from './company-protocol';

export type TaggedFlight = Pick<FlightLogFields, 'date' | 'locationName'>;

const MAX_LISTED_FLIGHT_COUNT = 5;

/** Tells the pilot who can see `entry`. `status` is null if the device has never received one. */
export function describeTagVisibility(
  status: CompanyStatus | null,
  { companyId, date }: Pick<FlightLogFields, 'companyId' | 'date'>,
): string {
  if (companyId === null) return 'Only you can see this entry.';
  if (status === null) return 'A company may see this entry. Go online to find out which.';
  if (status.activeCompany?.id === companyId) {
    return `${status.activeCompany.name} can see this entry, its notes and its checklist result, but never your IMSAFE answers.`;
  }

  const formerCompany = status.formerCompanies.find((company) => company.id === companyId);
  if (!formerCompany) return 'The tag stays in your logbook, but no company can see this entry.';
  const { name, leaveDate, wasRemoved } = formerCompany;
  const event = wasRemoved ? `${name} removed you` : `You left ${name}`;
  const leaveText = `${event} on ${formatCalendarDate(leaveDate)}.`;
  return date <= leaveDate
    ? `${leaveText} It can still see this entry, but not notes that you write or change now.`
    : `${leaveText} It can't see flights after that date.`;
}

/** Tells the pilot that an approved join request shows `flights` to the company. */
export function describeRevealedFlights(flights: TaggedFlight[]): string {
  const lines = flights
    .slice(0, MAX_LISTED_FLIGHT_COUNT)
    .map(({ date, locationName }) => joinDetails([formatCalendarDate(date), locationName]));
  const unlistedCount = flights.length - lines.length;
  if (unlistedCount > 0) lines.push(`and ${formatCount(unlistedCount, 'earlier flight')}`);
  return [
    `Once you're approved, the company sees ${formatCount(flights.length, 'flight')} with its tag that it can't see now:`,
    lines.join('\n'),
    'To keep a flight private, first change its tag to Personal in your logbook.',
  ].join('\n\n');
}
