import type { ImportProblem } from '@drone-pilot/domain/logbook-import/import-problem';
import { joinDetails } from '@drone-pilot/domain/values/text';
import type { ReactNode } from 'react';
import { ListRow } from '../../../ui/layout/list-row';
import { PagedSection } from './paged-section';

interface ProblemsSectionProps {
  title: string;
  problems: ImportProblem[];
}

function renderProblem({ rowNumber, columnName, message }: ImportProblem): ReactNode {
  const cellReference = joinDetails([`Row ${rowNumber}`, columnName]);
  return <ListRow key={cellReference} title={cellReference} subtitle={message} />;
}

export function ProblemsSection({ title, problems }: ProblemsSectionProps): ReactNode {
  return <PagedSection title={title} items={problems} renderItem={renderProblem} />;
}
