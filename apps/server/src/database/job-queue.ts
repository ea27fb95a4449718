import PgBoss from 'pg-boss';
import type { Database } from './database';

export type JobQueue = PgBoss;

/** Starts pg-boss on the pool of `database`. */
export function openJobQueue(database: Database): Promise<JobQueue> {
  return new PgBoss({
    db: { executeSql: (text, values) => database.$client.query(text, values) },
  }).start();
}
