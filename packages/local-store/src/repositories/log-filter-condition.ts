import type { LocalLogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import { and, eq, gte, lte, type SQL } from 'drizzle-orm';
import { logs } from '../schema/logs';
import { buildSearchCondition } from './log-search-condition';

export function buildFilterCondition(filter: LocalLogbookFilter): SQL | undefined {
  return and(
    filter.operationType ? eq(logs.operationType, filter.operationType) : undefined,
    filter.droneType ? eq(logs.droneType, filter.droneType) : undefined,
    filter.droneModel ? eq(logs.droneModel, filter.droneModel) : undefined,
    filter.startDate ? gte(logs.date, filter.startDate) : undefined,
    filter.endDate ? lte(logs.date, filter.endDate) : undefined,
    buildSearchCondition(filter.searchText ?? ''),
  );
}
