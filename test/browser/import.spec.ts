import { expect, test, type Page } from '@playwright/test';
import { chooseCsvFile, pressButton, registerPilot } from './page-actions';

const CSV_TEXT =
  'My flights\r\nDATE;SITE;HOURS\r\n3/7/26;Café pier;0,5\r\nMar 8, 2026;Quarry;1\r\n';

async function importFile(page: Page) {
  await registerPilot(page);
  await page.goto('/import');
  await chooseCsvFile(page, CSV_TEXT);
  await pressButton(page, 'Import 2 entries');
  await page.getByText('Added 2 entries to your logbook.').waitFor();
}

test('the flights of an imported spreadsheet appear in the logbook', async ({ page }) => {
  await importFile(page);

  await pressButton(page, 'View logbook');

  await expect(page).toHaveURL(/\/logbook$/);
  await expect(page.getByRole('button', { name: /^Café pier.*Mar 7, 2026/ })).toBeVisible();
});

test('an import can be undone after a reload', async ({ page }) => {
  await importFile(page);
  await page.reload();
  page.once('dialog', (dialog) => dialog.accept());

  await pressButton(page, 'Undo import of flights.csv');

  await page.getByText('flights.csv').waitFor({ state: 'detached' });
  await page.goto('/logbook');
  await expect(page.getByText('No flights yet – tap + to log one')).toBeVisible();
});
