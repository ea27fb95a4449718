import { listExpiryWarnings } from '@drone-pilot/domain/briefing/document-rules';
import { formatRunTimestamp } from '@drone-pilot/domain/checklists/run-details';
import { listDraftKeys } from '@drone-pilot/local-store/repositories/draft-repository';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { sortBy } from 'remeda';
import { getRunTitle } from '../../components/checklist/run-row';
import { useLocalQuery } from '../../session/local-queries';
import type { AttentionItem } from '../../ui/status/attention-row';
import { useCurrentTime } from '../../ui/use-current-time';
import { useRunsInProgress } from '../checklists/run-queries';
import { useCompanyNoticeItems } from '../company/company-notices';
import { useOwnActiveDrones } from '../fleet/use-drones';
import { useMaintenanceItems } from '../fleet/use-maintenance-items';
import { useIncidentDraftItems, useReportItems } from '../incidents/use-incident-items';
import { LOG_DRAFT_KEY_PREFIX, openLogEntry, parseLogDraftKey } from '../log-entry/log-entry-route';
import { useProfile } from '../profile/profile-context';
import { useSyncProblem } from '../sync/use-sync-problem';

const TONES_BY_URGENCY: AttentionItem['tone'][] = ['danger', 'warning', 'accent'];

function useSyncItems(): AttentionItem[] {
  const problem = useSyncProblem();
  if (!problem) return [];
  const { message, action } = problem;
  return [{ key: 'sync', tone: 'warning', icon: CloudAlert, title: message, action }];
}

function useExpiryItems(): AttentionItem[] {
  const warnings = listExpiryWarnings(useProfile(), useOwnActiveDrones(), useCurrentTime());
  return warnings.map(({ level, detail }, index) => ({
    key: `expiry-${index}`,
    tone: level === 'caution' ? 'warning' : 'danger',
    icon: CalendarClock,
    title: detail,
  }));
}

function useUnfinishedRunItems(): AttentionItem[] {
  return (useRunsInProgress().data ?? []).map((run) => ({
    key: `run-${run.id}`,
    tone: 'accent',
    icon: ClipboardList,
    title: getRunTitle(run),
    detail: `In progress since ${formatRunTimestamp(run, run.startedAt)}`,
    onPress: () => router.push({ pathname: '/runs/[id]', params: { id: run.id } }),
  }));
}

function useLogDraftItems(): AttentionItem[] {
  const { data: draftKeys = [] } = useLocalQuery(['draft'], ['log-draft-keys'], (store) =>
    listDraftKeys(store, LOG_DRAFT_KEY_PREFIX),
  );
  return draftKeys.map((key) => {
    const params = parseLogDraftKey(key);
    return {
      key,
      tone: 'accent',
      icon: PencilLine,
      title: params.id ? 'Unsaved edit to an entry' : 'Unsaved log entry',
      detail: 'Not in your logbook until you save it',
      onPress: () => openLogEntry(params),
    };
  });
}

/** Lists everything that waits for the pilot, by tone and then in the order of the sources. */
export function useAttentionItems(): AttentionItem[] {
  const items = [
    ...useReportItems(),
    ...useSyncItems(),
    ...useMaintenanceItems(),
    ...useExpiryItems(),
    ...useUnfinishedRunItems(),
    ...useLogDraftItems(),
    ...useIncidentDraftItems(),
    ...useCompanyNoticeItems(),
  ];
  return sortBy(items, ({ tone }) => TONES_BY_URGENCY.indexOf(tone));
}
