import type { SyncedRecord } from '@drone-pilot/domain/records/record-stamp';
import type { FieldsByRecordType, RecordType } from '@drone-pilot/domain/sync/record-types';
import { customItems, runs } from '../../database/schema/checklists';
import { drones } from '../../database/schema/drones';
import { logs } from '../../database/schema/logs';
import { profiles } from '../../database/schema/profiles';

/** `satisfies` fails to compile if a table lacks a column for a field of its record type. */
export const RECORD_TABLES = {
  profile: profiles,
  drone: drones,
  customItem: customItems,
  run: runs,
  log: logs,
} satisfies { [Type in RecordType]: { $inferSelect: SyncedRecord<FieldsByRecordType[Type]> } };
