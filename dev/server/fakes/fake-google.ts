import type { GoogleTokenVerifier } from '@drone-pilot/server/features/auth/google-token-verifier';

const ID_TOKEN_PREFIX = 'fake-google-id-token:';

export const SAMPLE_ACCOUNT_NAME = 'Sample pilot';
export const OWNER_ACCOUNT_NAME = 'Chief pilot';
export const MEMBER_ACCOUNT_NAME = 'Line pilot';

export const FAKE_ACCOUNTS = [
  { name: 'New pilot', description: 'Starts empty' },
  { name: SAMPLE_ACCOUNT_NAME, description: 'Has sample drones and flights' },
  { name: 'Second pilot', description: 'Starts empty; for trying a company' },
  { name: OWNER_ACCOUNT_NAME, description: 'Owns the sample company' },
  { name: MEMBER_ACCOUNT_NAME, description: 'Flies for the sample company' },
];

export function createFakeIdToken(accountName: string): string {
  return ID_TOKEN_PREFIX + accountName;
}

export function createFakeGoogleTokenVerifier(): GoogleTokenVerifier {
  return {
    verifyIdToken(idToken) {
      const accountName =
        idToken.startsWith(ID_TOKEN_PREFIX) && idToken.slice(ID_TOKEN_PREFIX.length);
      if (!accountName) return Promise.resolve(null);
      const localPart = accountName.toLowerCase().replace(/\W+/g, '-');
      return Promise.resolve({
        googleUid: `fake-${localPart}`,
        email: `${localPart}@example.com`,
        googleName: accountName,
      });
    },
  };
}
