import { randomUUID } from 'node:crypto';
import { appendFileSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import { sumBy } from 'remeda';
import { waitForMapWorker } from '../browser/map-inspection';
import { fillField, openTab, pressButton } from '../browser/page-actions';
import { startServerProcess } from '../support/server-process';
import { createTestServer } from '../support/test-server';
import { signInTestUser } from '../support/test-user';
import { deployBuild } from './deploy-build';

const PUBLIC_URL = 'http://localhost:3200';

/** The part of Google's script that the app uses. Its credential is the client ID it was given. */
const GOOGLE_SCRIPT = `
  let options;
  window.google = { accounts: { id: {
    initialize: (value) => { options = value; },
    renderButton(parent) {
      const button = parent.appendChild(document.createElement('button'));
      button.textContent = 'Sign in with Google';
      button.addEventListener('click', () => options.callback({ credential: options.client_id }));
    },
  } } };`;

let deploymentDirectory, testServer, productionServer;

function startBuiltServer(port: string) {
  return startServerProcess(join(deploymentDirectory, 'apps/server/dist/main.js'), {
    DATABASE_URL: testServer.databaseUrl,
    PUBLIC_URL,
    HOST: '127.0.0.1',
    PORT: port,
    // The jobs would call the FAA's services.
    RUN_JOBS: 'false',
    GOOGLE_WEB_CLIENT_ID: 'web-client',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'app@example.com',
    SUPPORT_EMAIL: 'support@example.com',
    CHECKOUT_URL: `${PUBLIC_URL}/checkout`,
    CHECKOUT_SECRET: randomUUID(),
  });
}

/** Only Google can sign a valid ID token, so a test server on the same database issues the session. */
async function registerPilot(page: Page) {
  const { userId, sessionToken } = await signInTestUser(testServer);
  const json = {
    userId,
    googleUid: userId,
    email: 'pilot@example.com',
    googleName: 'Test pilot',
    sessionToken: null,
    profileChange: null,
    deletedUserIds: [],
  };
  await page.context().addCookies([{ name: 'session', value: sessionToken, url: PUBLIC_URL }]);
  await page.route('**/auth/google', (route) => route.fulfill({ json }));
  await pressButton(page, 'Sign in with Google');
  await pressButton(page, 'Save');
}

// Requests that pass through a service worker would bypass `page.route`.
test.use({ serviceWorkers: 'block' });

test.beforeAll(async () => {
  deploymentDirectory = deployBuild();
  testServer = await createTestServer();
  productionServer = await startBuiltServer(new URL(PUBLIC_URL).port);
});

test.afterAll(async () => {
  await productionServer?.stopProcess();
  await testServer?.close();
  rmSync(deploymentDirectory, { recursive: true });
});

test.beforeEach(async ({ page }) => {
  await page.route('https://accounts.google.com/gsi/client', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: GOOGLE_SCRIPT }),
  );
  await page.goto(PUBLIC_URL);
});

test("posts the credential of Google's button to the server", async ({ page }) => {
  const [request] = await Promise.all([
    page.waitForRequest('**/auth/google'),
    pressButton(page, 'Sign in with Google'),
  ]);

  expect(request.postDataJSON().idToken).toBe('web-client');
});

test('refuses a credential that Google did not sign', async ({ page }) => {
  await pressButton(page, 'Sign in with Google');

  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
});

test('opens the privacy policy from Sign-in', async ({ page, context }) => {
  const [policyPage] = await Promise.all([
    context.waitForEvent('page'),
    page.getByRole('link', { name: 'Privacy policy' }).click(),
  ]);

  await expect(policyPage.getByRole('heading', { name: 'Privacy policy' })).toBeVisible();
});

test('loads at most 3.1 MB of JavaScript before the first screen', () => {
  const webDirectory = join(deploymentDirectory, 'apps/server/dist/web');
  const html = readFileSync(join(webDirectory, 'index.html'), 'utf8');

  const scriptPaths = html.match(/(?<=<script src=")[^"]+/g)!;

  const byteCount = sumBy(scriptPaths, (path) => statSync(join(webDirectory, path)).size);
  expect(byteCount).toBeLessThanOrEqual(3_100_000);
});

test('keeps an entry in SQLite across a page load', async ({ page }) => {
  await registerPilot(page);
  await pressButton(page, /^Log your first flight/);
  await fillField(page, 'Total flight time', '30');
  await pressButton(page, 'Save');
  await page.getByLabel('Flight 0.5 hours').waitFor();
  await page.route('**/sync/*', (route) => route.abort());

  await page.goto(`${PUBLIC_URL}/logbook`);

  await expect(page.getByLabel('Flight 0.5 hours')).toBeVisible();
});

test.describe('the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test.beforeEach(async ({ page }) => {
    await registerPilot(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await pressButton(page, /^Log your first flight/);
    await fillField(page, 'Total flight time', '30');
  });

  function hasDownloadedRelease(page: Page) {
    return page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
  }

  async function downloadNewRelease(page: Page) {
    const workerPath = join(deploymentDirectory, 'apps/server/dist/web/service-worker.js');
    appendFileSync(workerPath, `\n// ${randomUUID()}`);
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect.poll(() => hasDownloadedRelease(page)).toBe(true);
  }

  test('loads the logbook offline', async ({ page, context }) => {
    await pressButton(page, 'Save');
    await page.getByLabel('Flight 0.5 hours').waitFor();
    await context.setOffline(true);

    await page.goto(`${PUBLIC_URL}/logbook`);

    await expect(page.getByLabel('Flight 0.5 hours')).toBeVisible();
  });

  test('loads the map offline', async ({ page, context }) => {
    await context.setOffline(true);

    await page.goto(`${PUBLIC_URL}/map`);

    await expect(page.locator('canvas')).toBeVisible();
  });

  test('leaves an open form alone when a new release arrives', async ({ page }) => {
    const expectedLoadTime = await page.evaluate(() => performance.timeOrigin);

    await downloadNewRelease(page);

    expect(await page.evaluate(() => performance.timeOrigin)).toBe(expectedLoadTime);
  });

  test('applies a new release at the next page load', async ({ page }) => {
    await downloadNewRelease(page);

    await page.reload({ waitUntil: 'commit' });

    await expect(async () => expect(await hasDownloadedRelease(page)).toBe(false)).toPass();
  });

  test('leaves the privacy policy to the server', async ({ page }) => {
    await page.goto(`${PUBLIC_URL}/privacy`);

    await expect(page.getByRole('heading', { name: 'Privacy policy' })).toBeVisible();
  });
});

for (const path of ['/', '/logbook']) {
  test(`sends the content security policy with ${path}`, async ({ page }) => {
    const response = await page.goto(`${PUBLIC_URL}${path}`);

    expect(response?.headers()['content-security-policy']).toContain("default-src 'self'");
  });
}

test('starts the map without a content security policy violation', async ({ page }) => {
  await registerPilot(page);

  await Promise.all([page.waitForRequest(/openfreemap/), openTab(page, 'Map')]);
  await waitForMapWorker(page);

  const messages = (await page.consoleMessages()).map((message) => message.text());
  expect(messages.filter((text) => text.includes('Content Security Policy'))).toEqual([]);
});

test('exits with code 0 on SIGTERM', async () => {
  const secondServer = await startBuiltServer('0');

  expect(await secondServer.stopProcess()).toBe(0);
});
