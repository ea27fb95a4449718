import type { RecordType } from '@drone-pilot/domain/sync/record-types';
import type { Clock } from '@drone-pilot/domain/values/time';
import { createEventChannel, type EventChannel } from './event-channel';
import migrations from './migrations/statements.json';
import { markAddedFieldsInherited } from './records/added-fields';
import { openLocalDatabase, type LocalDatabase } from './sqlite/local-database';
import type { SqliteConnection } from './sqlite/sqlite-connection';

export type StoreTopic = RecordType | 'draft' | 'preference';

/** Emitted after a commit. `origin` tells a user's write from one of the sync engine. */
export interface StoreEvent {
  topic: StoreTopic;
  origin: 'user' | 'sync';
}

/** One user's data on one device. Every repository function takes it as its first parameter. */
export interface LocalStore {
  database: LocalDatabase;
  clock: Clock;
  generateId: () => string;
  events: EventChannel<StoreEvent>;
}

interface LocalStoreDependencies extends Pick<LocalStore, 'clock' | 'generateId'> {
  connection: SqliteConnection;
}

export async function openLocalStore({
  connection,
  clock,
  generateId,
}: LocalStoreDependencies): Promise<LocalStore> {
  const database = await openLocalDatabase(connection, migrations, markAddedFieldsInherited);
  return { database, clock, generateId, events: createEventChannel() };
}
