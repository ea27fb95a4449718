import type { LocalLogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import { and, eq, gte, isNull, lte, type SQL } from 'drizzle-orm';
import { logs } from '../schema/logs';
import { buildSearchCondition } from './log-search-condition';
import { buildEqualTextCondition } from './text-match';

function buildTagCondition(companyId: string | null): SQL {
  return companyId === null ? isNull(logs.companyId) : eq(logs.companyId, companyId);
}

export function buildFilterCondition(filter: LocalLogbookFilter): SQL | undefined {
  return and(
    filter.operationType ? eq(logs.operationType, filter.operationType) : undefined,
    filter.droneType ? eq(logs.droneType, filter.droneType) : undefined,
    filter.droneModel ? buildEqualTextCondition(logs.droneModel, filter.droneModel) : undefined,
    filter.companyTag && buildTagCondition(filter.companyTag.companyId),
    filter.startDate ? gte(logs.date, filter.startDate) : undefined,
    filter.endDate ? lte(logs.date, filter.endDate) : undefined,
    buildSearchCondition(filter.searchText ?? ''),
  );
}
