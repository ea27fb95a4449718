import type { FlightLogFields } from '../logbook/flight-log';
import { formatCalendarDate } from '../values/time';
import type { CompanyStatus } from './company-protocol';

/** Tells the pilot who can see `entry`. `status` is null if the device has never received one. */
export function describeTagVisibility(
  status: CompanyStatus | null,
  { companyId, date }: Pick<FlightLogFields, 'companyId' | 'date'>,
): string {
  if (companyId === null) return 'Only you can see this entry.';
  if (status === null) return 'A company may see this entry. Go online to find out which.';
  if (status.activeCompany?.id === companyId) {
    return `${status.activeCompany.name} can see this entry, its notes and its checklist result, but never your checklist answers.`;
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
