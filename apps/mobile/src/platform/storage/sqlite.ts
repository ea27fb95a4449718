import { deleteDatabaseAsync } from 'expo-sqlite';
import type { SqliteService } from '../../app-services';
import { openExpoConnection } from './sqlite-driver';

export const sqlite: SqliteService = {
  openConnection: openExpoConnection,
  deleteDatabase: (databaseName) => deleteDatabaseAsync(databaseName),
};
