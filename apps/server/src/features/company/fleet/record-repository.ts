import type { CompanyRecordType } from '@drone-pilot/domain/company/company-record';
import type { SyncedRecord } from '@drone-pilot/domain/records/record-stamp';
import { FIELD_SCHEMAS, type FieldsByRecordType } from '@drone-pilot/domain/sync/record-types';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../../database/database';
import { companyRecords } from '../../../database/schema/companies';

/** Without `droneId`, it matches the records of every aircraft. */
interface RecordScope {
  companyId: string;
  droneId?: string;
  recordId?: string;
}

/** The aircraft that a record describes, or the record's own ID. */
const DRONE_ID = sql`coalesce((${companyRecords.fields} ->> 'droneId')::uuid, ${companyRecords.id})`;

function matchRecords(
  { companyId, droneId, recordId }: RecordScope,
  recordTypes: CompanyRecordType[],
): SQL | undefined {
  return and(
    eq(companyRecords.companyId, companyId),
    inArray(companyRecords.recordType, recordTypes),
    droneId ? eq(DRONE_ID, droneId) : undefined,
    recordId ? eq(companyRecords.id, recordId) : undefined,
  );
}

/** Parsing gives a field that was added after a record's last save its default. */
export async function listCompanyRecords<Type extends CompanyRecordType>(
  executor: QueryExecutor,
  scope: RecordScope,
  recordType: Type,
): Promise<SyncedRecord<FieldsByRecordType[Type]>[]> {
  const { id, updatedAt, changeId, fields } = companyRecords;
  const rows = await executor
    .select({ id, updatedAt, changeId, fields })
    .from(companyRecords)
    .where(matchRecords(scope, [recordType]));
  return rows.map(({ fields: storedFields, ...stamp }) => ({
    ...FIELD_SCHEMAS[recordType].parse(storedFields),
    ...stamp,
  }));
}

export function countCompanyRecords(
  executor: QueryExecutor,
  scope: RecordScope,
  recordTypes: CompanyRecordType[],
): Promise<number> {
  return executor.$count(companyRecords, matchRecords(scope, recordTypes));
}

export async function upsertCompanyRecord(
  executor: QueryExecutor,
  row: typeof companyRecords.$inferInsert,
): Promise<void> {
  const { companyId, recordType, id } = companyRecords;
  await executor
    .insert(companyRecords)
    .values(row)
    .onConflictDoUpdate({ target: [companyId, recordType, id], set: row });
}

export async function deleteCompanyRecords(
  executor: QueryExecutor,
  scope: RecordScope,
  recordType: CompanyRecordType,
): Promise<void> {
  await executor.delete(companyRecords).where(matchRecords(scope, [recordType]));
}
