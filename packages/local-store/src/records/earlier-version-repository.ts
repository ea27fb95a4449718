import { computeRetentionCutoff } from '@drone-pilot/domain/records/deletion-retention';
import type { WriteStamp } from '@drone-pilot/domain/records/record-stamp';
import { readKnownFields } from '@drone-pilot/domain/sync/known-fields';
import {
  FIELD_SCHEMAS,
  getDeclaration,
  type FieldsByRecordType,
  type RecordType,
} from '@drone-pilot/domain/sync/record-types';
import { and, desc, eq, gt, inArray, max, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { LocalStore } from '../local-store';
import { earlierVersions, tombstones } from '../schema/sync';
import { TOMBSTONE_JOIN_CONDITION } from './earlier-version-storage';
import { UNDONE_IMPORT_CONDITION } from './undone-import-marker';

export interface LocalEarlierVersion<Type extends RecordType> extends WriteStamp {
  fields: FieldsByRecordType[Type];
}

interface DeletedEntryOfType<Type extends RecordType> {
  recordType: Type;
  id: string;
  /** The start of the retention period. */
  lastSupersededAt: string;
  /** The newest version. Saving it under `id` restores the entry. */
  fields: FieldsByRecordType[Type];
}

/** A union that `recordType` discriminates. */
export type DeletedEntry<Type extends RecordType> = {
  [Key in Type]: DeletedEntryOfType<Key>;
}[Type];

interface DeletedEntryQuery {
  limit: number;
  offset?: number;
  /** Selects the entries of undone imports instead of those that the pilot deleted one by one. */
  isUndoneImport?: boolean;
}

/** Lists the earlier versions of the entry `entryId`, newest first. */
export async function listEarlierVersions<Type extends RecordType>(
  store: LocalStore,
  recordType: Type,
  entryId: string,
): Promise<LocalEarlierVersion<Type>[]> {
  const { changeId, updatedAt, fields } = earlierVersions;
  const rows = await store.database.runQuery((executor) =>
    executor
      .select({ changeId, updatedAt, fields })
      .from(earlierVersions)
      .where(and(eq(earlierVersions.recordType, recordType), eq(earlierVersions.entryId, entryId)))
      .orderBy(desc(updatedAt), desc(changeId)),
  );
  const schema = FIELD_SCHEMAS[recordType];
  return rows.map((row) => ({ ...row, fields: readKnownFields(schema, row.fields) }));
}

/** Lists one page of the deleted entries that are restorable, most recently deleted first. */
export async function listDeletedEntries<Type extends RecordType>(
  store: LocalStore,
  recordTypes: Type | readonly Type[],
  { limit, offset = 0, isUndoneImport = false }: DeletedEntryQuery,
): Promise<DeletedEntry<Type>[]> {
  const cutoff = computeRetentionCutoff(store.clock.getCurrentTime());
  const causeCondition = isUndoneImport ? UNDONE_IMPORT_CONDITION : not(UNDONE_IMPORT_CONDITION);
  const { recordType } = tombstones;
  const typeCondition = inArray(recordType, [recordTypes].flat());
  const lastSupersededAt = max(earlierVersions.supersededAt).mapWith(String);
  const rows = await store.database.runQuery((executor) => {
    const candidates = alias(earlierVersions, 'candidates');
    const newestFields = executor
      .select({ fields: candidates.fields })
      .from(candidates)
      .where(and(eq(candidates.recordType, recordType), eq(candidates.entryId, tombstones.id)))
      .orderBy(desc(candidates.updatedAt), desc(candidates.changeId))
      .limit(1);
    const fields = sql`${newestFields}`.mapWith(earlierVersions.fields);
    return executor
      .select({ recordType, id: tombstones.id, lastSupersededAt, fields })
      .from(earlierVersions)
      .innerJoin(tombstones, TOMBSTONE_JOIN_CONDITION)
      .where(and(typeCondition, causeCondition))
      .groupBy(earlierVersions.entryId)
      .having(gt(lastSupersededAt, cutoff))
      .orderBy(desc(tombstones.updatedAt), tombstones.id)
      .limit(limit)
      .offset(offset);
  });
  return rows.map((row) => ({
    ...row,
    fields: readKnownFields(getDeclaration(row.recordType).fieldsSchema, row.fields),
  })) as DeletedEntry<Type>[];
}
