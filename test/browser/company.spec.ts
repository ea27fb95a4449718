import { expect, test } from '@playwright/test';
import { purchaseCompanyPlan, logTaggedFlight, registerFromInvite } from './company-actions';
import {
  fillField,
  generateAccountName,
  openTab,
  pressButton,
  registerPilot,
  signInAs,
} from './page-actions';

test("an invited pilot's tagged flight appears in the company log", async ({ page, browser }) => {
  await registerPilot(page);
  await purchaseCompanyPlan(page);
  await pressButton(page, 'Create invite link');
  const pilotPage = await browser.newPage();
  await registerFromInvite(pilotPage, await page.getByText('/invite/').innerText());
  await page.reload();
  await pressButton(page, /^Approve/);
  await pilotPage.getByRole('button', { name: 'Leave' }).waitFor();
  await logTaggedFlight(pilotPage, 'North quarry');

  await pressButton(page, 'Company log');

  await expect(page.getByRole('button', { name: /^North quarry/ })).toBeVisible();
});

test("a long pilot name stays inside the company log's filter", async ({ page }) => {
  const displayName = 'Wolfeschlegelsteinhausen'.repeat(4);
  await signInAs(page, generateAccountName());
  await fillField(page, 'Display name', displayName);
  await Promise.all([page.waitForResponse('**/sync/push'), pressButton(page, 'Save')]);
  await purchaseCompanyPlan(page);
  await pressButton(page, 'Company log');
  await pressButton(page, 'Hours per pilot');

  await page.getByRole('radio', { name: displayName }).click();

  const label = page.getByRole('button', { name: displayName }).getByText(displayName);
  await expect(label).toBeInViewport({ ratio: 1 });
});

test.describe('for an owner in another time zone', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the sample checklists are listed in the zone of their site', async ({ page }) => {
    await signInAs(page, 'Chief pilot');
    await openTab(page, 'More');
    await pressButton(page, /^Company/);

    await pressButton(page, /^Checklist records/);

    await expect(page.getByRole('button', { name: /Levee survey/ }).first()).toContainText(
      '12:00 PM P',
    );
  });
});
