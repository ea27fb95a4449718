import { randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 24;

/** Generates an invite token or a checkout reference. */
export function generateCompanyToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}
