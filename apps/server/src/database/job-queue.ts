import PgBoss from 'pg-boss';
import type { Database } from './database';

export type JobQueue = PgBoss;

/** Starts pg-boss on the pool of `database`. Stop it before the pool ends. */
export function openJobQueue(
  database: Database,
  onError: (error: Error) => void,
): Promise<JobQueue> {
  const jobQueue = new PgBoss({
    db: { executeSql: (text, values) => database.$client.query(text, values) },
  });
  jobQueue.on('error', onError);
  return jobQueue.start();
}
