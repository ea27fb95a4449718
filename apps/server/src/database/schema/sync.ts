import { RECORD_TYPES } from '@drone-pilot/domain/sync/record-types';
import { sql } from 'drizzle-orm';
import { check, integer, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createSyncConstraints, syncColumns } from './sync-columns';

export const recordTypeEnum = pgEnum('record_type', RECORD_TYPES);

/** A record is either in its own table or here, never in both. */
export const tombstones = pgTable(
  'tombstones',
  { ...syncColumns, recordType: recordTypeEnum().notNull() },
  (table) => createSyncConstraints('tombstones', table, table.recordType),
);

/** One row. Restoring a backup replaces `epoch`, which makes every device push all of its rows. */
export const syncEpochs = pgTable(
  'sync_epochs',
  { id: integer().primaryKey().default(1), epoch: uuid().notNull().defaultRandom() },
  (table) => [check('sync_epochs_single_row', sql`${table.id} = 1`)],
);
