import PgBoss from 'pg-boss';
import type { Database } from './database';
import { runWithSchemaLock } from './schema-lock';

export type JobQueue = PgBoss;

/** Starts pg-boss on the pool of `database`. */
export function openJobQueue(database: Database): Promise<JobQueue> {
  const jobQueue = new PgBoss({
    db: { executeSql: (text, values) => database.$client.query(text, values) },
  });
  // pg-boss fails if two processes create its schema at the same time.
  return runWithSchemaLock(database, () => jobQueue.start());
}
