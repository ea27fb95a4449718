import type { Database } from './database';

/** Runs `operation` while no other server process changes the schema. */
export async function runWithSchemaLock<Result>(
  database: Database,
  operation: () => Promise<Result>,
): Promise<Result> {
  const lockClient = await database.$client.connect();
  try {
    await lockClient.query(`select pg_advisory_lock(hashtext('schema'))`);
    return await operation();
  } finally {
    // Destroying the connection releases the advisory lock.
    lockClient.release(true);
  }
}
