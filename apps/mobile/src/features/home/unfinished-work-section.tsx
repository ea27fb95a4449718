import { listDraftKeys } from '@drone-pilot/local-store/repositories/draft-repository';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../session/local-queries';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { useRunsInProgress } from '../checklists/run-queries';
import { RunRow } from '../../components/checklist/run-row';
import { LOG_DRAFT_KEY_PREFIX, openLogEntry, parseLogDraftKey } from '../log-entry/log-entry-route';

/** Links to the interrupted checklists and the half-typed log entries. */
export function UnfinishedWorkSection(): ReactNode {
  const runs = useRunsInProgress().data ?? [];
  const draftKeys =
    useLocalQuery(['draft'], ['log-draft-keys'], (store) =>
      listDraftKeys(store, LOG_DRAFT_KEY_PREFIX),
    ).data ?? [];
  if (runs.length === 0 && draftKeys.length === 0) return null;

  return (
    <Section title="Resume">
      {runs.map((run) => (
        <RunRow key={run.id} run={run} />
      ))}
      {draftKeys.map((key) => {
        const params = parseLogDraftKey(key);
        return (
          <ListRow
            key={key}
            title={params.id ? 'Unsaved edit to an entry' : 'Unsaved log entry'}
            subtitle="Not in your logbook until you save it"
            onPress={() => openLogEntry(params)}
          />
        );
      })}
    </Section>
  );
}
