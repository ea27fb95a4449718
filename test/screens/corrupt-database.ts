import type { TestDevice } from './test-device';

/** Fails each statement that matches `sqlPattern` as SQLite does on a damaged page. */
export function corruptDatabase(device: TestDevice, databaseName: string, sqlPattern = /./) {
  const connection = device.databases.get(databaseName)!;
  const { executeStatement } = connection;
  connection.executeStatement = async (sql, parameters) => {
    if (sqlPattern.test(sql)) throw new Error('Error code 11: database disk image is malformed');
    return executeStatement(sql, parameters);
  };
}
