import type { RecordType } from '@drone-pilot/domain/sync/record-types';
import { eq, like } from 'drizzle-orm';
import type { LocalStore } from '../local-store';
import {
  runEditTransaction,
  writeUpdate,
  type FieldsUpdater,
  type RecordEdit,
} from '../records/record-repository';
import { drafts } from '../schema/key-value-tables';
import type { QueryExecutor } from '../sqlite/local-database';

export async function readDraft(executor: QueryExecutor, key: string): Promise<unknown> {
  const [draft] = await executor.select().from(drafts).where(eq(drafts.key, key));
  return draft?.value ?? null;
}

/** A null `value` deletes the draft. */
export async function writeDraft(
  executor: QueryExecutor,
  key: string,
  value: object | null,
): Promise<void> {
  if (value === null) {
    await executor.delete(drafts).where(eq(drafts.key, key));
    return;
  }
  await executor
    .insert(drafts)
    .values({ key, value })
    .onConflictDoUpdate({ target: drafts.key, set: { value } });
}

/** Returns the JSON value stored under `key`, or null. */
export function findDraft(store: LocalStore, key: string): Promise<unknown> {
  return store.database.runQuery((executor) => readDraft(executor, key));
}

export async function listDraftKeys(store: LocalStore, keyPrefix = ''): Promise<string[]> {
  const rows = await store.database.runQuery((executor) =>
    executor
      .select({ key: drafts.key })
      .from(drafts)
      .where(like(drafts.key, `${keyPrefix}%`)),
  );
  return rows.map((row) => row.key);
}

export async function saveDraft(store: LocalStore, key: string, value: object): Promise<void> {
  await store.database.runQuery((executor) => writeDraft(executor, key, value));
  store.events.emit({ topic: 'draft', origin: 'user' });
}

export async function deleteDraft(store: LocalStore, key: string): Promise<void> {
  await store.database.runQuery((executor) => writeDraft(executor, key, null));
  store.events.emit({ topic: 'draft', origin: 'user' });
}

/**
 * Writes `edits` and deletes the draft `key` atomically, so that a crash cannot leave both.
 * `sourceKey` names a second draft that the record replaces.
 */
export async function commitDraft<Type extends RecordType>(
  store: LocalStore,
  key: string,
  recordType: Type,
  edits: RecordEdit<Type> | RecordEdit<Type>[],
  sourceKey?: string,
): Promise<void> {
  await runEditTransaction(store, recordType, async ({ executor, writeEdits }) => {
    await writeEdits([edits].flat());
    await writeDraft(executor, key, null);
    if (sourceKey) await writeDraft(executor, sourceKey, null);
  });
  store.events.emit({ topic: 'draft', origin: 'user' });
}

/** Like `commitDraft`, for a draft that holds changes to the stored record `id`. */
export async function commitDraftUpdate<Type extends RecordType>(
  store: LocalStore,
  key: string,
  recordType: Type,
  id: string,
  updateFields: FieldsUpdater<Type>,
): Promise<void> {
  await runEditTransaction(store, recordType, async (transaction) => {
    await writeUpdate(transaction, recordType, id, updateFields);
    await writeDraft(transaction.executor, key, null);
  });
  store.events.emit({ topic: 'draft', origin: 'user' });
}
