import type { SyncedRecord } from '@drone-pilot/domain/records/record-stamp';
import type { FieldsByRecordType, RecordType } from '@drone-pilot/domain/sync/record-types';
import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { keys, omit } from 'remeda';
import { customItems } from '../schema/custom-items';
import { drones } from '../schema/drones';
import { logs } from '../schema/logs';
import { profiles } from '../schema/profiles';
import { runs } from '../schema/runs';
import { tombstones } from '../schema/sync';
import { syncColumns, type SyncStatus } from '../schema/sync-columns';

export type LocalRecord<Type extends RecordType> = SyncedRecord<FieldsByRecordType[Type]> & {
  syncStatus: SyncStatus;
  rejectionReason: string | null;
};

/** `satisfies` fails to compile if a table lacks a column for a field of its record type. */
export const RECORD_TABLES = {
  profile: profiles,
  drone: drones,
  customItem: customItems,
  run: runs,
  log: logs,
} satisfies { [Type in RecordType]: { $inferSelect: LocalRecord<Type> } };

/** Every table that has the sync columns. */
export const SYNCED_TABLES = [...Object.values(RECORD_TABLES), tombstones];
export type SyncedTable = (typeof SYNCED_TABLES)[number];

/** Returns the columns of `recordType` other than the sync columns, by field name. */
export function getFieldColumns(recordType: RecordType): Record<string, SQLiteColumn> {
  return omit(getTableColumns(RECORD_TABLES[recordType]), keys(syncColumns));
}
