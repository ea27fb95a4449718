import type { Incident } from '@drone-pilot/domain/incidents/incident';
import { getReportStatus } from '@drone-pilot/domain/incidents/safety-report';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { formatCalendarDate } from '@drone-pilot/domain/values/time';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/layout/list-row';
import { Text } from '../../ui/text';
import { useCurrentDate } from '../../ui/use-current-time';
import { openIncident } from './incident-route';
import { REPORT_TONES } from './report-tones';

export function IncidentRows({ incidents }: { incidents: Incident[] }): ReactNode {
  const currentDate = useCurrentDate();
  return incidents.map((incident) => {
    const { state, text } = getReportStatus(incident, currentDate);
    return (
      <ListRow
        key={incident.id}
        title={joinDetails([formatCalendarDate(incident.date), incident.locationName])}
        onPress={() => openIncident(incident.id)}
      >
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {incident.description}
        </Text>
        <Text variant="label" color={REPORT_TONES[state]}>
          {text}
        </Text>
      </ListRow>
    );
  });
}
