import { expect, it } from 'vitest';
import { parseEnvironment } from './environment';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/pilot',
  PUBLIC_URL: 'https://app.example.com/',
  GOOGLE_WEB_CLIENT_ID: 'web-client',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'app@example.com',
  SUPPORT_EMAIL: 'support@example.com',
  CHECKOUT_URL: 'https://example.com/checkout',
  CHECKOUT_SECRET: 's'.repeat(32),
};

it('reports all missing variables in one error', () => {
  const expectedLines = Object.keys(REQUIRED_VARIABLES).map((name) => `  ${name}: is missing`);
  expect(() => parseEnvironment({ MAIL_FROM: '' })).toThrow(expectedLines.join('\n'));
});

it('rejects a PUBLIC_URL without HTTPS', () => {
  expect(() =>
    parseEnvironment({ ...REQUIRED_VARIABLES, PUBLIC_URL: 'http://app.example.com' }),
  ).toThrow('PUBLIC_URL: must use https');
});

it('accepts an environment without NOTAM credentials', () => {
  expect(parseEnvironment(REQUIRED_VARIABLES).notam).toBeNull();
});

it('requires NOTAM_CLIENT_SECRET with NOTAM_CLIENT_ID', () => {
  const variables = { ...REQUIRED_VARIABLES, NOTAM_CLIENT_ID: 'id' };
  expect(() => parseEnvironment(variables)).toThrow('NOTAM_CLIENT_SECRET: is missing');
});
