import {
  HISTORY_KIND_LABELS,
  type HistoryEvent,
  type HistoryKind,
} from '@drone-pilot/domain/maintenance/aircraft-history';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { formatCalendarDate } from '@drone-pilot/domain/values/time';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import type { IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/layout/list-row';
import { PagedRows } from '../../ui/layout/paged-rows';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';

const INITIAL_ROW_COUNT = 20;

const KIND_ICONS: Record<HistoryKind, IconComponent> = {
  service: Wrench,
  defect: TriangleAlert,
  failedCheck: ClipboardX,
  incident: Siren,
};

interface HistorySectionProps {
  history: HistoryEvent[];
  /** Without it the rows are read-only. */
  onOpenEvent?: (event: HistoryEvent) => void;
}

export function HistorySection({ history, onOpenEvent }: HistorySectionProps): ReactNode {
  if (history.length === 0) return null;
  return (
    <Section title="History" detail={String(history.length)}>
      <PagedRows
        items={history}
        initialRowCount={INITIAL_ROW_COUNT}
        renderItem={(event, index) => (
          <ListRow
            key={index}
            icon={KIND_ICONS[event.kind]}
            title={joinDetails([HISTORY_KIND_LABELS[event.kind], formatCalendarDate(event.date)])}
            onPress={onOpenEvent && (() => onOpenEvent(event))}
          >
            <Text>{event.title}</Text>
            {event.details.length > 0 && (
              <Text variant="caption" color="textMuted">
                {event.details.join('\n')}
              </Text>
            )}
          </ListRow>
        )}
      />
    </Section>
  );
}
