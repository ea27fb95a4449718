import { randomUUID } from 'node:crypto';
import type { FieldsByRecordType, RecordType } from '@drone-pilot/domain/sync/record-types';
import type { Clock } from '@drone-pilot/domain/values/time';
import { openLocalStore, type LocalStore } from '@drone-pilot/local-store/local-store';
import { runEditTransaction } from '@drone-pilot/local-store/records/record-repository';
import { openSqlJsConnection } from './sql-js-connection';
import { createTestClock } from './test-clock';

export async function openTestStore(clock: Clock = createTestClock()) {
  return openLocalStore({ connection: await openSqlJsConnection(), clock, generateId: randomUUID });
}

/** Saves each element of `fieldsList` as a new record, and returns the IDs. */
export async function addRecords<Type extends RecordType>(
  store: LocalStore,
  recordType: Type,
  fieldsList: FieldsByRecordType[Type][],
) {
  const edits = fieldsList.map((fields) => ({ id: store.generateId(), fields }));
  await runEditTransaction(store, recordType, ({ writeEdits }) => writeEdits(edits));
  return edits.map((edit) => edit.id);
}
