import { expect, it } from 'vitest';
import { z } from 'zod';
import { createApiClient, NetworkError } from './api-client';

function requestWithResponse(body: string, status: number) {
  const { sendRequest } = createApiClient({
    apiUrl: 'http://localhost',
    fetch: async () =>
      new Response(body, { status, headers: { 'content-type': 'application/json' } }),
    getSessionToken: () => null,
  });
  return sendRequest('/example', { responseSchema: z.unknown() });
}

it('rejects a truncated body with a NetworkError', async () => {
  await expect(requestWithResponse('{"changes":[{"id":', 200)).rejects.toThrow(NetworkError);
});

it('accepts a successful response with an empty body', async () => {
  expect(await requestWithResponse('', 200)).toBe('');
});

it("keeps the status code of a proxy's error page", async () => {
  await expect(requestWithResponse('<h1>Too large</h1>', 413)).rejects.toMatchObject({
    statusCode: 413,
  });
});
