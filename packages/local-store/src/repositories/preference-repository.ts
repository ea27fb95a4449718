import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { LocalStore, StoreTopic } from '../local-store';
import { preferences } from '../schema/key-value-tables';

export interface Preference<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

export function getPreferenceTopic({ key }: { key: string }): StoreTopic {
  return `preference:${key}`;
}

/** Returns null if no value is stored or the stored value does not match `schema`. */
export async function findPreference<Value>(
  store: LocalStore,
  { key, schema }: Preference<Value>,
): Promise<Value | null> {
  const [row] = await store.database.runQuery((executor) =>
    executor.select().from(preferences).where(eq(preferences.key, key)),
  );
  return schema.safeParse(row?.value).data ?? null;
}

/** A null `value` deletes the preference. */
export async function savePreference<Value>(
  store: LocalStore,
  { key }: Preference<Value>,
  value: Value | null,
): Promise<void> {
  await store.database.runTransaction(async (executor) => {
    await executor.delete(preferences).where(eq(preferences.key, key));
    if (value !== null) await executor.insert(preferences).values({ key, value });
  });
  store.events.emit({ topic: getPreferenceTopic({ key }), origin: 'user' });
}
