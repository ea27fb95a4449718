import type { RecordType } from '@drone-pilot/domain/sync/record-types';
import type { Clock } from '@drone-pilot/domain/values/time';
import { createEventChannel, type EventChannel } from './event-channel';
import migrations from './migrations/statements.json';
import { markAddedFieldsInherited } from './records/added-fields';
import { openLocalDatabase, type LocalDatabase } from './sqlite/local-database';
import type { SqliteConnection } from './sqlite/sqlite-connection';

/** A record that only changes from pending to synced emits 'syncStatus', and not its own type. */
export type StoreTopic = RecordType | 'syncStatus' | 'draft' | `preference:${string}`;

/** Emitted after a commit. */
export interface StoreEvent {
  topic: StoreTopic;
  /** Only a 'user' write triggers a sync. An 'autosave' of work in progress waits for the next. */
  origin: 'user' | 'autosave' | 'sync';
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
