import { ApiError } from '@drone-pilot/domain/api/api-error';
import {
  isFlightEdited,
  type CompanyLogEntry,
  type CompanyLogFilter,
  type CompanyLogPage,
  type CompanyLogPageRequest,
  type CompanyLogTotals,
} from '@drone-pilot/domain/company/company-log';
import type { FilterOptions } from '@drone-pilot/domain/logbook/logbook-filter';
import { computeLogbookTotals } from '@drone-pilot/domain/logbook/logbook-totals';
import { groupBy, sortBy } from 'remeda';
import type { Database } from '../../../database/database';
import { getOwnedCompany, type CompanyRequest } from '../company-access';
import { listLogPilots, listPilotSubtotals, readFilterOptions } from './log-aggregate-repository';
import {
  findVisibleEntry,
  listEarlierVersionFields,
  readLogPage,
  type EntryKey,
} from './log-repository';

export async function getCompanyLogPage(
  database: Database,
  request: CompanyRequest,
  pageRequest: CompanyLogPageRequest,
): Promise<CompanyLogPage> {
  return readLogPage(database, await getOwnedCompany(database, request), pageRequest);
}

export async function getCompanyLogTotals(
  database: Database,
  request: CompanyRequest,
  filter: CompanyLogFilter,
): Promise<CompanyLogTotals> {
  const company = await getOwnedCompany(database, request);
  const [subtotals, logPilots] = await Promise.all([
    listPilotSubtotals(database, company, filter),
    listLogPilots(database, company.id),
  ]);
  const subtotalsByPilotId = groupBy(subtotals, (subtotal) => subtotal.pilotId);
  const pilots = logPilots.map((pilot) => ({
    ...pilot,
    totals: computeLogbookTotals(subtotalsByPilotId[pilot.id] ?? []),
  }));
  return {
    totals: computeLogbookTotals(subtotals),
    pilots: sortBy(pilots, [(pilot) => pilot.totals.flightMinutes, 'desc']),
  };
}

export async function getCompanyFilterOptions(
  database: Database,
  request: CompanyRequest,
): Promise<FilterOptions> {
  return readFilterOptions(database, await getOwnedCompany(database, request));
}

export async function getCompanyLogEntry(
  database: Database,
  request: CompanyRequest<EntryKey>,
): Promise<CompanyLogEntry> {
  const company = await getOwnedCompany(database, request);
  const logEntry = await findVisibleEntry(database, company, request.params);
  if (!logEntry) throw new ApiError(404, 'entry_not_found', 'entryId is not in the company log');
  const earlierVersions = await listEarlierVersionFields(database, request.params);
  return { ...logEntry, isEdited: isFlightEdited(logEntry, earlierVersions) };
}
