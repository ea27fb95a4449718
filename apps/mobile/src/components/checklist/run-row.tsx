import { RUN_OUTCOME_LABELS, type RunOutcome } from '@drone-pilot/domain/checklists/checklist-run';
import { DRONE_TYPE_LABELS } from '@drone-pilot/domain/fleet/drone';
import { formatLocalTimestamp } from '@drone-pilot/domain/values/time';
import type { RunSummary } from '@drone-pilot/local-store/repositories/run-repository';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/status/badge';
import { ListRow } from '../../ui/layout/list-row';
import type { Tone } from '../../ui/theme';

export const OUTCOME_TONES: Record<RunOutcome, Tone> = {
  inProgress: 'warning',
  go: 'success',
  noGo: 'danger',
};

export function getRunTitle(run: RunSummary): string {
  return `${run.droneNickname || DRONE_TYPE_LABELS[run.droneType]} checklist`;
}

interface RunRowProps {
  run: RunSummary;
  /** On iOS a pushed screen opens behind a modal, so a row in a modal uses the modal route. */
  pathname?: '/runs/[id]' | '/linked-run';
}

export function RunRow({ run, pathname = '/runs/[id]' }: RunRowProps): ReactNode {
  return (
    <ListRow
      title={getRunTitle(run)}
      subtitle={formatLocalTimestamp(run.completedAt ?? run.startedAt)}
      trailing={<Badge label={RUN_OUTCOME_LABELS[run.outcome]} tone={OUTCOME_TONES[run.outcome]} />}
      onPress={() => router.push({ pathname, params: { id: run.id } })}
    />
  );
}
