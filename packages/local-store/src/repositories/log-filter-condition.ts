import type { LocalLogbookFilter, LogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import { and, eq, gte, lte, type SQL } from 'drizzle-orm';
import { logs, type logSummaries } from '../schema/logs';
import { buildSearchCondition } from './log-search-condition';

/** Builds the part of `filter` that both entries and their summaries can be tested for. */
export function buildChipCondition(
  table: typeof logs | typeof logSummaries,
  filter: LogbookFilter,
): SQL | undefined {
  return and(
    filter.operationType ? eq(table.operationType, filter.operationType) : undefined,
    filter.droneType ? eq(table.droneType, filter.droneType) : undefined,
    filter.droneModel ? eq(table.droneModel, filter.droneModel) : undefined,
  );
}

export function buildFilterCondition(filter: LocalLogbookFilter): SQL | undefined {
  return and(
    buildChipCondition(logs, filter),
    filter.startDate ? gte(logs.date, filter.startDate) : undefined,
    filter.endDate ? lte(logs.date, filter.endDate) : undefined,
    buildSearchCondition(filter.searchText ?? ''),
  );
}
