import { createTestServer } from '@drone-pilot/test/support/test-server';
import { afterAll, expect, it } from 'vitest';

const { server, close } = await createTestServer({
  settings: { supportEmail: 'help@example.com' },
});
afterAll(close);
const response = await server.inject('/privacy');

it('serves a page without a session', () => {
  expect(response).toMatchObject({
    statusCode: 200,
    headers: { 'content-type': 'text/html; charset=utf-8' },
  });
});

it('renders docs/privacy.md', () => {
  expect(response.body).toContain('<h1>Privacy policy</h1>');
});

it('links the support address', () => {
  expect(response.body).toContain('href="mailto:help@example.com"');
});

it('has no relative link, because the other docs are not served', () => {
  expect(response.body.match(/href="(?!https:|mailto:)[^"]*"/g)).toBeNull();
});
