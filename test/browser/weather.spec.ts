import { expect, test } from '@playwright/test';
import { fillField, grantLocation, pressButton, registerPilot } from './page-actions';

test('a station chosen without location access shows its METAR after a reload', async ({
  page,
}) => {
  await registerPilot(page);
  await pressButton(page, 'Search for a station or place');
  await fillField(page, 'Station or place', 'khaf');
  await page.keyboard.press('Enter');
  await page.getByText(/^METAR KHAF/).waitFor();

  await page.reload();

  await expect(page.getByText(/^METAR KHAF/)).toBeVisible();
});

test('the NOTAMs at the browser position open to their full text', async ({ page }) => {
  await grantLocation(page);
  await registerPilot(page);
  await page.goto('/notams');

  await pressButton(page, /SFO 01\/004/);

  await expect(page.getByText(/^!SFO 01\/004 SFO AIRSPACE UAS/)).toBeVisible();
});

test('the dev entry reaches a sample site in one tap', async ({ page }) => {
  await registerPilot(page);

  await pressButton(page, 'Try a sample site');

  await expect(page.getByText(/Class C/).first()).toBeVisible();
});
