import { expect, test } from '@playwright/test';
import { openTab, pressButton, signInAs } from './page-actions';

test('the database stays open when the browser goes back after a reload', async ({ page }) => {
  await signInAs(page, 'Sample pilot');
  await openTab(page, 'More');
  await pressButton(page, /^Fleet/);
  await page.getByText('In service').waitFor();
  await page.reload();
  await page.getByText('In service').waitFor();

  await page.goBack();
  await pressButton(page, /^Fleet/);
  await pressButton(page, /^Survey wing/);
  await pressButton(page, 'Edit drone');

  await expect(page.getByRole('textbox', { name: 'Model' })).toHaveValue('eBee X');
});

test('the controls of a hidden tab cannot be reached', async ({ page }) => {
  await signInAs(page, 'Sample pilot');
  await openTab(page, 'More');
  const fleetTitle = page.getByText('Fleet', { exact: true });
  await fleetTitle.waitFor();

  await openTab(page, 'Home');

  await expect(fleetTitle).toBeHidden();
});
