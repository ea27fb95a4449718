import { createTestServer } from '@drone-pilot/test/support/test-server';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

const { server, database, close } = await createTestServer();
afterAll(close);

it('answers 200 while PostgreSQL answers', async () => {
  expect((await server.inject('/health')).statusCode).toBe(200);
});

it.each([
  ['rejects', () => Promise.reject(new Error('ECONNREFUSED'))],
  ['never settles', () => new Promise(() => {})],
])('answers 503 if the query %s', async (_title, runQuery) => {
  const querySpy = vi.spyOn(database.$client, 'query').mockImplementation(runQuery);
  onTestFinished(() => querySpy.mockRestore());

  expect((await server.inject('/health')).statusCode).toBe(503);
});
