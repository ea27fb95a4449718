import { once } from 'node:events';
import { dropDatabase } from '@drone-pilot/dev-server/database-administration';
import { startDatabaseProxy } from '@drone-pilot/test/support/database/database-proxy';
import { createMigratedDatabase } from '@drone-pilot/test/support/database/test-database';
import { expect, it, onTestFinished } from 'vitest';
import { connectDatabase } from './database';
import { openJobQueue } from './job-queue';

const QUEUE_NAME = 'test-queue';

async function openQueueWithOneJob() {
  const databaseUrl = await createMigratedDatabase();
  const proxy = await startDatabaseProxy(databaseUrl);
  const database = connectDatabase(proxy.databaseUrl);
  const jobQueue = await openJobQueue(database);
  jobQueue.on('error', () => {});
  onTestFinished(async () => {
    await jobQueue.stop();
    await database.$client.end();
    await dropDatabase(databaseUrl);
  });
  await jobQueue.createQueue(QUEUE_NAME);
  await jobQueue.send(QUEUE_NAME, {});
  return { jobQueue, proxy };
}

// Vitest fails the run on an unhandled rejection, which would end a server process.
it.each([
  ['resolves', () => Promise.resolve()],
  ['rejects', () => Promise.reject(new Error('handler failed'))],
])(
  'emits an error if PostgreSQL is unreachable when a handler %s',
  async (_title, settleHandler) => {
    const { jobQueue, proxy } = await openQueueWithOneJob();

    await jobQueue.work(QUEUE_NAME, () => {
      proxy.stopProxy();
      return settleHandler();
    });

    const [error] = await once(jobQueue, 'error');
    expect(error.message).toMatch(/Connection terminated|ECONN/);
  },
);
