import type { SyncedRecord } from '@drone-pilot/domain/records/record-stamp';
import type { FieldsByRecordType, RecordType } from '@drone-pilot/domain/sync/record-types';
import { batteries } from '../../database/schema/batteries';
import { customItems, runs } from '../../database/schema/checklists';
import { drones } from '../../database/schema/drones';
import { incidents } from '../../database/schema/incidents';
import { jobs } from '../../database/schema/jobs';
import { logs } from '../../database/schema/logs';
import { defects, maintenanceTasks, serviceEntries } from '../../database/schema/maintenance';
import { profiles } from '../../database/schema/profiles';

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
} satisfies { [Type in RecordType]: { $inferSelect: SyncedRecord<FieldsByRecordType[Type]> } };
