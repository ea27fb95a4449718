import { startHttpFake } from '@drone-pilot/test/http-fakes/http-fake';
import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, expect, it } from 'vitest';
import { createGoogleTokenVerifier } from './google';

const clock = createTestClock();
const CURRENT_SECONDS = clock.getCurrentTime().getTime() / 1000;
const VALID_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'web-client',
  sub: '1001',
  email: 'pilot@example.com',
  name: 'Test pilot',
  iat: CURRENT_SECONDS,
  exp: CURRENT_SECONDS + 3600,
};

const googleKeys = await generateKeyPair('RS256');
const keySet = { keys: [{ ...(await exportJWK(googleKeys.publicKey)), kid: 'key-1' }] };
const google = await startHttpFake(({ url }) =>
  url.pathname === '/certs' ? { body: keySet } : { statusCode: 503 },
);
afterAll(google.close);

function verifyIdToken(idToken, jwksPath = '/certs') {
  return createGoogleTokenVerifier({
    jwksUrl: google.url + jwksPath,
    clientIds: ['web-client', 'ios-client'],
    clock,
  }).verifyIdToken(idToken);
}

function signIdToken(claims, privateKey = googleKeys.privateKey) {
  return new SignJWT({ ...VALID_CLAIMS, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: 'key-1' })
    .sign(privateKey);
}

it.each([{}, { iss: 'accounts.google.com' }, { aud: 'ios-client' }, { azp: 'android-client' }])(
  'accepts a token with the claims %j',
  async (claims) => {
    expect(await verifyIdToken(await signIdToken(claims))).toEqual({
      googleUid: '1001',
      email: 'pilot@example.com',
      googleName: 'Test pilot',
    });
  },
);

it.each([
  ['another issuer', { iss: 'https://example.com' }],
  ['another audience', { aud: 'other-client' }],
  ['a past expiry', { exp: CURRENT_SECONDS - 60 }],
  ['an age of 11 minutes', { iat: CURRENT_SECONDS - 660 }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
])('rejects a token with %s', async (_title, claims) => {
  expect(await verifyIdToken(await signIdToken(claims))).toBeNull();
});

it('rejects a token signed with another key', async () => {
  const { privateKey } = await generateKeyPair('RS256');
  expect(await verifyIdToken(await signIdToken({}, privateKey))).toBeNull();
});

it.each([
  ['an unsigned token', new UnsecuredJWT(VALID_CLAIMS).encode()],
  ['text that is not a token', 'not-a-token'],
])('rejects %s', async (_title, idToken) => {
  expect(await verifyIdToken(idToken)).toBeNull();
});

it('throws when the key set is unavailable', async () => {
  await expect(verifyIdToken(await signIdToken({}), '/unavailable')).rejects.toThrow(
    'JSON Web Key Set',
  );
});
