import { expect, test, type Page } from '@playwright/test';
import { openTab, pressButton, registerPilot } from './page-actions';

const BUNDLE_URL = '**/deferred-screens-*.js';

function removeFiles(page: Page, urlPattern: string) {
  return page.route(urlPattern, (route) => route.fulfill({ status: 404 }));
}

test.beforeEach(async ({ page }) => {
  await registerPilot(page);
});

test('an open page shows a new screen after a release has removed its files', async ({ page }) => {
  await Promise.all([page.waitForResponse(BUNDLE_URL), page.reload()]);
  await removeFiles(page, '**/_expo/**');

  await openTab(page, 'Logbook');

  await expect(page.getByText('No flights yet – tap + to log one')).toBeVisible();
});

test.describe('after the connection ended before the bundle of the screens arrived', () => {
  test.beforeEach(async ({ page, context }) => {
    await page.route(BUNDLE_URL, (route) => route.abort());
    await Promise.all([page.waitForRequest(BUNDLE_URL), page.reload()]);
    await context.setOffline(true);
    await page.unroute(BUNDLE_URL);
  });

  test('a screen names the signal as the cause', async ({ page }) => {
    await openTab(page, 'Logbook');

    await expect(page.getByText('Check your signal')).toBeVisible();
  });

  test('a failed screen appears when the connection returns', async ({ page, context }) => {
    await openTab(page, 'Logbook');
    await page.getByText("Couldn't load this").waitFor();

    await context.setOffline(false);

    await expect(page.getByText('No flights yet – tap + to log one')).toBeVisible();
  });

  test('Home requests the bundle when the connection returns', async ({ page, context }) => {
    const [response] = await Promise.all([
      page.waitForResponse(BUNDLE_URL),
      context.setOffline(false),
    ]);

    expect(response.ok()).toBe(true);
  });
});

test.describe('without the bundle of the screens', () => {
  test.beforeEach(async ({ page }) => {
    await removeFiles(page, BUNDLE_URL);
    await page.goto('/logbook');
    await page.getByText("Couldn't load this").waitFor();
  });

  test('a retry shows the screen once the bundle is available', async ({ page }) => {
    await page.unroute(BUNDLE_URL);

    await pressButton(page, 'Try again');

    await expect(page.getByText('No flights yet – tap + to log one')).toBeVisible();
  });

  test('a failed retry loads the current release', async ({ page }) => {
    const previousLoadTime = await page.evaluate(() => performance.timeOrigin);

    await Promise.all([page.waitForEvent('load'), pressButton(page, 'Try again')]);

    expect(await page.evaluate(() => performance.timeOrigin)).toBeGreaterThan(previousLoadTime);
  });
});
