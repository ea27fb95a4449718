import { RECORD_TYPES, type RecordType } from '@drone-pilot/domain/sync/record-types';
import { sql } from 'drizzle-orm';
import type { LocalStore } from '../local-store';
import { RECORD_TABLES, SYNCED_TABLES, type LocalRecord } from '../records/record-tables';
import { IS_UNSYNCED } from '../schema/sync-columns';

const IS_REJECTED = sql`${IS_UNSYNCED} and sync_status = 'rejected'`;

export type RejectedRecord = {
  [Type in RecordType]: LocalRecord<Type> & { recordType: Type };
}[RecordType];

/** Lists up to `limit` records that the server rejected, in RECORD_TYPES order. */
export function listRejectedRecords(store: LocalStore, limit: number): Promise<RejectedRecord[]> {
  return store.database.runQuery(async (executor) => {
    const records: RejectedRecord[] = [];
    for (const recordType of RECORD_TYPES) {
      const rows = await executor
        .select()
        .from(RECORD_TABLES[recordType])
        .where(IS_REJECTED)
        .limit(limit - records.length);
      for (const row of rows) records.push({ ...row, recordType } as RejectedRecord);
    }
    return records;
  });
}

/** Marks every rejected row pending. A rejection can lapse, as when a future date has arrived. */
export async function retryRejectedRecords(store: LocalStore): Promise<void> {
  await store.database.runTransaction(async (executor) => {
    for (const table of SYNCED_TABLES) {
      await executor
        .update(table)
        .set({ syncStatus: 'pending', rejectionReason: null })
        .where(IS_REJECTED);
    }
  });
  for (const topic of RECORD_TYPES) store.events.emit({ topic, origin: 'user' });
}
