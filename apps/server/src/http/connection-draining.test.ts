import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import fastify from 'fastify';
import { beforeEach, expect, it, vi } from 'vitest';
import { DRAIN_TIMEOUT_MS, registerConnectionDraining } from './connection-draining';

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  return () => vi.useRealTimers();
});

/** Starts to close a server while a keep-alive request has sent only a part of its body. */
async function closeDuringUpload() {
  const server = fastify();
  registerConnectionDraining(server);
  server.post('/', () => 'stored');
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const request = createRequest(url, { method: 'POST', headers: { 'content-type': 'text/plain' } });
  request.write('first part');
  await once(server.server, 'request');
  const closePromise = server.close();
  await vi.waitUntil(() => !server.server.listening);
  return { request, closePromise };
}

it('answers a request in flight and closes without waiting for a timeout', async () => {
  const { request, closePromise } = await closeDuringUpload();

  request.end();

  const [[response]] = await Promise.all([once(request, 'response'), closePromise]);
  expect(response.statusCode).toBe(200);
});

it('disconnects a stalled upload after DRAIN_TIMEOUT_MS', async () => {
  const { request } = await closeDuringUpload();

  vi.advanceTimersByTime(DRAIN_TIMEOUT_MS);

  await expect(once(request, 'response')).rejects.toMatchObject({ code: 'ECONNRESET' });
});
