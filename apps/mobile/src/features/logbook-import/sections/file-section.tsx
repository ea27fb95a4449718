import type { SourceTable } from '@drone-pilot/domain/logbook-import/source-table';
import type { ReactNode } from 'react';
import { ListRow } from '../../../ui/layout/list-row';
import { Section } from '../../../ui/layout/section';

const MAX_LISTED_COLUMN_COUNT = 4;

function describeUnusedColumns({ layout, columnMapping }: SourceTable): string {
  const usedIndexes = Object.values(columnMapping);
  const names = layout.columns
    .filter(({ index }) => !usedIndexes.includes(index))
    .map(({ name }) => name);
  if (names.length === 0) return 'Every column is imported.';
  const unlistedCount = names.length - MAX_LISTED_COLUMN_COUNT;
  const suffix = unlistedCount > 0 ? ` and ${unlistedCount} more` : '';
  return `Not imported: ${names.slice(0, MAX_LISTED_COLUMN_COUNT).join(', ')}${suffix}`;
}

interface FileSectionProps {
  fileName: string;
  table: SourceTable | null;
  onEditColumns: () => void;
}

export function FileSection({ fileName, table, onEditColumns }: FileSectionProps): ReactNode {
  return (
    <Section title="File">
      <ListRow title={fileName} subtitle={table?.format.name} />
      {table && (
        <ListRow
          title="Match columns"
          subtitle={describeUnusedColumns(table)}
          onPress={onEditColumns}
        />
      )}
    </Section>
  );
}
