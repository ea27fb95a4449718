import type { FieldsByRecordType, RecordType } from '@drone-pilot/domain/sync/record-types';
import { eq } from 'drizzle-orm';
import { chunk } from 'remeda';
import type { LocalStore, StoreEvent } from '../local-store';
import type { QueryExecutor } from '../sqlite/local-database';
import { storeEdits } from './edit-storage';
import { RECORD_TABLES, type LocalRecord, type RecordTable } from './record-tables';

/** Keeps each statement within SQLite's limit on parameters. */
const EDIT_BATCH_SIZE = 1000;

export interface RecordEdit<Type extends RecordType> {
  id: string;
  /** Null deletes the record. */
  fields: FieldsByRecordType[Type] | null;
}

interface EditTransaction<Type extends RecordType> {
  executor: QueryExecutor;
  /** Validates and stamps `edits`, and stores them as pending. An edit that changes nothing is skipped. */
  writeEdits: (edits: RecordEdit<Type>[]) => Promise<void>;
}

/** Runs `operation` in one transaction. Every user write to a synced table goes through here. */
export async function runEditTransaction<Type extends RecordType, Result>(
  store: LocalStore,
  recordType: Type,
  operation: (transaction: EditTransaction<Type>) => Promise<Result>,
  origin: StoreEvent['origin'] = 'user',
): Promise<Result> {
  async function writeEdits(executor: QueryExecutor, edits: RecordEdit<Type>[]): Promise<void> {
    for (const batch of chunk(edits, EDIT_BATCH_SIZE)) {
      await storeEdits(store, executor, recordType, batch);
    }
  }

  const result = await store.database.runTransaction((executor) =>
    operation({ executor, writeEdits: (edits) => writeEdits(executor, edits) }),
  );
  store.events.emit({ topic: recordType, origin });
  return result;
}

async function readRecord<Type extends RecordType>(
  executor: QueryExecutor,
  recordType: Type,
  id: string,
): Promise<LocalRecord<Type> | null> {
  const table: RecordTable = RECORD_TABLES[recordType];
  const [row] = await executor.select().from(table).where(eq(table.id, id));
  return (row as LocalRecord<Type> | undefined) ?? null;
}

export function findRecord<Type extends RecordType>(
  store: LocalStore,
  recordType: Type,
  id: string,
): Promise<LocalRecord<Type> | null> {
  return store.database.runQuery((executor) => readRecord(executor, recordType, id));
}

/** Creates or replaces the record `id`. */
export function saveRecord<Type extends RecordType>(
  store: LocalStore,
  recordType: Type,
  id: string,
  fields: FieldsByRecordType[Type],
): Promise<void> {
  return runEditTransaction(store, recordType, ({ writeEdits }) => writeEdits([{ id, fields }]));
}

export type FieldsUpdater<Type extends RecordType> = (
  fields: FieldsByRecordType[Type],
) => FieldsByRecordType[Type];

export async function writeUpdate<Type extends RecordType>(
  { executor, writeEdits }: EditTransaction<Type>,
  recordType: Type,
  id: string,
  updateFields: FieldsUpdater<Type>,
): Promise<void> {
  const record = await readRecord(executor, recordType, id);
  if (!record) throw new Error(`${recordType} ${id} does not exist`);
  await writeEdits([{ id, fields: updateFields(record) }]);
}

/** Applies `updateFields` to the stored record atomically, so that concurrent updates compose. */
export function updateRecord<Type extends RecordType>(
  store: LocalStore,
  recordType: Type,
  id: string,
  updateFields: FieldsUpdater<Type>,
  origin?: StoreEvent['origin'],
): Promise<void> {
  return runEditTransaction(
    store,
    recordType,
    (transaction) => writeUpdate(transaction, recordType, id, updateFields),
    origin,
  );
}

export function deleteRecord(store: LocalStore, recordType: RecordType, id: string): Promise<void> {
  return runEditTransaction(store, recordType, ({ writeEdits }) =>
    writeEdits([{ id, fields: null }]),
  );
}
