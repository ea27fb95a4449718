import type { ImportProblem } from '@drone-pilot/domain/logbook-import/import-problem';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 50;

export function ProblemsSection({
  title,
  problems,
}: {
  title: string;
  problems: ImportProblem[];
}): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (problems.length === 0) return null;
  return (
    <Section title={title} detail={problems.length.toLocaleString('en-US')}>
      {problems.slice(0, visibleCount).map(({ rowNumber, columnName, message }) => {
        const cellReference = joinDetails([`Row ${rowNumber}`, columnName]);
        return <ListRow key={cellReference} title={cellReference} subtitle={message} />;
      })}
      {problems.length > visibleCount && (
        <Button
          label={`Show more ${title.toLowerCase()}`}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
