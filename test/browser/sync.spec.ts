import { expect, test } from '@playwright/test';
import { fillField, openTab, pressButton, registerPilot } from './page-actions';

test.beforeEach(async ({ page, context }) => {
  page.on('dialog', (dialog) => dialog.accept());
  await registerPilot(page);
  await openTab(page, 'Logbook');
  await context.setOffline(true);
  await pressButton(page, 'Log a flight');
  await fillField(page, 'Location', 'Remote canyon');
  await fillField(page, 'Total flight time', '1:30');
  await pressButton(page, 'Save');
  await pressButton(page, /^Remote canyon/);
});

test('an earlier version is restored offline', async ({ page }) => {
  await fillField(page, 'Location', 'Wrong site');
  await pressButton(page, 'Save');
  await pressButton(page, /^Wrong site/);

  await pressButton(page, /^Restore the version/);

  await expect(page.getByRole('button', { name: /^Remote canyon/ })).toBeVisible();
});

test('an entry that never synced is restored after its deletion', async ({ page }) => {
  await pressButton(page, 'Delete entry');
  await pressButton(page, 'More actions');
  await pressButton(page, /^Recently deleted/);

  await pressButton(page, /^Restore Remote canyon/);
  await page.goBack();

  await expect(page.getByRole('button', { name: /^Remote canyon/ })).toBeVisible();
});
