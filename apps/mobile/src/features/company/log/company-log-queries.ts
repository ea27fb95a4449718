import {
  companyFilterOptionsSchema,
  companyLogEntrySchema,
  companyLogPageSchema,
  companyLogTotalsSchema,
  type CompanyLogEntry,
  type CompanyLogFilter,
  type CompanyLogRow,
  type CompanyLogTotals,
} from '@drone-pilot/domain/company/company-log';
import type { FilterOptions } from '@drone-pilot/domain/logbook/logbook-filter';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { omit } from 'remeda';
import { getOwnerQueryKey, useCompanyRequest } from '../owner/owner-queries';

/** `id` includes the pilot, because two pilots can import entries with the same ID. */
type KeyedLogRow = CompanyLogRow & { id: string };

export function useCompanyLogPages(
  companyId: string,
  filter: CompanyLogFilter,
  isSimulator: boolean,
): UseInfiniteQueryResult<KeyedLogRow[]> {
  const sendRequest = useCompanyRequest(companyId);
  return useInfiniteQuery({
    queryKey: getOwnerQueryKey(companyId, 'log-pages', filter, isSimulator),
    queryFn: ({ pageParam }) =>
      sendRequest('/log', {
        query: { ...filter, isSimulator, cursor: pageParam },
        responseSchema: companyLogPageSchema,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) =>
      pages
        .flatMap((page) => page.rows)
        .map((row) => ({ ...row, id: `${row.pilotId}/${row.entry.id}` })),
  });
}

/** Ignores `filter.pilotId`, so that the hours of the other pilots stay available for comparison. */
export function useCompanyLogTotals(
  companyId: string,
  filter: CompanyLogFilter,
): UseQueryResult<CompanyLogTotals> {
  const sendRequest = useCompanyRequest(companyId);
  const query = omit(filter, ['pilotId']);
  return useQuery({
    queryKey: getOwnerQueryKey(companyId, 'log-totals', query),
    queryFn: () => sendRequest('/log/totals', { query, responseSchema: companyLogTotalsSchema }),
  });
}

export function useCompanyFilterOptions(companyId: string): UseQueryResult<FilterOptions> {
  const sendRequest = useCompanyRequest(companyId);
  return useQuery({
    queryKey: getOwnerQueryKey(companyId, 'filter-options'),
    queryFn: () =>
      sendRequest('/log/filter-options', { responseSchema: companyFilterOptionsSchema }),
  });
}

export function useCompanyLogEntry(
  companyId: string,
  pilotId: string,
  entryId: string,
): UseQueryResult<CompanyLogEntry> {
  const sendRequest = useCompanyRequest(companyId);
  const path = `/pilots/${encodeURIComponent(pilotId)}/entries/${encodeURIComponent(entryId)}`;
  return useQuery({
    queryKey: getOwnerQueryKey(companyId, 'log-entry', pilotId, entryId),
    queryFn: () => sendRequest(path, { responseSchema: companyLogEntrySchema }),
    // The pilot can remove the tag at any time, so a closed entry is not kept.
    gcTime: 0,
  });
}
