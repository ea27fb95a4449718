// 14 CFR 107.9, safety event reporting.
import { DAY_MS, formatCalendarDate, getUtcDate } from '../values/time';
import type { IncidentFields } from './incident';

const REPORT_PERIOD_DAYS = 10;
const DAMAGE_THRESHOLD_USD = 500;

export const FAA_REPORT_URL = 'https://faadronezone-access.faa.gov';

type SafetyEvent = Pick<
  IncidentFields,
  'date' | 'hasSeriousInjury' | 'hasLossOfConsciousness' | 'propertyDamageUsd'
>;

type ReportRequirement = 'required' | 'mayBeRequired' | 'notRequired';

export interface ReportStatus {
  state: ReportRequirement | 'filed';
  text: string;
}

function getReportRequirement(event: SafetyEvent): ReportRequirement {
  if (event.hasSeriousInjury || event.hasLossOfConsciousness) return 'required';
  if (event.propertyDamageUsd === null) return 'mayBeRequired';
  return event.propertyDamageUsd > DAMAGE_THRESHOLD_USD ? 'required' : 'notRequired';
}

/**
 * Returns the last day for the report, or null if none is required. Unknown damage has a deadline,
 * since the period runs from the flight and not from the day on which the cost becomes known.
 */
export function computeSafetyReportDeadline(event: SafetyEvent): string | null {
  if (getReportRequirement(event) === 'notRequired') return null;
  return getUtcDate(new Date(Date.parse(event.date) + REPORT_PERIOD_DAYS * DAY_MS));
}

export function getReportStatus(
  incident: SafetyEvent & Pick<IncidentFields, 'isOutsidePart107' | 'reportFiledDate'>,
  currentDate: string,
): ReportStatus {
  const { reportFiledDate } = incident;
  if (reportFiledDate) {
    return { state: 'filed', text: `FAA report filed ${formatCalendarDate(reportFiledDate)}` };
  }
  const deadline = computeSafetyReportDeadline(incident);
  if (deadline === null || incident.isOutsidePart107) {
    return { state: 'notRequired', text: 'No FAA report required by 14 CFR 107.9' };
  }

  const state = getReportRequirement(incident);
  const deadlineText =
    deadline < currentDate
      ? `overdue: it was due ${formatCalendarDate(deadline)}`
      : `required by ${formatCalendarDate(deadline)}`;
  const text =
    state === 'required' ? `FAA report ${deadlineText}` : `FAA report may be ${deadlineText}`;
  return { state, text };
}

export function isReportOutstanding({ state }: ReportStatus): boolean {
  return state === 'required' || state === 'mayBeRequired';
}
