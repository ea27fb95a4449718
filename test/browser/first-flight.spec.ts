import { text } from 'node:stream/consumers';
import { expect, test, type Page } from '@playwright/test';
import {
  completeRun,
  fillField,
  openTab,
  pressButton,
  registerPilot,
  signInAs,
} from './page-actions';

async function completeChecklistWithNewDrone(page: Page) {
  await pressButton(page, 'Start checklist');
  await pressButton(page, /^Add a drone/);
  await fillField(page, 'Nickname', 'Work quad');
  await fillField(page, 'Model', 'Mavic 3');
  await fillField(page, 'Weight (g)', '895');
  await pressButton(page, 'Save');
  await page.getByRole('radio', { name: /^Work quad/ }).click();
  await pressButton(page, 'Start Multirotor checklist');
  await completeRun(page);
}

test('a flight logged offline after its checklist appears in a second browser profile', async ({
  page,
  context,
  browser,
}) => {
  const accountName = await registerPilot(page);
  await completeChecklistWithNewDrone(page);
  await context.setOffline(true);
  await pressButton(page, 'Log this flight');
  await fillField(page, 'Location', 'Remote canyon');
  await fillField(page, 'Total flight time', '1:30');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: /Remote canyon/ }).waitFor();

  const pushResponse = page.waitForResponse('**/sync/push');
  await context.setOffline(false);
  await pushResponse;
  const secondPage = await browser.newPage();
  await signInAs(secondPage, accountName);

  await expect(secondPage.getByRole('button', { name: /^Remote canyon.*Mavic 3/ })).toBeVisible();
  await expect(secondPage.getByLabel('Flight 1.5 hours')).toBeVisible();
});

test('a half-typed entry survives a reload', async ({ page }) => {
  await registerPilot(page);
  await pressButton(page, /^Log your first flight/);
  await fillField(page, 'Location', 'Half typed');
  await pressButton(page, 'Close');
  await page.getByText('Unsaved log entry').waitFor();

  await page.reload();
  await pressButton(page, /^Unsaved log entry/);

  await expect(page.getByRole('textbox', { name: 'Location' })).toHaveValue('Half typed');
});

test('the export downloads the logbook as CSV', async ({ page }) => {
  await signInAs(page, 'Sample pilot');
  await openTab(page, 'Logbook');
  await page.getByRole('checkbox', { name: 'Fixed-wing' }).waitFor();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export CSV'),
  ]);

  expect(await text(await download.createReadStream())).toContain('"Quarry survey, Sunol"');
});

test('scripts cannot read the session token', async ({ page, context }) => {
  await registerPilot(page);
  const [sessionCookie] = await context.cookies();

  const readableText = await page.evaluate(() => document.cookie + JSON.stringify(localStorage));

  expect(readableText).not.toContain(sessionCookie.value);
});

test('a second tab takes over when the first one closes', async ({ page, context }) => {
  await registerPilot(page);
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await secondTab.getByText('The app is open in another tab').waitFor();

  await page.close();

  await expect(secondTab.getByRole('button', { name: 'Start checklist' })).toBeVisible();
});
