// The app chooses `recordId`, so a repeat after a lost response creates no second record.
import { randomUUID } from 'node:crypto';
import { ApiError } from '@drone-pilot/domain/api/api-error';
import {
  MAX_COMPANY_RECORD_COUNTS,
  type CompanyRecordType,
} from '@drone-pilot/domain/company/company-record';
import { getDeclaration, type FieldsByRecordType } from '@drone-pilot/domain/sync/record-types';
import type { Database } from '../../../database/database';
import {
  assertActivePlan,
  runAsOwner,
  type CompanyDependencies,
  type CompanyRequest,
} from '../company-access';
import { createAircraftNotFoundError } from './fleet-service';
import {
  countCompanyRecords,
  deleteCompanyRecords,
  upsertCompanyRecord,
} from './record-repository';
import { deleteRetainedUsages } from './retained-usage-repository';

type RecordRequest = CompanyRequest<{ recordId: string }>;

export function saveCompanyRecord(
  { database, clock }: CompanyDependencies,
  request: RecordRequest,
  recordType: CompanyRecordType,
  fields: FieldsByRecordType[CompanyRecordType],
): Promise<void> {
  const { companyId, recordId } = request.params;
  const currentTime = clock.getCurrentTime();
  return runAsOwner(database, request, async (transaction, company) => {
    assertActivePlan(company);
    const rejectionReason = getDeclaration(recordType).findRejectionReason?.(fields, currentTime);
    if (rejectionReason) throw new ApiError(400, 'invalid_request', rejectionReason);
    if ('droneId' in fields) {
      const { droneId } = fields;
      const droneCount = await countCompanyRecords(transaction, { companyId, droneId }, ['drone']);
      if (droneCount === 0) throw createAircraftNotFoundError(droneId);
    }

    const stamp = { id: recordId, updatedAt: currentTime.toISOString(), changeId: randomUUID() };
    await upsertCompanyRecord(transaction, { companyId, recordType, fields, ...stamp });
    const maxCount = MAX_COMPANY_RECORD_COUNTS[recordType];
    if ((await countCompanyRecords(transaction, { companyId }, [recordType])) > maxCount) {
      const message = `a company can have at most ${maxCount} records of type ${recordType}`;
      throw new ApiError(409, 'record_limit_reached', message);
    }
  });
}

/** Deletes a drone together with its tasks, and only if it has no maintenance history. */
export function deleteCompanyRecord(
  database: Database,
  request: RecordRequest,
  recordType: CompanyRecordType,
): Promise<void> {
  const { companyId, recordId } = request.params;
  return runAsOwner(database, request, async (transaction, company) => {
    assertActivePlan(company);
    if (recordType === 'drone') {
      const scope = { companyId, droneId: recordId };
      if ((await countCompanyRecords(transaction, scope, ['defect', 'serviceEntry'])) > 0) {
        const message = `drone ${recordId} has defects or service entries`;
        throw new ApiError(409, 'aircraft_has_history', message);
      }
      await deleteCompanyRecords(transaction, scope, 'maintenanceTask');
      await deleteRetainedUsages(transaction, scope);
    }
    await deleteCompanyRecords(transaction, { companyId, recordId }, recordType);
  });
}
