import PgBoss from 'pg-boss';
import type { Database } from './database';
import { runWithSchemaLock } from './schema-lock';

export type JobQueue = PgBoss;

/** Matches the statements with which pg-boss marks a job as completed or failed. */
const JOB_STATE_UPDATE_PATTERN = /SELECT COUNT\(\*\) FROM results\s*$/;

/** Starts pg-boss on the pool of `database`. */
export function openJobQueue(database: Database): Promise<JobQueue> {
  async function executeSql(text: string, values: unknown[]): Promise<{ rows: unknown[] }> {
    try {
      return await database.$client.query(text, values);
    } catch (error) {
      if (!JOB_STATE_UPDATE_PATTERN.test(text)) throw error;
      // pg-boss 10 does not await these statements, so a rejection would end the process. The job
      // stays active until it expires, which blocks no other job.
      jobQueue.emit('error', error);
      return { rows: [{ count: 0 }] };
    }
  }

  const jobQueue = new PgBoss({ db: { executeSql } });
  // pg-boss fails if two processes create its schema at the same time.
  return runWithSchemaLock(database, () => jobQueue.start());
}
