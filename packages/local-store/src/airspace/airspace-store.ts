import type { AirspaceLayer } from '@drone-pilot/domain/airspace/airspace-layer';
import { createEventChannel, type EventChannel } from '../event-channel';
import { openLocalDatabase, type LocalDatabase } from '../sqlite/local-database';
import type { SqliteConnection } from '../sqlite/sqlite-connection';
import migrations from './migrations/statements.json';

export const AIRSPACE_DATABASE_NAME = 'airspace.db';

/** Emitted after a commit. `hasNewRecords` is false if only the status of `layers` changed. */
export interface AirspaceEvent {
  layers: AirspaceLayer[];
  hasNewRecords: boolean;
}

/**
 * The airspace of the whole country, shared by all accounts on a device. It has its own database
 * file and queue, so a download never delays a write to a user's store.
 */
export interface AirspaceStore {
  database: LocalDatabase;
  events: EventChannel<AirspaceEvent>;
  activeDownload: Promise<void> | null;
}

export async function openAirspaceStore(connection: SqliteConnection): Promise<AirspaceStore> {
  const database = await openLocalDatabase(connection, migrations);
  return { database, events: createEventChannel(), activeDownload: null };
}
