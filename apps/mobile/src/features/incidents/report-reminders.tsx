import { getReportStatus, isReportOutstanding } from '@drone-pilot/domain/incidents/safety-report';
import { formatCalendarDate, getLocalDate } from '@drone-pilot/domain/values/time';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/status/notice';
import { useCurrentTime } from '../../ui/use-current-time';
import { openIncident } from './incident-route';
import { REPORT_TONES } from './report-tones';
import { useIncidents } from './use-incidents';

/** One notice for each FAA report that is or may be required, and is not marked as filed. */
export function ReportReminders(): ReactNode {
  const currentDate = getLocalDate(useCurrentTime());
  return useIncidents().data?.map((incident) => {
    const status = getReportStatus(incident, currentDate);
    if (!isReportOutstanding(status)) return null;
    return (
      <Notice
        key={incident.id}
        tone={REPORT_TONES[status.state]}
        message={`${status.text}, for the incident of ${formatCalendarDate(incident.date)}.`}
        action={{ label: 'Review', onPress: () => openIncident(incident.id) }}
      />
    );
  });
}
