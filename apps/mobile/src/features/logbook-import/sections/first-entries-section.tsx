import type { ImportedEntry } from '@drone-pilot/domain/logbook-import/parse-options';
import type { ReactNode } from 'react';
import { Section } from '../../../ui/layout/section';
import { LogRow } from '../../../components/logbook/log-row';

const VISIBLE_ENTRY_COUNT = 3;

/** Lets the pilot check the dates and the units against the file. */
export function FirstEntriesSection({ entries }: { entries: ImportedEntry[] }): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Section title="First entries">
      {entries.slice(0, VISIBLE_ENTRY_COUNT).map((entry) => (
        <LogRow key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}
