import { describeFilter } from '@drone-pilot/domain/logbook/describe-filter';
import type { LocalLogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import BookOpen from 'lucide-react-native/icons/book-open';
import Funnel from 'lucide-react-native/icons/funnel';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/layout/list-row';
import { HeaderMenu } from './header-menu';

interface ExportMenuProps {
  filter: LocalLogbookFilter;
  onSelect: (exportedFilter: LocalLogbookFilter) => void;
}

/** Asks whether the CSV file has the entries that match `filter`, or all of them. */
export function ExportMenu({ filter, onSelect }: ExportMenuProps): ReactNode {
  return (
    <HeaderMenu>
      <ListRow
        icon={Funnel}
        title="Export these flights"
        subtitle={describeFilter(filter)}
        onPress={() => onSelect(filter)}
      />
      <ListRow
        icon={BookOpen}
        title="Export all flights"
        subtitle="Whole logbook"
        onPress={() => onSelect({})}
      />
    </HeaderMenu>
  );
}
