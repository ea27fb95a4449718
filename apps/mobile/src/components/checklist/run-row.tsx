import { formatRunTimestamp } from '@drone-pilot/domain/checklists/run-details';
import { listUnresolvedConditions } from '@drone-pilot/domain/checklists/run-result';
import { DRONE_TYPE_LABELS } from '@drone-pilot/domain/fleet/drone';
import { joinDetails } from '@drone-pilot/domain/values/text';
import type { RunSummary } from '@drone-pilot/local-store/repositories/run-repository';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/layout/list-row';
import { Text } from '../../ui/text';
import { OutcomeBadge } from './outcome-badge';

export function getRunTitle(run: RunSummary): string {
  return `${run.droneNickname || DRONE_TYPE_LABELS[run.droneType]} checklist`;
}

/** On iOS a pushed screen opens behind a modal, so a row in a modal uses the modal route. */
export type RunPathname = '/runs/[id]' | '/linked-run';

interface RunRowProps {
  run: RunSummary;
  pathname?: RunPathname;
}

export function RunRow({ run, pathname = '/runs/[id]' }: RunRowProps): ReactNode {
  const [condition] = listUnresolvedConditions(run);
  return (
    <ListRow
      title={getRunTitle(run)}
      subtitle={joinDetails([
        run.siteName,
        formatRunTimestamp(run, run.completedAt ?? run.startedAt),
      ])}
      trailing={<OutcomeBadge outcome={run.outcome} isUnconditional={!condition} />}
      onPress={() => router.push({ pathname, params: { id: run.id } })}
    >
      {condition && (
        <Text variant="caption" color={condition.tone}>
          {condition.text}
        </Text>
      )}
    </ListRow>
  );
}
