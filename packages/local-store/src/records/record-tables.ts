import type { SyncedRecord } from '@drone-pilot/domain/records/record-stamp';
import type { FieldsByRecordType, RecordType } from '@drone-pilot/domain/sync/record-types';
import { batteries } from '../schema/batteries';
import { customItems } from '../schema/custom-items';
import { drones } from '../schema/drones';
import { incidents } from '../schema/incidents';
import { jobs } from '../schema/jobs';
import { logs } from '../schema/logs';
import { defects, maintenanceTasks, serviceEntries } from '../schema/maintenance';
import { profiles } from '../schema/profiles';
import { runs } from '../schema/runs';
import { tombstones } from '../schema/sync';
import type { SyncStatus } from '../schema/sync-columns';

export type LocalRecord<Type extends RecordType> = SyncedRecord<FieldsByRecordType[Type]> & {
  syncStatus: SyncStatus;
  rejectionReason: string | null;
};

/** `satisfies` fails to compile if a table lacks a column for a field of its record type. */
export const RECORD_TABLES = {
  profile: profiles,
  drone: drones,
  customItem: customItems,
  maintenanceTask: maintenanceTasks,
  defect: defects,
  serviceEntry: serviceEntries,
  battery: batteries,
  incident: incidents,
  job: jobs,
  run: runs,
  log: logs,
} satisfies { [Type in RecordType]: { $inferSelect: LocalRecord<Type> } };

export type RecordTable = (typeof RECORD_TABLES)[RecordType];

/** Every table that has the sync columns. */
export const SYNCED_TABLES = [...Object.values(RECORD_TABLES), tombstones];
