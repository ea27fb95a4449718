import { expect, it } from 'vitest';
import { z } from 'zod';
import { createApiClient, NetworkError } from './api-client';

function requestWithResponse(body: string | null, status: number) {
  const { sendRequest } = createApiClient({
    apiUrl: 'http://localhost',
    fetch: async () =>
      new Response(body, { status, headers: { 'content-type': 'application/json' } }),
    getSessionToken: () => null,
  });
  return sendRequest('/example', { responseSchema: z.unknown() });
}

it.each([
  ['a truncated body', '{"changes":[{"id":', 200],
  ['an empty body', '', 200],
  ['no body', null, 204],
  ["a captive portal's page", '<h1>Welcome</h1>', 200],
  ["a proxy's HTML 401", '<h1>Unauthorized</h1>', 401],
  ["a gateway's JSON 403", '{"message":"Forbidden"}', 403],
])('rejects %s with a NetworkError', async (_title, body, status) => {
  await expect(requestWithResponse(body, status)).rejects.toThrow(NetworkError);
});

it("rejects the server's error response with its status and code", async () => {
  await expect(
    requestWithResponse('{"code":"unauthenticated","message":""}', 401),
  ).rejects.toMatchObject({ statusCode: 401, code: 'unauthenticated' });
});
