import type { RecordType } from '@drone-pilot/domain/sync/record-types';
import { eq, like } from 'drizzle-orm';
import type { LocalStore } from '../local-store';
import { runEditTransaction, type RecordEdit } from '../records/record-repository';
import { drafts } from '../schema/key-value-tables';

/** Returns the JSON value stored under `key`, or null. */
export async function findDraft(store: LocalStore, key: string): Promise<unknown> {
  const [draft] = await store.database.runQuery((executor) =>
    executor.select().from(drafts).where(eq(drafts.key, key)),
  );
  return draft?.value ?? null;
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
  await store.database.runQuery((executor) =>
    executor
      .insert(drafts)
      .values({ key, value })
      .onConflictDoUpdate({ target: drafts.key, set: { value } }),
  );
  store.events.emit({ topic: 'draft', origin: 'user' });
}

export async function deleteDraft(store: LocalStore, key: string): Promise<void> {
  await store.database.runQuery((executor) => executor.delete(drafts).where(eq(drafts.key, key)));
  store.events.emit({ topic: 'draft', origin: 'user' });
}

/** Writes `edit` and deletes the draft `key` atomically, so that a crash cannot leave both. */
export async function commitDraft<Type extends RecordType>(
  store: LocalStore,
  key: string,
  recordType: Type,
  edit: RecordEdit<Type>,
): Promise<void> {
  await runEditTransaction(store, recordType, async ({ executor, writeEdits }) => {
    await writeEdits([edit]);
    await executor.delete(drafts).where(eq(drafts.key, key));
  });
  store.events.emit({ topic: 'draft', origin: 'user' });
}
