import { getBuiltInTemplate } from '@drone-pilot/domain/checklists/built-in-templates';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { afterAll, expect, it } from 'vitest';

const testServer = await createTestServer();
afterAll(testServer.close);

it('serves the templates that ship in the app', async () => {
  const user = await signInTestUser(testServer);
  const response = await user.sendRequest('GET', '/templates');
  expect(response.json()).toEqual(
    ['fixedWing', 'multirotor', 'singleRotor', 'vtol'].map(getBuiltInTemplate),
  );
});
