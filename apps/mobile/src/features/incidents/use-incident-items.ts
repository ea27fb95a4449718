import { getReportStatus, isReportOutstanding } from '@drone-pilot/domain/incidents/safety-report';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { formatCalendarDate } from '@drone-pilot/domain/values/time';
import { listDraftKeys } from '@drone-pilot/local-store/repositories/draft-repository';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Siren from 'lucide-react-native/icons/siren';
import { useLocalQuery } from '../../session/local-queries';
import type { AttentionItem } from '../../ui/status/attention-row';
import { useCurrentDate } from '../../ui/use-current-time';
import {
  INCIDENT_DRAFT_KEY_PREFIX,
  openIncident,
  openIncidentForm,
  parseIncidentDraftKey,
} from './incident-route';
import { useIncidents } from './use-incidents';

/** Lists Home's item for each FAA report that is or may be required, and is not marked as filed. */
export function useReportItems(): AttentionItem[] {
  const currentDate = useCurrentDate();
  return (useIncidents().data ?? []).flatMap((incident) => {
    const status = getReportStatus(incident, currentDate);
    if (!isReportOutstanding(status)) return [];
    return {
      key: `report-${incident.id}`,
      tone: status.state === 'required' ? 'danger' : 'warning',
      icon: Siren,
      title: status.text,
      detail: joinDetails([
        `Incident of ${formatCalendarDate(incident.date)}`,
        incident.locationName,
      ]),
      onPress: () => openIncident(incident.id),
    };
  });
}

export function useIncidentDraftItems(): AttentionItem[] {
  const { data: draftKeys = [] } = useLocalQuery(['draft'], ['incident-draft-keys'], (store) =>
    listDraftKeys(store, INCIDENT_DRAFT_KEY_PREFIX),
  );
  return draftKeys.map((key) => ({
    key,
    tone: 'accent',
    icon: PencilLine,
    title: 'Unsaved incident',
    detail: 'Save it to be reminded of any FAA report',
    onPress: () => openIncidentForm(parseIncidentDraftKey(key)),
  }));
}
