import { createTestServer } from '@drone-pilot/test/support/test-server';
import { afterAll, expect, it } from 'vitest';

const testServer = await createTestServer({
  settings: {
    googleClientIds: { webClientId: 'web-client' },
    appleAppId: 'TEAM.app',
    androidCertificateFingerprint: 'AA:BB',
  },
});
afterAll(testServer.close);

it.each([
  ['/google-client-ids', 'web-client'],
  ['/.well-known/apple-app-site-association', 'TEAM.app'],
  ['/.well-known/assetlinks.json', 'AA:BB'],
])('serves %s without a session', async (path, expectedText) => {
  expect((await testServer.server.inject(path)).body).toContain(expectedText);
});
