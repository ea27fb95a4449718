import type { ReactNode } from 'react';
import { useRecord } from '../../session/local-queries';
import { Section } from '../../ui/layout/section';
import { RunRow } from '../../components/checklist/run-row';

export function LinkedRunSection({ runId }: { runId: string | null }): ReactNode {
  const run = useRecord('run', runId).data;
  if (!run) return null;
  return (
    <Section title="Pre-flight checklist">
      <RunRow run={run} pathname="/linked-run" />
    </Section>
  );
}
