import { expect, test } from '@playwright/test';
import {
  fillField,
  grantLocation,
  openTab,
  passStep,
  pressButton,
  registerPilot,
} from './page-actions';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await grantLocation(page);
  await registerPilot(page);
  await openTab(page, 'Checklist');
  await pressButton(page, 'Start Multirotor checklist');
});

test('a double tap answers one item', async ({ page }) => {
  await page.getByRole('radio', { name: /^Pass: / }).dblclick();

  await expect(page.getByText('1 of 33')).toBeVisible();
});

test('the list follows the current item to the end of the run', async ({ page }) => {
  for (let stepIndex = 0; stepIndex < 33; stepIndex++) await passStep(page);

  await expect(page.getByText('Eating and emotion')).toBeInViewport({ ratio: 1 });
});

test('a note survives leaving the run while typing', async ({ page }) => {
  await pressButton(page, /^Note: /);
  await fillField(page, 'Note', 'Left rear leg loose');

  await pressButton(page, 'Go back');
  await pressButton(page, /^Multirotor checklist/);

  await expect(page.getByText('Left rear leg loose')).toBeVisible();
});

test('Back returns from the details to the items', async ({ page }) => {
  await pressButton(page, /Details/);

  await pressButton(page, 'Go back');

  await expect(page.getByRole('radio', { name: /^Pass: Airframe/ })).toBeVisible();
});
