import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/status/empty-state';

export function NoMatchingFlights({ onRemoveFilters }: { onRemoveFilters: () => void }): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="No flights match these filters"
      action={{ label: 'Remove filters', onPress: onRemoveFilters }}
    />
  );
}
