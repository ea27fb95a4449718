import { runWithLock } from './advisory-lock';
import type { Database } from './database';

/** Runs `operation` while no other server process changes the schema. */
export function runWithSchemaLock<Result>(
  database: Database,
  operation: () => Promise<Result>,
): Promise<Result> {
  return runWithLock(database, 'schema', operation);
}
