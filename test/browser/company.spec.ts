import { expect, test } from '@playwright/test';
import { purchaseCompanyPlan, logTaggedFlight, registerFromInvite } from './company-actions';
import { pressButton, registerPilot } from './page-actions';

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
