import type { LocalLogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import { useEffect, useState } from 'react';

/** A search reads every entry, so it starts only after a pause in typing. */
const SEARCH_DEBOUNCE_MS = 250;

interface LogbookFilterState {
  /** The filter as the controls show it. */
  filter: LocalLogbookFilter;
  /** The filter of the queries, with a trimmed and debounced `searchText`. */
  appliedFilter: LocalLogbookFilter;
  setFilter: (filter: LocalLogbookFilter) => void;
}

export function useLogbookFilter(): LogbookFilterState {
  const [filter, setFilter] = useState<LocalLogbookFilter>({});
  const [debouncedText, setDebouncedText] = useState('');
  const typedText = filter.searchText?.trim() ?? '';

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(typedText), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedText]);

  // Clearing the search applies at once.
  const searchText = typedText && debouncedText ? debouncedText : undefined;
  return { filter, appliedFilter: { ...filter, searchText }, setFilter };
}
