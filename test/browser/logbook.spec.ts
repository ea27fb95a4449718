import { expect, test, type Page } from '@playwright/test';
import { times } from 'remeda';
import {
  chooseCsvFile,
  fillField,
  openTab,
  pressButton,
  registerPilot,
  signInAs,
} from './page-actions';

test('a timed flight survives a reload and is logged without typing', async ({ page }) => {
  await registerPilot(page);
  await pressButton(page, 'Take off');
  await page.getByText('In flight').waitFor();
  await page.reload();

  await pressButton(page, 'Land');
  await pressButton(page, 'Finish and log');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^No location.*1 flight/ })).toBeVisible();
});

test('a double tap on Finish and log does not press Save', async ({ page }) => {
  const saveButton = page.getByRole('button', { name: 'Save' });
  await page.clock.install();
  await registerPilot(page);
  await pressButton(page, 'Take off');
  await pressButton(page, 'Open timer');
  await pressButton(page, 'Land');
  await page.getByRole('button', { name: 'Finish and log', disabled: false }).waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);

  await pressButton(page, 'Finish and log');
  // The clock advances only until the form renders, so the second tap is in time under any load.
  while (!(await saveButton.isVisible())) await page.clock.runFor(10);
  await saveButton.click({ force: true });
  await page.clock.resume();

  // Only a form that is still open can save a location.
  await fillField(page, 'Location', 'Pier 7');
  await saveButton.click();
  await expect(page.getByRole('button', { name: /^Pier 7.*1 flight/ })).toBeVisible();
});

test('a search narrows the logbook', async ({ page }) => {
  await signInAs(page, 'Sample pilot');
  await openTab(page, 'Logbook');
  await fillField(page, 'Search flights', 'no such site');
  await page.getByText('No flights match these filters').waitFor();

  await fillField(page, 'Search flights', 'sunol quarry');

  await expect(page.getByRole('button', { name: /^Quarry survey, Sunol/ }).first()).toBeVisible();
});

async function openLongLogbook(page: Page, newerRowCount = 120) {
  const newerRows = times(newerRowCount, (index) => `2026-03-07,Site ${index},1`);
  await registerPilot(page);
  await page.goto('/import');
  await chooseCsvFile(
    page,
    ['Date,Site,Hours', '2020-01-01,Oldest site,1', ...newerRows].join('\n'),
  );
  await pressButton(page, `Import ${newerRowCount + 1} entries`);
  await pressButton(page, 'View logbook');
}

test('a logbook behind a form loads no further page', async ({ page }) => {
  // The oldest entry is the first row of the second page.
  await openLongLogbook(page, 50);

  await page
    .getByRole('button', { name: /^Site / })
    .first()
    .click();
  // The list is hidden before the form reads its entry, and SQLite runs their queries in order.
  await page.getByRole('button', { name: 'Save' }).click({ trial: true });

  await expect(page.getByText('Oldest site')).toHaveCount(0);
});

test('the logbook keeps its scroll position while it is hidden', async ({ page }) => {
  await openLongLogbook(page);
  await page
    .getByRole('button', { name: /^Site / })
    .first()
    .hover();
  const oldestTitle = page.getByText('Oldest site');
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(oldestTitle).toBeInViewport({ timeout: 500 });
  }).toPass();

  await oldestTitle.click();
  await page.getByRole('textbox', { name: 'Location' }).waitFor();
  await pressButton(page, 'Close');

  await expect(oldestTitle).toBeInViewport();
});

test('a partly typed year does not filter the logbook', async ({ page }) => {
  await signInAs(page, 'Sample pilot');
  await openTab(page, 'Logbook');
  await pressButton(page, 'Filter by date');

  await page.getByLabel('To', { exact: true }).pressSequentially('030720');

  await page.getByText('Enter a four-digit year').waitFor();
  await expect(page.getByRole('button', { name: 'Show all' })).toBeHidden();
});

test('a date field limits the year to four digits', async ({ page }) => {
  await signInAs(page, 'Sample pilot');
  await openTab(page, 'Logbook');
  await pressButton(page, 'Filter by date');
  const dateField = page.getByLabel('From', { exact: true });

  await dateField.pressSequentially('030720266');

  await expect(dateField).toHaveValue(/^\d{4}-03-07$/);
});
